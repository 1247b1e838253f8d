import {withLive, type Point} from '@hitoase/contract/liveScores';
import type {Match} from '@hitoase/contract/matches';
import type {RoomGreeting} from '@hitoase/contract/socket';
import {
  applyChange,
  applyPoint,
  type SwitchedLink,
} from '@hitoase/contract/tournamentFeed';
import type {
  Tournament,
  TournamentChange,
  TournamentExtras,
} from '@hitoase/contract/tournamentState';
import type {QueryFilters, QueryKey} from '@tanstack/react-query';
import pick from 'lodash/pick';
import xor from 'lodash/xor';
import {queryClient} from '../../services/queryClient';
import {tournamentsApi} from '../../services/tournamentsApi';
import {useHeardScores} from '../../store/heardScores';
import {refetchEvents} from '../events/eventCache';

export const tournamentKeys = {
  lists: ['tournaments', 'list'],
  liveNow: ['tournaments', 'list', 'live'],
  detail: (id: string): QueryKey => ['tournaments', 'detail', id],
};

export const openTournaments: QueryFilters = {
  queryKey: ['tournaments', 'detail'],
  type: 'active',
  predicate: ({state}) => state.status === 'success',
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

export const cachedMatch = (
  tournamentId: string,
  matchId: string,
): Match | undefined =>
  cachedTournament(tournamentId)?.matches.find(({id}) => id === matchId);

export async function fetchTournament(id: string): Promise<Tournament> {
  const before = cachedTournament(id);
  const fetched = await tournamentsApi.read({id});
  const pushed = cachedTournament(id);
  // A socket event may be newer than a slow answer, but it has no per-viewer fields.
  const latest =
    pushed && pushed !== before && pushed.revision > fetched.revision
      ? {...pushed, ...pick(fetched, EXTRAS)}
      : fetched;
  const heard = useHeardScores.getState();
  const matches = latest.matches.map(match => withLive(match, heard[match.id]));
  return {...latest, matches};
}

export const refetchTournament = (id: string): Promise<void> =>
  queryClient.invalidateQueries({queryKey: tournamentKeys.detail(id)});

/** Refetches if the app missed a change to the role, the spectator link or a photo. */
export function catchUpOnExtras(id: string, {extras}: RoomGreeting): void {
  const copy = cachedTournament(id);
  if (!copy || !extras) {
    return;
  }
  const photoIds = [...copy.photos, ...Object.values(copy.teamPhotos)].flatMap(
    photo => (photo?.status === 'approved' ? photo.id : []),
  );
  if (
    extras.canScore !== copy.canScore ||
    extras.spectatorUrl !== copy.spectatorUrl ||
    xor(extras.photoIds, photoIds).length > 0
  ) {
    void refetchTournament(id);
  }
}

export function refetchTournamentLists(): void {
  void queryClient.invalidateQueries({queryKey: tournamentKeys.lists});
  refetchEvents();
}

export function cacheSpectatorLink({
  tournamentId,
  spectatorUrl,
}: SwitchedLink): void {
  queryClient.setQueryData<Tournament>(
    tournamentKeys.detail(tournamentId),
    copy => copy && {...copy, spectatorUrl},
  );
}

/** Applies a change to the cached copy, and says whether the copy now has it. */
export function cacheChange(change: TournamentChange): boolean {
  const kept = queryClient.setQueryData<Tournament>(
    tournamentKeys.detail(change.tournamentId),
    copy => copy && applyChange(copy, change),
  );
  return kept !== undefined && kept.revision >= change.revision;
}

export function cachePoint(point: Point): void {
  const {tournamentId, matchId, live} = point;
  useHeardScores.setState(heard => ({
    [matchId]: withLive({version: live.version, live}, heard[matchId]).live,
  }));
  const copy = cachedTournament(tournamentId);
  const next = copy && applyPoint(copy, point);
  if (next !== copy) {
    queryClient.setQueryData(tournamentKeys.detail(tournamentId), next);
  }
}
