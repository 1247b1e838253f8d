import pLimit, {type LimitFunction} from 'p-limit';

type Limited = <Result>(
  key: string,
  work: () => Promise<Result>,
) => Promise<Result>;

/** Like `pLimit`, with a queue of its own for each key. */
export function limitPerKey(concurrency: number): Limited {
  const queues = new Map<string, {limit: LimitFunction; size: number}>();
  return (key, work) => {
    const queue = queues.get(key) ?? {limit: pLimit(concurrency), size: 0};
    queues.set(key, queue);
    queue.size++;
    return queue.limit(work).finally(() => {
      if (--queue.size === 0) {
        queues.delete(key);
      }
    });
  };
}
