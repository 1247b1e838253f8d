// Fills in a stage's matches from their sources and from who has withdrawn.
import {keysOf} from '../keysOf';
import {
  leadsTo,
  sides,
  teamsOf,
  type Match,
  type MatchResult,
  type PlaceSource,
  type Source,
} from '../matches';
import {
  entrantsOf,
  hasLeftStage,
  type TournamentState,
} from '../tournamentState';
import {hasTable} from './formats';
import {NO_RESULT, unplayed, walkoverResult} from './results';

/** A side that an earlier match or the groups have yet to fill. */
const PENDING = Symbol('pending');
/** A side that nobody is meant to fill, which makes its match a bye. */
const VACANT = Symbol('vacant');
/** A team's id, or null if the match before had no winner. */
type Occupant = string | null | typeof PENDING | typeof VACANT;

const teamIdOf = (occupant?: Occupant): string | null =>
  typeof occupant === 'string' ? occupant : null;

/** An unchanged match stays the same object, which makes it quick to compare. */
const updated = <Key extends keyof Match>(
  match: Match,
  changes: Pick<Match, Key>,
): Match =>
  keysOf<Key>(changes).every(key => match[key] === changes[key])
    ? match
    : {...match, ...changes};

/**
 * Takes one stage's matches and gives them brought up to date. `earlier` holds
 * the stages before it, and `qualifierOf` knows nobody until the play-offs start.
 */
export function advance(
  state: TournamentState,
  matches: Match[],
  earlier: Match[],
  qualifierOf: (place: PlaceSource) => string | undefined,
): Match[] {
  const stage = matches[0]?.stage ?? 0;
  const entrants = entrantsOf(state);
  const left = entrants.filter(entry => hasLeftStage(entry, stage));
  const annulled = left.filter(one => one.annulled && hasTable(state, stage));
  const known = new Map(earlier.map(match => [match.id, match]));

  function occupantOf(source: Source | null): Occupant {
    if (!source) {
      return VACANT;
    }
    if (source.kind === 'seed') {
      return entrants[source.seed - 1]?.teamId ?? null;
    }
    if (source.kind === 'place') {
      return qualifierOf(source) ?? PENDING;
    }
    // A match always comes after those that feed it.
    const feeder = known.get(source.matchId) as Match;
    if (feeder.outcome === 'bye') {
      const home = occupantOf(feeder.homeSource);
      return home === VACANT ? occupantOf(feeder.awaySource) : home;
    }
    if (feeder.status === 'scheduled') {
      return PENDING;
    }
    if (source.kind === 'winner') {
      return feeder.winnerTeamId;
    }
    const beaten = sides.find(
      side =>
        feeder.winnerTeamId && feeder.winnerTeamId !== feeder[`${side}TeamId`],
    );
    if (source.onlySide && source.onlySide !== beaten) {
      return VACANT;
    }
    return beaten ? feeder[`${beaten}TeamId`] : null;
  }

  // A team that withdrew after playing a later match keeps its earlier walkovers.
  const turnsUp = (teamId: string, match: Match): boolean =>
    !left.some(entry => entry.teamId === teamId) ||
    state.matches.some(
      later =>
        later.enteredAt &&
        teamsOf(later).includes(teamId) &&
        leadsTo(state.matches, match, later),
    );

  function resultWithoutPlay(match: Match, occupants: Occupant[]): MatchResult {
    if (match.annulled) {
      return unplayed('void');
    }
    if (occupants.includes(VACANT)) {
      return unplayed('bye', teamsOf(match)[0]);
    }
    const [one, other] = teamsOf(match).filter(id => turnsUp(id, match));
    if (other || occupants.includes(PENDING)) {
      return NO_RESULT;
    }
    return one
      ? {...walkoverResult(state, match, one), outcome: 'withdrawal'}
      : unplayed('void');
  }

  return matches.map(drawn => {
    const occupants = [drawn.homeSource, drawn.awaySource].map(occupantOf);
    const paired = updated(drawn, {
      homeTeamId: teamIdOf(occupants[0]),
      awayTeamId: teamIdOf(occupants[1]),
      annulled: annulled.some(({teamId}) => occupants.includes(teamId)),
    });
    const match = paired.enteredAt
      ? paired
      : updated(paired, resultWithoutPlay(paired, occupants));
    known.set(match.id, match);
    return match;
  });
}
