import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {nextMonth} from '@hitoase/contract/months';
import {max} from 'date-fns/max';

/** A stretch of time that is still to come. */
export interface Period {
  from: Date;
  /** When the day of `from` began in Japan. */
  midnight: Date;
  until: Date | 'infinity';
}

const period = (from: Date, until: Period['until']): Period => ({
  from,
  midnight: atJapanTime(japanDay(from)),
  until,
});

const rest = (firstDay: string, dayAfter: string, now: Date): Period =>
  period(max([atJapanTime(firstDay), now]), atJapanTime(dayAfter));

/** Without a day, all the time from now on. */
export const restOfDay = (day: string | undefined, now: Date): Period =>
  day ? rest(day, shiftDay(day, 1), now) : period(now, 'infinity');

export const restOfMonth = (month: string, now: Date): Period =>
  rest(`${month}-01`, `${nextMonth(month)}-01`, now);
