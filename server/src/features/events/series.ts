// A series is a row of weekly events, each with entries of its own.
import type {EventFields} from '@hitoase/contract/events';
import {millisecondsInWeek} from 'date-fns/constants';
import type {Quota} from '../../platform/quotas';
import type {LockedEvent, NewEvent} from './queries';

type Changes = Partial<EventFields>;

export const LATER_WEEKS_QUOTA: Quota = {
  name: 'later-weeks',
  unconfirmed: 120,
  confirmed: 300,
};

/** A change to one of these fields takes the others of its group along. */
const FIELD_GROUPS = [
  ['venueName', 'lat', 'lng', 'region'],
  ['hostTeamId', 'membersOnly'],
] as const;

// Japan has no summer time, so all its weeks are equally long.
const shift = (moment: string, ms: number): string =>
  new Date(Date.parse(moment) + ms).toISOString();

/** The events that follow the first. */
export const laterWeeksOf = (
  firstEventId: string,
  first: EventFields,
  weeksInAll: number,
): NewEvent[] =>
  Array.from({length: weeksInAll}, (_, week) => ({
    ...first,
    firstEventId,
    week,
    startsAt: shift(first.startsAt, week * millisecondsInWeek),
    endsAt: shift(first.endsAt, week * millisecondsInWeek),
  })).slice(1);

/** The changes to make to a later week, given those that produced `edited`. */
export function changesForWeek(
  later: LockedEvent,
  edited: LockedEvent,
  changes: Changes,
): Changes {
  const grouped = FIELD_GROUPS.filter(names =>
    names.some(name => name in changes),
  ).flatMap(names => names.map(name => [name, edited[name]] as const));
  const startsAt = changes.startsAt
    ? shift(changes.startsAt, (later.week - edited.week) * millisecondsInWeek)
    : later.startsAt;
  const length = Date.parse(edited.endsAt) - Date.parse(edited.startsAt);
  return {
    ...changes,
    ...Object.fromEntries(grouped),
    ...((changes.startsAt ?? changes.endsAt) && {
      startsAt,
      endsAt: shift(startsAt, length),
    }),
  };
}
