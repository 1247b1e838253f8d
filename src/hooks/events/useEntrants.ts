import type {Entrant} from '@hitoase/contract/events';
import {eventsApi} from '../../services/eventsApi';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';
import {eventKeys} from './eventCache';

/** Under the event's key, so whatever refetches the event refetches these. */
export const useEntrants = (
  id: string,
  status: Entrant['status'],
): PagedQuery<Entrant> =>
  usePagedQuery([...eventKeys.detail(id), status], cursor =>
    eventsApi.entrants({id, status, cursor}),
  );
