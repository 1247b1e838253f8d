import {inJapan} from '@hitoase/contract/japanTime';
import {isSameYear} from 'date-fns/isSameYear';
import type {DateStyle} from '../../../translations/formats';
import {useDates} from '../../hooks/useDates';

/** Words a message's day: "Today", or a date, with its year if that is another. */
export function usePastDay(
  style: DateStyle,
  withYear: DateStyle,
): (at: string) => string {
  const {format, nearDay} = useDates();
  return at =>
    nearDay(at) ??
    format(at, isSameYear(inJapan(at), inJapan(Date.now())) ? style : withYear);
}
