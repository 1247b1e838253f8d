// Japan has no daylight saving, so a fixed offset is exact. Time zones proper
// go through Intl, which is slow and needs polyfills on Hermes.
import {UTCDateMini} from '@date-fns/utc';
import {addHours} from 'date-fns/addHours';

export type Moment = Date | string | number;

/** A date shifted so that date-fns reads Japan's clock from it. Never store it. */
export const inJapan = (moment: Moment): Date =>
  new UTCDateMini(addHours(moment, 9));

/** The calendar day in Japan, as 2027-01-31. */
export const japanDay = (moment: Moment): string =>
  inJapan(moment).toISOString().slice(0, 10);

/** The moment that a clock in Japan shows this day and time. */
export const atJapanTime = (day: string, time = '00:00'): Date =>
  new Date(`${day}T${time}:00+09:00`);

export const shiftDay = (day: string, days: number): string =>
  japanDay(addHours(atJapanTime(day), 24 * days));
