import {
  catchUpOnExtras,
  fetchTournament,
  cacheChange,
  cachePoint,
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
  cacheChange({tournamentId: 'l', fromRevision: 1, ...result});

  expect(await answer).toMatchObject({...result, teamPhotos: {owls: null}});
});

test('nothing that was read before a point turns it back, and a result ends it', async () => {
  const scored = (tick, version = 0) => ({
    id: 'm',
    version,
    live: tick && {tick, version},
  });
  const hear = tick =>
    cachePoint({tournamentId: 'l', matchId: 'm', live: scored(tick).live});
  const change = (revision, match) =>
    cacheChange({
      tournamentId: 'l',
      fromRevision: revision - 1,
      revision,
      matches: [match],
    });
  const shown = () =>
    queryClient.getQueryData(tournamentKeys.detail('l')).matches[0].live;
  jest
    .spyOn(tournamentsApi, 'read')
    .mockResolvedValue({id: 'l', revision: 1, matches: [scored(1)]});

  const answer = fetchTournament('l');
  hear(3);
  hear(2);
  queryClient.setQueryData(tournamentKeys.detail('l'), await answer);
  change(2, scored(2));
  expect(shown().tick).toBe(3);

  change(3, scored(null, 1));
  hear(4);
  expect(shown()).toBeNull();
});

test.each([
  [{}, false],
  [{canScore: true}, true],
  [{spectatorUrl: 'https://hitoase.example/watch/a'}, true],
  [{photoIds: ['court']}, true],
])('rejoining a room with %j changed refetches: %s', (changed, refetches) => {
  const key = tournamentKeys.detail('l');
  const same = {canScore: false, spectatorUrl: null};
  queryClient.setQueryData(key, {
    ...same,
    photos: [
      {id: 'court', status: 'approved'},
      {id: 'mine', status: 'pending'},
    ],
    teamPhotos: {owls: {id: 'owl', status: 'approved'}, bees: null},
  });

  catchUpOnExtras('l', {
    extras: {...same, photoIds: ['owl', 'court'], ...changed},
  });

  expect(queryClient.getQueryState(key).isInvalidated).toBe(refetches);
});
