import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';

// An offset, because a zone name needs Intl polyfills on Hermes.
const JAPAN_OFFSET = '+09:00';

export type Moment = Date | string | number;

/** A date that date-fns reads in Japan time, whatever the machine's zone. */
export const inJapan = (moment: Moment): TZDate =>
  new TZDate(new Date(moment).getTime(), JAPAN_OFFSET);

/** The calendar day in Japan, as 2027-01-31. */
export const japanDay = (moment: Moment): string =>
  lightFormat(inJapan(moment), 'yyyy-MM-dd');

/** The moment that a clock in Japan shows this day and time. */
export const atJapanTime = (day: string, time = '00:00'): Date =>
  new Date(`${day}T${time}:00${JAPAN_OFFSET}`);

export const shiftDay = (day: string, days: number): string =>
  japanDay(addDays(inJapan(atJapanTime(day)), days));
