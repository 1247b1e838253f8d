import type {EventFilters} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import {discoveryApi} from '../../services/discoveryApi';
import {eventKeys} from '../events/eventCache';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';

export const useEventList = (filters: EventFilters): PagedQuery<EventSummary> =>
  usePagedQuery([...eventKeys.lists, filters], cursor =>
    discoveryApi.list({...filters, cursor}),
  );
