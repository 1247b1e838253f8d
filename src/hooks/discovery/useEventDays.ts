import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {discoveryApi} from '../../services/discoveryApi';
import {useFilters} from '../../store/filters';
import {eventKeys} from '../events/eventCache';

/** The days of a month on which the filters leave an event. */
export function useEventDays(month: string): UseQueryResult<string[]> {
  const search = {...useFilters(), date: undefined, dateTo: undefined, month};
  return useQuery({
    queryKey: [...eventKeys.all, 'days', search],
    queryFn: async () => (await discoveryApi.calendar(search)).items,
    meta: {overview: true},
  });
}
