import {persistQueryClientSave} from '@tanstack/react-query-persist-client';
import {subDays} from 'date-fns';
import {eventKeys, patchEvent} from '../../src/hooks/events/eventCache';
import {refreshVisible} from '../../src/hooks/safety/refreshVisible';
import {queryClient} from '../../src/services/queryClient';
import {cacheOptions} from '../../src/services/savedCache';

afterEach(() => queryClient.clear());

const load = (id, daysAgo, characters) =>
  queryClient.setQueryData(
    [...eventKeys.lists, id],
    {pages: [{items: [{id, title: 'あ'.repeat(characters)}]}]},
    {updatedAt: subDays(Date.now(), daysAgo).getTime()},
  );

test('the phone keeps the past week of lists, newest first, as far as they fit', async () => {
  load('forgotten', 8, 10);
  load('small', 3, 10);
  load('crowded out', 2, 400_000);
  load('latest', 1, 400_000);
  patchEvent('latest', {joinedCount: 1});

  await persistQueryClientSave({queryClient, ...cacheOptions});

  const {clientState} = await cacheOptions.persister.restoreClient();
  expect(clientState.queries.map(({queryKey}) => queryKey.at(-1))).toEqual([
    'latest',
    'small',
  ]);
});

test('only an app that holds what was withdrawn refetches everything', async () => {
  load('held', 0, 1);
  queryClient.setQueryData(['unread'], 1);
  queryClient.setQueryDefaults(['days'], {meta: {overview: true}});
  queryClient.setQueryData(['days'], []);
  const untouchedAfter = async (subjectId, otherwise) => {
    await refreshVisible({subjectId, otherwise});
    const fresh = queryClient.getQueriesData({stale: false});
    return fresh.map(([queryKey]) => queryKey.at(-1));
  };

  expect(await untouchedAfter('other', 'nothing')).toHaveLength(3);
  expect(await untouchedAfter('other', 'overviews')).toEqual([
    'held',
    'unread',
  ]);
  expect(await untouchedAfter('held', 'nothing')).toEqual([]);
});
