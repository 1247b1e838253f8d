import type {LinkedTeam, ReceivedInvite} from '@hitoase/contract/teams';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {hasCode} from '../../services/apiError';
import {invitesApi} from '../../services/teamsApi';
import {useAction, type ActionOf} from '../useAction';
import {cacheTeam, teamKeys} from './teamCache';

export const useReceivedInvites = (): UseQueryResult<ReceivedInvite[]> =>
  useQuery({
    queryKey: teamKeys.received,
    queryFn: async () => (await invitesApi.received()).items,
  });

/** The team behind a link, or null if the link no longer works. */
export const useLinkedTeam = (
  token: string,
): UseQueryResult<LinkedTeam | null> =>
  useQuery({
    queryKey: teamKeys.link(token),
    queryFn: () =>
      invitesApi
        .previewLink({token})
        .catch((error: Error) =>
          hasCode(error, 'invite-link-dead') ? null : Promise.reject(error),
        ),
    meta: {fleeting: true},
  });

export const useAcceptInvite = (): ActionOf<typeof invitesApi.accept> =>
  useAction(invitesApi.accept, cacheTeam);

export const useJoinByLink = (): ActionOf<typeof invitesApi.joinByLink> =>
  useAction(invitesApi.joinByLink, cacheTeam);
