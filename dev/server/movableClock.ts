import type {Moment} from '@hitoase/contract/japanTime';
import {add, type Duration} from 'date-fns';
import type {Clock} from '../../server/src/platform/clock';

/** A running clock that the seed and the tests can set. */
export interface MovableClock extends Clock {
  set(moment: Moment): void;
  advance(duration: Duration): void;
}

export function createMovableClock(): MovableClock {
  let offset = 0;
  const now = (): Date => new Date(Date.now() + offset);
  const set = (moment: Moment): void => {
    offset = new Date(moment).getTime() - Date.now();
  };
  return {now, set, advance: duration => set(add(now(), duration))};
}
