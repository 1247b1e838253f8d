import DataLoader from 'dataloader';

/**
 * Calls made in one turn of the event loop share one `loadAll`, which answers
 * them in order. It starts after the last has asked, so no answer is stale.
 */
export function batched<Key, Value>(
  loadAll: (keys: Key[]) => Promise<Array<Value | Error>>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader<Key, Value>(keys => loadAll([...keys]), {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: 100,
  });
  return key => loader.load(key);
}
