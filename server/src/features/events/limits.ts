import type {EventFields} from '@hitoase/contract/events';
import {isInJapan} from '@hitoase/contract/regions';
import {addHours} from 'date-fns/addHours';
import {addYears} from 'date-fns/addYears';
import {isAfter} from 'date-fns/isAfter';
import {Refusal} from '../../platform/refusal';

export const EVENT_DAYS_MAX = 14;
export const TOURNAMENT_DAYS_MAX = 366;
const YEARS_AHEAD_MAX = 2;

type TimeAndPlace = Pick<EventFields, 'startsAt' | 'endsAt' | 'lat' | 'lng'>;

/** For an edit, pass `before`: unchanged fields aren't checked against the limits. */
export function assertWithinLimits(
  kind: 'event' | 'tournament',
  event: TimeAndPlace,
  now: Date,
  before?: TimeAndPlace,
): void {
  const changes = (...names: Array<keyof TimeAndPlace>): boolean =>
    names.some(name => event[name] !== before?.[name]);
  const days = kind === 'event' ? EVENT_DAYS_MAX : TOURNAMENT_DAYS_MAX;

  if (
    changes('startsAt') &&
    isAfter(event.startsAt, addYears(now, YEARS_AHEAD_MAX))
  ) {
    throw new Refusal('starts-too-late', {
      field: 'startsAt',
      words: {years: YEARS_AHEAD_MAX},
    });
  }
  if (
    changes('startsAt', 'endsAt') &&
    isAfter(event.endsAt, addHours(event.startsAt, 24 * days))
  ) {
    throw new Refusal('lasts-too-long', {field: 'endsAt', words: {days}});
  }
  if (changes('lat', 'lng') && !isInJapan(event)) {
    throw new Refusal('outside-japan', {
      field: kind === 'event' ? 'venueName' : 'venue',
    });
  }
}
