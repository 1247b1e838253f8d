import type {Venue} from '@hitoase/contract/venues';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {venuesApi} from '../../services/venuesApi';

export const useVenueSearch = (q: string): UseQueryResult<Venue[]> =>
  useQuery({
    queryKey: ['venues', 'search', q],
    queryFn: async () => (await venuesApi.search({q})).items,
    placeholderData: keepPreviousData,
    meta: {fleeting: true},
  });
