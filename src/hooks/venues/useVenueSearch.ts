import {VENUE_QUERY_MAX, type Venue} from '@hitoase/contract/venues';
import {keepPreviousData} from '@tanstack/react-query';
import {venuesApi} from '../../services/venuesApi';
import {useOnline} from '../../store/connection';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';

export function useVenueSearch(typed: string): PagedQuery<Venue> {
  const q = [...typed].slice(0, VENUE_QUERY_MAX).join('');
  return usePagedQuery(
    ['venues', 'search', q],
    cursor => venuesApi.search({q, cursor}),
    {
      // Offline, the last search's results would pass for this one's.
      placeholderData: useOnline() ? keepPreviousData : undefined,
      // Not cached, because each event that the user hosts changes the order.
      gcTime: 0,
      meta: {fleeting: true},
    },
  );
}
