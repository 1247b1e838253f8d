import type {Fixture, Match, PlaceSource, Source} from '../matches';
import type {Placing, Standing, TournamentState} from '../tournamentState';
import type {Rules} from './rules';

export type NewId = () => string;

/** All that differs between a league and a knockout. */
export interface Format {
  /**
   * True for a league. There a match can end level, a walkover has a score, and a
   * withdrawn entrant's matches can be annulled.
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
  /** Everyone's final rank if the stage ended with these standings. */
  place(state: TournamentState, rows: Standing[]): Placing[];
}
