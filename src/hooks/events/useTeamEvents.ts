import type {EventSummary} from '@hitoase/contract/events';
import type {Person} from '@hitoase/contract/people';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {eventsApi} from '../../services/eventsApi';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';
import {eventKeys} from './eventCache';

export const useTeamEvents = (id: string): PagedQuery<EventSummary> =>
  usePagedQuery([...eventKeys.lists, 'team', id], cursor =>
    eventsApi.ofTeam({id, cursor}),
  );

/** Under the event's key, so that every join refetches them. */
export const useMissingMembers = (id: string): UseQueryResult<Person[]> =>
  useQuery({
    queryKey: [...eventKeys.detail(id), 'missing'],
    queryFn: async () => (await eventsApi.missingMembers({id})).items,
  });
