import type {EventFilters} from '@hitoase/contract/discovery';
import {create} from 'zustand';
import {useToday} from './clock';
import {usePreferences} from './preferences';

// The region is a preference, so it alone outlasts a restart.
const useChoices = create<Omit<EventFilters, 'region'>>(() => ({}));

/** The one set of filters behind Home, Calendar and Map. */
export function useFilters(): EventFilters {
  const {date, ...choices} = useChoices();
  const region = usePreferences(preferences => preferences.region);
  const today = useToday();
  const passed = date && date < today;
  return {...choices, region, date: passed ? undefined : date};
}

export function setFilters(changes: EventFilters): void {
  const {region, ...choices} = changes;
  useChoices.setState(choices);
  if ('region' in changes) {
    usePreferences.setState({region});
  }
}

export const clearFilters = (kept?: EventFilters): void =>
  setFilters({
    region: undefined,
    sport: undefined,
    tournamentsOnly: undefined,
    date: undefined,
    ...kept,
  });

export const isFiltered = (filters: EventFilters): boolean =>
  Object.values(filters).some(Boolean);
