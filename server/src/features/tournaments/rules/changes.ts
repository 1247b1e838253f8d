// The rules keep what they don't change, so a changed part is another object.
import {isDeepStrictEqual} from 'node:util';
import {keysOf} from '@hitoase/contract/keysOf';
import type {Match, MatchChange} from '@hitoase/contract/matches';
import type {FeedEvent, FeedPart} from '@hitoase/contract/tournamentFeed';
import type {
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournaments';
import {sameResult} from './outcomes';
import {sameSlot} from './timetable';

export type HistoryLine = Pick<MatchChange, 'kind' | 'match'>;

/** One tournament's step from a revision to the next. */
export interface Step {
  before: TournamentState;
  after: TournamentState;
  change: TournamentChange;
}

export const changedMatches = (
  before: TournamentState,
  {matches}: {matches: Match[]},
): Match[] => matches.filter((match, index) => match !== before.matches[index]);

export function changeBetween(
  before: TournamentState,
  {revision, matches, standings, ...details}: TournamentState,
): TournamentChange {
  const detailsDiffer = keysOf(details).some(
    key => details[key] !== before[key],
  );
  return {
    tournamentId: before.id,
    fromRevision: before.revision,
    revision,
    matches: changedMatches(before, {matches}),
    ...(detailsDiffer && details),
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
  after.matches.flatMap((match, index) => {
    const kind = kindOf(before.matches[index] ?? match, match);
    return kind ? {kind, match} : [];
  });
