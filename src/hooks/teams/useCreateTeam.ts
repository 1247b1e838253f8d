import {queryClient} from '../../services/queryClient';
import {teamsApi} from '../../services/teamsApi';
import {useAction, type ActionOf} from '../useAction';
import {teamKeys} from './useMyTeams';

export const useCreateTeam = (): ActionOf<typeof teamsApi.create> =>
  useAction(teamsApi.create, () =>
    queryClient.invalidateQueries({queryKey: teamKeys.all}),
  );
