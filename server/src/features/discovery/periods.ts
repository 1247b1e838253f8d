import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import {nextMonth} from '@hitoase/contract/months';
import {max} from 'date-fns/max';

/** A stretch of time that is still to come, in ISO 8601. */
export interface Period {
  from: string;
  until: string;
  /** When the day of `from` began in Japan, and the day before it. */
  midnight: string;
  midnightBefore: string;
}

const startOf = (day: string): string => atJapanTime(day).toISOString();

function period(from: Date, until: string): Period {
  const day = japanDay(from);
  return {
    from: from.toISOString(),
    until,
    midnight: startOf(day),
    midnightBefore: startOf(shiftDay(day, -1)),
  };
}

const rest = (firstDay: string, dayAfter: string, now: Date): Period =>
  period(max([atJapanTime(firstDay), now]), startOf(dayAfter));

/** Without a day, all the time from now on. */
export const restOfDay = (day: string | undefined, now: Date): Period =>
  day ? rest(day, shiftDay(day, 1), now) : period(now, 'infinity');

export const restOfMonth = (month: string, now: Date): Period =>
  rest(`${month}-01`, `${nextMonth(month)}-01`, now);
