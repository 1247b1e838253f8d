import {
  fetchTournament,
  keepChange,
  tournamentKeys,
} from '../../src/hooks/tournaments/tournamentCache';
import {queryClient} from '../../src/services/queryClient';
import {tournamentsApi} from '../../src/services/tournamentsApi';

afterEach(() => queryClient.clear());

test('an answer that a result overtakes still takes a removed photo away', async () => {
  const league = {id: 'l', revision: 1, matches: [{id: 'm', homeScore: null}]};
  queryClient.setQueryData(tournamentKeys.detail('l'), {
    ...league,
    teamPhotos: {owls: {id: 'removed'}},
  });
  jest
    .spyOn(tournamentsApi, 'read')
    .mockResolvedValue({...league, teamPhotos: {owls: null}});

  const answer = fetchTournament('l');
  const result = {revision: 2, matches: [{id: 'm', homeScore: 3}]};
  keepChange({tournamentId: 'l', fromRevision: 1, ...result});

  expect(await answer).toMatchObject({...result, teamPhotos: {owls: null}});
});
