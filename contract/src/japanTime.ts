import {TZDate} from '@date-fns/tz';
import {addHours} from 'date-fns/addHours';

// An offset, because a zone name needs Intl polyfills on Hermes.
const JAPAN_OFFSET = '+09:00';

export type Moment = Date | string | number;

/** A date that date-fns reads in Japan time, whatever the machine's zone. */
export const inJapan = (moment: Moment): TZDate =>
  new TZDate(new Date(moment).getTime(), JAPAN_OFFSET);

/** The calendar day in Japan, as 2027-01-31. A `TZDate` is far slower at it. */
export const japanDay = (moment: Moment): string =>
  addHours(new Date(moment), 9).toISOString().slice(0, 10);

/** The moment that a clock in Japan shows this day and time. */
export const atJapanTime = (day: string, time = '00:00'): Date =>
  new Date(`${day}T${time}:00${JAPAN_OFFSET}`);

export const shiftDay = (day: string, days: number): string =>
  japanDay(addHours(atJapanTime(day), 24 * days));
