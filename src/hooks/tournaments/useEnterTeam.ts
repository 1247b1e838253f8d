import {tournamentsApi} from '../../services/tournamentsApi';
import {useAction, type Action} from '../useAction';
import {useRepeatable} from '../useRepeatable';
import {refetchTournament, refetchTournamentLists} from './tournamentCache';

function refetch(_: unknown, {id}: {id: string}): Promise<void> {
  refetchTournamentLists();
  return refetchTournament(id);
}

export const useEnterTeam = (): Action<{id: string; teamId: string}> =>
  useAction(useRepeatable(tournamentsApi.enter, 'already-entered'), refetch);

export const usePullOut = (): Action<{id: string; entryId: string}> =>
  useAction(useRepeatable(tournamentsApi.pullOut, 'not-found'), refetch);

interface Guests {
  id: string;
  names: string[];
}

async function assertAllEntered({id, names}: Guests): Promise<void> {
  const {entries} = await tournamentsApi.read({id});
  if (names.some(name => !entries.some(({teamName}) => teamName === name))) {
    throw new Error('A name is missing.');
  }
}

export const useAddGuests = (): Action<Guests> =>
  useAction(
    useRepeatable(tournamentsApi.addGuests, 'name-repeated', assertAllEntered),
    refetch,
  );
