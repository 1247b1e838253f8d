import type {Fixture, Match, PlaceSource, Source} from '../matches';
import type {Placing, Standing, TournamentState} from '../tournamentState';
import type {Rules} from './rules';

export type NewId = () => string;

/** All that differs between a league and a knockout. */
export interface Format {
  /**
   * Its matches count towards a table. So a level score stands, a walkover has
   * a score, and a withdrawn entrant's matches can be struck out.
   */
  hasTable: boolean;
  /** The rules that a tournament can't have when this is its first stage. */
  unusedRules: Array<keyof Rules>;
  /** How many of the top seeds sit out the first round. */
  countByes(entrants: number): number;
  /** Takes a play-off's places, highest first, and gives them in seed order. */
  seed(places: PlaceSource[]): PlaceSource[];
  /** Swaps seeds so that two from one group don't meet in their first match. */
  separate(seeds: PlaceSource[]): PlaceSource[];
  /** Takes the entrants in seed order, and gives fixtures by round and position. */
  pair(entrants: Source[], rules: Rules, newId: NewId): Fixture[];
  /** Orders and ranks the rows of one group or bracket. */
  rank(state: TournamentState, rows: Standing[], matches: Match[]): Standing[];
  /** Where a whole stage's standings would leave everyone if it ended now. */
  place(state: TournamentState, rows: Standing[]): Placing[];
}
