import {japanDay} from '@hitoase/contract/japanTime';
import {endOfStartDay} from '@hitoase/contract/tournaments';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import {changedMatches, sameSlot, sameTeams} from '../changes';
import {rebook} from './rebooking';
import {withReferees} from './referees';

/** A weekly tournament is listed on its match days, and lasts until the last of them. */
export function withMatchDays(state: TournamentState): TournamentState {
  const starts = state.matches.flatMap(({startsAt, outcome}) =>
    state.timetable?.weekly && startsAt && outcome !== 'bye' ? startsAt : [],
  );
  const matchDays = uniqBy(starts.sort(), japanDay);
  const last = starts.at(-1);
  return last
    ? {
        ...state,
        matchDays,
        endsAt: last < state.endsAt ? state.endsAt : endOfStartDay(last),
      }
    : {...state, matchDays: null};
}

/** Keeps the timetable sound through any change. An ordinary result leaves it alone. */
export function repairTimetable(
  before: TournamentState,
  after: TournamentState,
): TournamentState {
  const changed = changedMatches(before, after);
  const reopened = changed.flatMap(({was, match}) =>
    was.outcome && !match.outcome ? match : [],
  );
  const affectsReferees =
    reopened.length > 0 ||
    !isEqual(
      [before.entries, before.timetable],
      [after.entries, after.timetable],
    ) ||
    changed.some(
      ({was, match}) =>
        !sameSlot(was, match) ||
        !sameTeams(was, match) ||
        was.refereeTeamId !== match.refereeTeamId,
    );
  const booked = reopened.length > 0 ? rebook(after, reopened) : after;
  return withMatchDays(
    affectsReferees && after.timetable?.referees
      ? withReferees(booked)
      : booked,
  );
}
