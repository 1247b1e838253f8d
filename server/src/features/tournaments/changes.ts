// What differs between two revisions, found by id and value.
import {isDeepStrictEqual} from 'node:util';
import {NO_RESULT} from '@hitoase/contract/competition/results';
import {keysOf} from '@hitoase/contract/keysOf';
import type {
  Match,
  MatchChange,
  MatchResult,
  Pairing,
  Slot,
} from '@hitoase/contract/matches';
import type {FeedEvent, FeedPart} from '@hitoase/contract/tournamentFeed';
import type {
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournamentState';

interface ChangedMatch {
  /** The match before the change. For a new match, this is the match itself. */
  was: Match;
  match: Match;
}

type HistoryLine = ChangedMatch & Pick<MatchChange, 'kind'>;

/** One tournament's step from a revision to the next. */
export interface Step {
  before: TournamentState;
  after: TournamentState;
  change: TournamentChange;
}

const sameIn = <Value>(keys: Array<keyof Value>, a: Value, b: Value): boolean =>
  keys.every(key => a[key] === b[key] || isDeepStrictEqual(a[key], b[key]));

export const sameMatch = (a: Match, b: Match): boolean =>
  a === b || sameIn(keysOf(b), a, b);

export const sameResult = (a: MatchResult, b: MatchResult): boolean =>
  sameIn(keysOf(NO_RESULT), a, b);

export const sameTeams = (a: Pairing, b: Pairing): boolean =>
  sameIn(['homeTeamId', 'awayTeamId'], a, b);

export const sameSlot = (a: Slot, b: Slot): boolean =>
  sameIn(['startsAt', 'court'], a, b);

export function changedMatches(
  before: TournamentState,
  {matches}: {matches: Match[]},
): ChangedMatch[] {
  return matches
    .filter((match, index) => match !== before.matches[index])
    .flatMap(match => {
      const was = before.matches.find(({id}) => id === match.id);
      return was && sameMatch(was, match) ? [] : {was: was ?? match, match};
    });
}

export function changeBetween(
  before: TournamentState,
  {revision, matches, standings, ...details}: TournamentState,
): TournamentChange {
  return {
    tournamentId: before.id,
    fromRevision: before.revision,
    revision,
    matches: changedMatches(before, {matches}).map(({match}) => match),
    ...(!sameIn(keysOf(details), details, before) && details),
    ...(!isDeepStrictEqual(standings, before.standings) && {standings}),
  };
}

/** The socket events that carry a change. */
export function eventsOf({
  tournamentId,
  fromRevision,
  revision,
  matches = [],
  standings,
  ...details
}: TournamentChange): Array<[FeedEvent, FeedPart]> {
  const contents = new Map<FeedEvent, Partial<TournamentState>>();
  if (details.entries) {
    contents.set('tournament:updated', details);
  }
  if (matches.length > 0 || !details.entries) {
    contents.set('match:updated', {matches});
  }
  if (standings) {
    contents.set('standings:updated', {standings});
  }
  return [...contents].map(([name, content]) => [
    name,
    {tournamentId, fromRevision, revision, parts: contents.size, ...content},
  ]);
}

function kindOf(was: Match, match: Match): MatchChange['kind'] | undefined {
  if (was.outcome === 'bye' || match.outcome === 'bye') {
    return undefined;
  }
  if (sameResult(was, match)) {
    return sameSlot(was, match) ? undefined : 'moved';
  }
  if (was.status === 'scheduled') {
    return 'result';
  }
  return match.status === 'done' ? 'corrected' : 'cleared';
}

export const historyBetween = (
  before: TournamentState,
  after: TournamentState,
): HistoryLine[] =>
  changedMatches(before, after).flatMap(({was, match}) => {
    const kind = kindOf(was, match);
    return kind ? {kind, was, match: {...match, live: null}} : [];
  });
