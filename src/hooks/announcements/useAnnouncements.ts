import type {Announcement} from '@hitoase/contract/announcements';
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {announcementsApi} from '../../services/announcementsApi';
import {queryClient} from '../../services/queryClient';
import {eventKeys} from '../events/eventCache';
import {useServerEvent} from '../live/useServerEvent';
import type {ActionOf} from '../useAction';
import {useCreation} from '../useCreation';

const keyOf = (eventId: string): QueryKey => [
  ...eventKeys.announcements,
  eventId,
];

function cacheAnnouncement(announcement: Announcement): void {
  const queryKey = keyOf(announcement.eventId);
  if (queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching') {
    // The fetch under way may lack this announcement, so fetch again.
    void queryClient.invalidateQueries({queryKey});
    return;
  }
  queryClient.setQueryData<Announcement[]>(queryKey, (earlier = []) => [
    announcement,
    ...earlier.filter(({id}) => id !== announcement.id),
  ]);
}

/** The latest of an event or tournament, newest first, kept live. */
export function useAnnouncements(
  eventId: string,
): UseQueryResult<Announcement[]> {
  useServerEvent(
    'announcement:new',
    announcement =>
      announcement.eventId === eventId && cacheAnnouncement(announcement),
  );
  return useQuery({
    queryKey: keyOf(eventId),
    queryFn: async () => (await announcementsApi.list({id: eventId})).items,
  });
}

export const usePostAnnouncement = (): ActionOf<
  typeof announcementsApi.create
> => useCreation(announcementsApi.create, cacheAnnouncement);
