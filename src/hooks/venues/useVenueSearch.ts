import type {Venue} from '@hitoase/contract/venues';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {venuesApi} from '../../services/venuesApi';
import {useOnline} from '../../store/connection';

export const useVenueSearch = (q: string): UseQueryResult<Venue[]> =>
  useQuery({
    queryKey: ['venues', 'search', q],
    queryFn: async () => (await venuesApi.search({q})).items,
    // Offline, the last search's results would pass for this one's.
    placeholderData: useOnline() ? keepPreviousData : undefined,
    meta: {fleeting: true},
  });
