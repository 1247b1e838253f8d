import {atJapanTime, inJapan, shiftDay} from './japanTime';

/** A month is written 2027-01. */
export const monthOf = (day: string): string => day.slice(0, 7);

export const nextMonth = (month: string): string =>
  monthOf(shiftDay(`${month}-01`, 31));

export const previousMonth = (month: string): string =>
  monthOf(shiftDay(`${month}-01`, -1));

/** Whole weeks from Sunday, so with some days of the months on either side. */
export function weeksOf(month: string): string[][] {
  const first = `${month}-01`;
  const lead = inJapan(atJapanTime(first)).getDay();
  return [0, 1, 2, 3, 4, 5]
    .map(week =>
      [0, 1, 2, 3, 4, 5, 6].map(day => shiftDay(first, week * 7 + day - lead)),
    )
    .filter(days => days.some(day => monthOf(day) === month));
}
