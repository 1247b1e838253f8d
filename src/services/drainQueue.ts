import {useConnection} from '../store/connection';
import {hasCode, isTransient} from './apiError';
import {getSocket} from './socket';

interface Queue<Item> {
  name: string;
  first: () => Item | undefined;
  /** Takes the item out of the queue, or throws to have it tried again. */
  send: (item: Item) => Promise<void>;
}

const RETRY_MS = 5000;

const draining = new Set<string>();
const retries = new Map<string, ReturnType<typeof setTimeout>>();

/** No answer came, or the refusal is a temporary one. */
export const isWorthRetrying = (error: unknown): boolean =>
  isTransient(error) || hasCode(error, 'too-many-requests', 'unauthenticated');

/**
 * Sends a queue's items one at a time, for as long as the socket is connected.
 * Call it whenever the queue changes, and on each reconnect.
 */
export async function drainQueue<Item>(queue: Queue<Item>): Promise<void> {
  const {name, first, send} = queue;
  if (draining.has(name)) {
    return;
  }
  draining.add(name);
  clearTimeout(retries.get(name));
  try {
    for (let item = first(); item && getSocket().connected; item = first()) {
      useConnection.setState({sending: true});
      await send(item);
    }
  } catch {
    retries.set(
      name,
      setTimeout(() => void drainQueue(queue), RETRY_MS),
    );
  } finally {
    draining.delete(name);
    useConnection.setState({sending: draining.size > 0});
  }
}
