import {setImmediate} from 'node:timers/promises';
import {QueryObserver} from '@tanstack/react-query';
import {queryClient} from './queryClient';

test('a change during a first load is fetched after it', async () => {
  const answers = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['places'],
    queryFn: () => new Promise(answer => answers.push(answer)),
  });
  const stop = observer.subscribe(() => {});
  const shownAfter = async places => {
    answers.shift()?.(places);
    await setImmediate();
    return observer.getCurrentResult().data;
  };

  queryClient.invalidateQueries();

  expect([await shownAfter(1), await shownAfter(0)]).toEqual([1, 0]);
  expect(answers).toEqual([]);
  stop();
  queryClient.clear();
});
