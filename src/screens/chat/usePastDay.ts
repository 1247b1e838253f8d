import {inJapan} from '@hitoase/contract/japanTime';
import {isSameYear} from 'date-fns/isSameYear';
import type {DateStyle} from '../../../translations/formats';
import {useDates} from '../../hooks/useDates';

/** Words a message's day: "Today", a date, or from another year, a full date. */
export function usePastDay(style: DateStyle): (at: string) => string {
  const {format, nearDay} = useDates();
  return at =>
    nearDay(at) ??
    format(at, isSameYear(inJapan(at), inJapan(Date.now())) ? style : 'date');
}
