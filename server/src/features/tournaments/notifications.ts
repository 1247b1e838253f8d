import {nextMatchOf, teamsOf, type Match} from '@hitoase/contract/matches';
import type {tournamentNotificationKinds} from '@hitoase/contract/tournaments';
import {
  entryOfTeam,
  type TournamentState,
} from '@hitoase/contract/tournamentState';
import {scoreline, teamName} from '../../../../translations/tournament/scores';
import {changedMatches, historyBetween, sameSlot, sameTeams} from './changes';

interface TeamNotification {
  kind: (typeof tournamentNotificationKinds)[number];
  teamIds: string[];
  /** `context` picks a variant of the notification's words. */
  words?: Record<string, unknown>;
}

type NotificationRule = (
  before: TournamentState,
  after: TournamentState,
) => TeamNotification[];

const TIME_AND_PLACE = ['startsAt', 'endsAt', 'venue', 'lat', 'lng'] as const;
const NOTIFIED_FIELDS = ['name', 'format', ...TIME_AND_PLACE] as const;

const activeTeamIds = ({entries}: TournamentState): string[] =>
  entries
    .filter(({status, withdrawn}) => status !== 'rejected' && !withdrawn)
    .map(({teamId}) => teamId);

const entryChanges: NotificationRule = (before, after) =>
  after.entries.flatMap(({status, withdrawn, teamId, teamName: team}) => {
    const was = entryOfTeam(before, teamId);
    const about = {teamIds: [teamId], words: {team}};
    if (was && was.status !== status && status !== 'pending') {
      return {kind: `entry-${status}`, ...about};
    }
    return was && was.withdrawn !== withdrawn
      ? {kind: withdrawn ? 'team-withdrawn' : 'team-reinstated', ...about}
      : [];
  });

const statusChanges: NotificationRule = (before, after) => {
  const {status, drawRevision, finishedEarly} = after;
  const teamIds = activeTeamIds(after);
  if (status === 'cancelled' && before.status !== status) {
    return [{kind: 'tournament-cancelled', teamIds}];
  }
  if (drawRevision && !before.drawRevision) {
    return [{kind: 'tournament-drawn', teamIds}];
  }
  if (before.drawRevision && !drawRevision) {
    const missed = before.entries.filter(({missedDraw}) => missedDraw);
    return [
      {kind: 'draw-undone', teamIds},
      {
        kind: 'draw-undone',
        teamIds: missed.map(({teamId}) => teamId),
        words: {context: 'reopened'},
      },
    ];
  }
  const words = {context: finishedEarly ? undefined : 'resumed'};
  return finishedEarly === before.finishedEarly
    ? []
    : [{kind: 'tournament-stopped', teamIds, words}];
};

const edits: NotificationRule = (before, after) => {
  const {startsAt, venue, feeYen, genderCondition} = after;
  const moved = TIME_AND_PLACE.some(key => before[key] !== after[key]);
  return [
    NOTIFIED_FIELDS.some(key => before[key] !== after[key]) && {
      startsAt,
      venue,
      moved,
    },
    feeYen !== null && feeYen !== before.feeYen && {context: 'fee', feeYen},
    genderCondition !== before.genderCondition && {
      context: 'gender',
      genderCondition,
    },
  ].flatMap(words =>
    words
      ? {kind: 'tournament-changed', teamIds: activeTeamIds(after), words}
      : [],
  );
};

function resultContext({outcome, decider}: Match): string | undefined {
  return outcome && outcome !== 'played' ? 'walkover' : decider?.method;
}

const results: NotificationRule = (before, after) =>
  historyBetween(before, after)
    .filter(
      ({kind, was, match}) =>
        kind !== 'moved' && (match.outcome ?? was.outcome) !== 'void',
    )
    .map(({kind, was, match}) => ({
      kind: 'match-result',
      teamIds: teamsOf(match.outcome ? match : was).filter(
        id =>
          activeTeamIds(before).includes(id) &&
          activeTeamIds(after).includes(id),
      ),
      words: {
        context: resultContext(match) ?? kind,
        scoreline: scoreline(after, match),
        winner: teamName(after, match.winnerTeamId),
        number: match.number,
      },
    }));

/** A team is told of its next match once it knows the opponent or the time. */
const nextMatches: NotificationRule = (before, after) => {
  const told = new Map<Match, string[]>();
  const touched = new Set(
    changedMatches(before, after).flatMap(({match}) => teamsOf(match)),
  );
  for (const teamId of activeTeamIds(after).filter(id => touched.has(id))) {
    const was = nextMatchOf(before.matches, teamId);
    const next = nextMatchOf(after.matches, teamId);
    if (
      next &&
      (teamsOf(next).length === 2 || next.startsAt) &&
      !(was?.id === next.id && sameTeams(was, next) && sameSlot(was, next))
    ) {
      told.set(next, [...(told.get(next) ?? []), teamId]);
    }
  }
  return [...told].map(([match, teamIds]) => {
    const {number, startsAt, court} = match;
    const [home, away] = teamsOf(match).map(id => teamName(after, id));
    const slot = startsAt && (court ? 'court' : 'time');
    const context = away ? slot : `waiting-${slot}`;
    return {
      kind: 'next-match',
      teamIds,
      words: {context, home, away, number, startsAt, court},
    };
  });
};

/** The notifications that a change gives to the teams' members. */
export const notificationsBetween: NotificationRule = (before, after) =>
  [entryChanges, statusChanges, edits, results, nextMatches].flatMap(rule =>
    rule(before, after),
  );
