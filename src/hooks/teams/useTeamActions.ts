import {teamsApi} from '../../services/teamsApi';
import {useAction, type ActionOf} from '../useAction';
import {useCreation} from '../useCreation';
import {useRepeatable} from '../useRepeatable';
import {cacheTeam, refetchTeams} from './teamCache';

export const useCreateTeam = (): ActionOf<typeof teamsApi.create> =>
  useCreation(teamsApi.create, cacheTeam);

export const useUpdateTeam = (): ActionOf<typeof teamsApi.update> =>
  useAction(teamsApi.update, cacheTeam);

export const useDeleteTeam = (): ActionOf<typeof teamsApi.delete> =>
  useAction(useRepeatable(teamsApi.delete, 'not-found'));

export const useLeaveTeam = (): ActionOf<typeof teamsApi.removeMember> =>
  useAction(useRepeatable(teamsApi.removeMember, 'not-found'));

export const useRemoveMember = (): ActionOf<typeof teamsApi.removeMember> =>
  useAction(useRepeatable(teamsApi.removeMember, 'not-found'), refetchTeams);

async function assertOwner(heir: {id: string; userId: string}): Promise<void> {
  const {ownerId} = await teamsApi.read({id: heir.id});
  if (ownerId !== heir.userId) {
    throw new Error('The team went to someone else');
  }
}

export const useTransferTeam = (): ActionOf<typeof teamsApi.transfer> =>
  useAction(
    useRepeatable(teamsApi.transfer, 'owner-only', assertOwner),
    refetchTeams,
  );
