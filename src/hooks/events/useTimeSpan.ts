import type {EventSummary} from '@hitoase/contract/events';
import {japanDay} from '@hitoase/contract/japanTime';
import {useDates} from '../useDates';

/** "19:00 – 21:00", with the end's day if the event runs past midnight. */
export function useTimeSpan({
  startsAt,
  endsAt,
}: Pick<EventSummary, 'startsAt' | 'endsAt'>): string {
  const {format} = useDates();
  const sameDay = japanDay(startsAt) === japanDay(Date.parse(endsAt) - 1);
  return `${format(startsAt, 'time')} – ${format(endsAt, sameDay ? 'time' : 'dayTime')}`;
}
