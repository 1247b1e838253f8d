import type {Applicant, PublicTeam} from '@hitoase/contract/recruiting';
import type {Region} from '@hitoase/contract/regions';
import type {Sport} from '@hitoase/contract/sports';
import type {Team} from '@hitoase/contract/teams';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {recruitingApi} from '../../services/teamsApi';
import {useAction, type ActionOf} from '../useAction';
import {usePagedQuery, type PagedQuery} from '../usePagedQuery';
import {refetchTeams, teamKeys} from './teamCache';

export const useRecruitingTeams = (filters: {
  region?: Region;
  sport?: Sport;
}): PagedQuery<Team> =>
  usePagedQuery(teamKeys.recruiting(filters), cursor =>
    recruitingApi.list({...filters, cursor}),
  );

export const usePublicTeam = (id: string): UseQueryResult<PublicTeam> =>
  useQuery({
    queryKey: teamKeys.publicPage(id),
    queryFn: () => recruitingApi.read({id}),
  });

export const useApplicants = (id: string): PagedQuery<Applicant> =>
  usePagedQuery(teamKeys.applicants(id), cursor =>
    recruitingApi.applicants({id, cursor}),
  );

export const useRequestToJoin = (): ActionOf<typeof recruitingApi.request> =>
  useAction(recruitingApi.request, refetchTeams);

export const useAcceptRequest = (): ActionOf<typeof recruitingApi.accept> =>
  useAction(recruitingApi.accept, refetchTeams);

export const useDeclineRequest = (): ActionOf<typeof recruitingApi.decline> =>
  useAction(recruitingApi.decline, refetchTeams);
