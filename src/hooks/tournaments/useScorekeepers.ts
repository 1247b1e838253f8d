import type {
  LinkedTournament,
  Scorekeepers,
} from '@hitoase/contract/scorekeepers';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {hasCode} from '../../services/apiError';
import {queryClient} from '../../services/queryClient';
import {scorekeepersApi} from '../../services/tournamentsApi';
import {useServerEvent} from '../live/useServerEvent';
import {useAction, type Action, type ActionOf} from '../useAction';
import {refetchTournament} from './tournamentCache';

const refetchScorekeepers = (): Promise<void> =>
  queryClient.invalidateQueries({queryKey: ['scorekeepers']});

export function useScorekeepers(id: string): UseQueryResult<Scorekeepers> {
  useServerEvent('scorekeepers:changed', refetchScorekeepers);
  return useQuery({
    queryKey: ['scorekeepers', id],
    queryFn: () => scorekeepersApi.list({id}),
  });
}

/** Switches the link on or off. */
export const useScorekeeperLink = (id: string): Action<boolean> =>
  useAction<boolean, unknown>(
    on => scorekeepersApi[on ? 'openLink' : 'revokeLink']({id}),
    refetchScorekeepers,
  );

export const useRemoveScorekeeper = (): ActionOf<
  typeof scorekeepersApi.remove
> => useAction(scorekeepersApi.remove, refetchScorekeepers);

/** Null for a link that no longer works. */
export const useLinkedTournament = (
  token: string,
): UseQueryResult<LinkedTournament | null> =>
  useQuery({
    queryKey: ['scorekeepers', 'link', token],
    queryFn: () =>
      scorekeepersApi
        .previewLink({token})
        .catch((error: Error) =>
          hasCode(error, 'not-found') ? null : Promise.reject(error),
        ),
    meta: {fleeting: true},
  });

export const useBecomeScorekeeper = (): ActionOf<typeof scorekeepersApi.join> =>
  useAction(scorekeepersApi.join, ({tournamentId}) =>
    refetchTournament(tournamentId),
  );
