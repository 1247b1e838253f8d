import {applyChange, type SwitchedLink} from '@hitoase/contract/tournamentFeed';
import type {
  Tournament,
  TournamentChange,
  TournamentExtras,
} from '@hitoase/contract/tournamentState';
import type {QueryKey} from '@tanstack/react-query';
import pick from 'lodash/pick';
import {queryClient} from '../../services/queryClient';
import {tournamentsApi} from '../../services/tournamentsApi';
import {refetchEvents} from '../events/eventCache';

export const tournamentKeys = {
  lists: ['tournaments', 'list'],
  detail: (id: string): QueryKey => ['tournaments', 'detail', id],
};

const EXTRAS = [
  'organiser',
  'canScore',
  'hidden',
  'shareKey',
  'photos',
  'teamPhotos',
  'teamOwnerIds',
  'spectatorUrl',
] satisfies Array<keyof TournamentExtras>;

export const cachedTournament = (id: string): Tournament | undefined =>
  queryClient.getQueryData(tournamentKeys.detail(id));

export async function fetchTournament(id: string): Promise<Tournament> {
  const before = cachedTournament(id);
  const fetched = await tournamentsApi.read({id});
  const pushed = cachedTournament(id);
  // An event may overtake a slow answer, but carries none of the extras.
  return pushed && pushed !== before && pushed.revision > fetched.revision
    ? {...pushed, ...pick(fetched, EXTRAS)}
    : fetched;
}

export const refetchTournament = (id: string): Promise<void> =>
  queryClient.invalidateQueries({queryKey: tournamentKeys.detail(id)});

export function refetchTournamentLists(): void {
  void queryClient.invalidateQueries({queryKey: tournamentKeys.lists});
  refetchEvents();
}

export function keepSpectatorLink({
  tournamentId,
  spectatorUrl,
}: SwitchedLink): void {
  queryClient.setQueryData<Tournament>(
    tournamentKeys.detail(tournamentId),
    copy => copy && {...copy, spectatorUrl},
  );
}

/** Applies a change to the cached copy, and says whether the copy now has it. */
export function keepChange(change: TournamentChange): boolean {
  const kept = queryClient.setQueryData<Tournament>(
    tournamentKeys.detail(change.tournamentId),
    copy => copy && applyChange(copy, change),
  );
  return kept !== undefined && kept.revision >= change.revision;
}
