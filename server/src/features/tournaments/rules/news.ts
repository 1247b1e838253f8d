import {nextMatchOf, teamsOf, type Match} from '@hitoase/contract/matches';
import type {
  tournamentNoticeKinds,
  TournamentState,
} from '@hitoase/contract/tournaments';
import {scoreline, teamName} from '../../../../../translations/tournamentWords';
import {changedMatches, historyBetween} from './changes';
import {sameTeams} from './outcomes';
import {sameSlot} from './timetable';

interface News {
  kind: (typeof tournamentNoticeKinds)[number];
  teamIds: string[];
  /** `context` picks a variant of the notice's words. */
  words?: Record<string, unknown>;
}

type Reporter = (before: TournamentState, after: TournamentState) => News[];

const TOLD_DETAILS = [
  'name',
  'format',
  'startsAt',
  'endsAt',
  'venue',
  'lat',
  'lng',
] as const;

const entrantsOf = ({entries}: TournamentState): string[] =>
  entries
    .filter(({status, withdrawn}) => status !== 'rejected' && !withdrawn)
    .map(({teamId}) => teamId);

const decisions: Reporter = (before, after) =>
  after.entries.flatMap(({id, status, teamId, teamName: team}) =>
    status !== 'pending' &&
    before.entries.some(was => was.id === id && was.status !== status)
      ? {kind: `entry-${status}`, teamIds: [teamId], words: {team}}
      : [],
  );

const announcements: Reporter = (before, after) => {
  const {status, drawRevision, startsAt, venue} = after;
  const teamIds = entrantsOf(after);
  if (status === 'cancelled' && before.status !== status) {
    return [{kind: 'tournament-cancelled', teamIds}];
  }
  if (drawRevision !== before.drawRevision) {
    return [{kind: drawRevision ? 'tournament-drawn' : 'draw-undone', teamIds}];
  }
  return TOLD_DETAILS.some(key => before[key] !== after[key])
    ? [{kind: 'tournament-changed', teamIds, words: {startsAt, venue}}]
    : [];
};

const results: Reporter = (before, after) =>
  historyBetween(before, after)
    .filter(({kind, match}) => kind !== 'moved' && match.outcome !== 'void')
    .map(({kind, match}) => ({
      kind: 'match-result',
      teamIds: teamsOf(match).filter(id => entrantsOf(after).includes(id)),
      words: {
        context:
          match.outcome && match.outcome !== 'played' ? 'walkover' : kind,
        scoreline: scoreline(after, match),
        winner: teamName(after, match.winnerTeamId),
        number: match.number,
      },
    }));

const nextMatches: Reporter = (before, after) => {
  const told = new Map<Match, string[]>();
  const touched = new Set(changedMatches(before, after).flatMap(teamsOf));
  for (const teamId of entrantsOf(after).filter(id => touched.has(id))) {
    const was = nextMatchOf(before.matches, teamId);
    const next = nextMatchOf(after.matches, teamId);
    if (
      next &&
      teamsOf(next).length === 2 &&
      !(was && sameTeams(was, next) && sameSlot(was, next))
    ) {
      told.set(next, [...(told.get(next) ?? []), teamId]);
    }
  }
  return [...told].map(
    ([{homeTeamId, awayTeamId, startsAt, court}, teamIds]) => ({
      kind: 'next-match',
      teamIds,
      words: {
        context: startsAt && (court ? 'court' : 'time'),
        home: teamName(after, homeTeamId),
        away: teamName(after, awayTeamId),
        startsAt,
        court,
      },
    }),
  );
};

/** What a change means to the teams, whose members are told. */
export const newsBetween: Reporter = (before, after) =>
  [decisions, announcements, results, nextMatches].flatMap(report =>
    report(before, after),
  );
