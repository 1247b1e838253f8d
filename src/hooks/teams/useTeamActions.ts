import {teamsApi} from '../../services/teamsApi';
import {useAction, type ActionOf} from '../useAction';
import {useCreation} from '../useCreation';
import {keepTeam, refetchTeams} from './teamCache';

export const useCreateTeam = (): ActionOf<typeof teamsApi.create> =>
  useCreation(teamsApi.create, keepTeam);

export const useUpdateTeam = (): ActionOf<typeof teamsApi.update> =>
  useAction(teamsApi.update, keepTeam);

export const useDeleteTeam = (): ActionOf<typeof teamsApi.delete> =>
  useAction(teamsApi.delete);

export const useLeaveTeam = (): ActionOf<typeof teamsApi.removeMember> =>
  useAction(teamsApi.removeMember);

export const useRemoveMember = (): ActionOf<typeof teamsApi.removeMember> =>
  useAction(teamsApi.removeMember, refetchTeams);

export const useTransferTeam = (): ActionOf<typeof teamsApi.transfer> =>
  useAction(teamsApi.transfer, refetchTeams);
