// When each wave of matches starts.
import {atJapanTime, japanDay, shiftDay} from '@hitoase/contract/japanTime';
import type {Timetable} from '@hitoase/contract/timetable';
import {addMinutes} from 'date-fns/addMinutes';
import {max} from 'date-fns/max';

/** The playing hours of a timetable that can't finish by midnight. */
const DAY_STARTS = '09:00';
const DAY_ENDS = '21:00';

const nextDayAt = (moment: Date, time: string): Date =>
  atJapanTime(shiftDay(japanDay(moment), 1), time);

/** This start, or the end of the day's break if the match would run into it. */
function aroundBreak(
  start: Date,
  {matchMinutes, breakAt, breakMinutes}: Timetable,
): Date {
  const pause = breakAt && atJapanTime(japanDay(start), breakAt);
  return pause && addMinutes(start, matchMinutes) > pause
    ? max([start, addMinutes(pause, breakMinutes)])
    : start;
}

/** When a court is free again after a match that starts then. */
export const nextStart = (start: Date, timetable: Timetable): Date =>
  aroundBreak(
    addMinutes(start, timetable.matchMinutes + (timetable.gapMinutes ?? 0)),
    timetable,
  );

export function waveStarts(
  first: Date,
  waves: number,
  timetable: Timetable,
): Date[] {
  const endOf = (start: Date): Date =>
    addMinutes(start, timetable.matchMinutes);

  function run(takesDays: boolean): Date[] {
    let time = aroundBreak(first, timetable);
    const starts = [time];
    while (starts.length < waves) {
      const next = nextStart(time, timetable);
      const dayIsFull = endOf(next) > atJapanTime(japanDay(time), DAY_ENDS);
      time =
        takesDays && dayIsFull
          ? aroundBreak(max([next, nextDayAt(time, DAY_STARTS)]), timetable)
          : next;
      starts.push(time);
    }
    return starts;
  }

  const inOneDay = run(false);
  return endOf(max(inOneDay)) > nextDayAt(first, '00:00')
    ? run(true)
    : inOneDay;
}
