import type {Candidate, OpenInvites} from '@hitoase/contract/teams';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {invitesApi} from '../../services/teamsApi';
import {useAction, type ActionOf} from '../useAction';
import {refetchTeams, teamKeys} from './teamCache';

export const useCandidates = (
  id: string,
  q: string,
): UseQueryResult<Candidate[]> =>
  useQuery({
    queryKey: teamKeys.search(id, q),
    queryFn: async () => (await invitesApi.search({id, q})).items,
    placeholderData: keepPreviousData,
    meta: {fleeting: true},
  });

export const useOpenInvites = (id: string): UseQueryResult<OpenInvites> =>
  useQuery({queryKey: teamKeys.sent(id), queryFn: () => invitesApi.sent({id})});

export const useInvite = (): ActionOf<typeof invitesApi.invite> =>
  useAction(invitesApi.invite, refetchTeams);

export const useWithdrawInvite = (): ActionOf<typeof invitesApi.withdraw> =>
  useAction(invitesApi.withdraw, refetchTeams);

export const useCreateLink = (): ActionOf<typeof invitesApi.createLink> =>
  useAction(invitesApi.createLink, () => void refetchTeams());

export const useRevokeLinks = (): ActionOf<typeof invitesApi.revokeLinks> =>
  useAction(invitesApi.revokeLinks, refetchTeams);
