import type {EventSearch} from '@hitoase/contract/discovery';
import type {EventSummary} from '@hitoase/contract/events';
import {discoveryApi} from '../../services/discoveryApi';
import {eventKeys} from '../events/eventCache';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';

export const useEventList = (search: EventSearch): PagedQuery<EventSummary> =>
  usePagedQuery([...eventKeys.lists, search], cursor =>
    discoveryApi.list({...search, area: search.area?.join(), cursor}),
  );
