import type {EventFilters} from '@hitoase/contract/discovery';
import {atJapanTime, inJapan, shiftDay} from '@hitoase/contract/japanTime';
import {create} from 'zustand';
import {useToday} from './clock';
import {usePreferences} from './preferences';

// The region is a preference, so it alone outlasts a restart.
const useChoices = create<Omit<EventFilters, 'region'>>(() => ({}));

/** The one set of filters behind Home, Calendar and Map. */
export function useFilters(): EventFilters {
  const {date, dateTo, ...choices} = useChoices();
  const region = usePreferences(preferences => preferences.region);
  const today = useToday();
  const lastDay = dateTo ?? date;
  return date && lastDay && lastDay >= today
    ? {...choices, region, date: date < today ? today : date, dateTo}
    : {...choices, region};
}

export function setFilters(changes: EventFilters): void {
  const {region, ...choices} = changes;
  // A new date also replaces the end of a range.
  useChoices.setState(
    'date' in choices ? {dateTo: undefined, ...choices} : choices,
  );
  if ('region' in changes) {
    usePreferences.setState({region});
  }
}

export function clearFilters(kept?: EventFilters): void {
  useChoices.setState({}, true);
  setFilters({region: undefined, ...kept});
}

/** The coming Saturday and Sunday, or the ones under way. */
export function weekendOf(today: string): EventFilters {
  const weekday = inJapan(atJapanTime(today)).getDay();
  const sunday = shiftDay(today, (7 - weekday) % 7);
  return {date: shiftDay(sunday, -1), dateTo: sunday};
}

export const isFiltered = (filters: EventFilters): boolean =>
  Object.values(filters).some(Boolean);
