import {setImmediate} from 'node:timers/promises';
import AsyncLock from 'async-lock';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Queryable} from '../database/database';
import {closeWhenSilent} from '../database/pool';
import {
  LISTEN,
  notifyChannel,
  notifyChannelOfAll,
  perform,
  type Effect,
} from '../queries';

/** Ids only, under 8 kB: each process loads what changed for itself. */
interface TopicPayload {
  id: string;
}

/** Tells every server process of a change, if and when it commits. */
export interface Topic<Payload extends TopicPayload> {
  name: string;
  publish(tx: Queryable, payload: Payload): Promise<unknown>;
  publishAll(tx: Queryable, payloads: Payload[]): Promise<unknown>;
  /** `publish` as SQL, for a write that is a single statement. */
  publishing(payload: Payload): Effect;
}

export function defineTopic<Payload extends TopicPayload = TopicPayload>(
  name: string,
): Topic<Payload> {
  const encode = (payload: Payload): string => JSON.stringify([name, payload]);
  const publishing = (payload: Payload): Effect =>
    notifyChannel(encode(payload));
  return {
    name,
    publishing,
    publish: (tx, payload) => perform(tx, publishing(payload)),
    publishAll: async (tx, payloads) =>
      payloads.length > 0 && notifyChannelOfAll(tx, payloads.map(encode)),
  };
}

type Handler<Payload> = (payload: Payload) => Promise<unknown> | void;

export interface Topics {
  /** Messages with the same id are handled one at a time, in order. */
  on<Payload extends TopicPayload>(
    topic: Topic<Payload>,
    handler: Handler<Payload>,
  ): void;
  /** Like `on`, but the handler gets all waiting payloads at once, to load them together. */
  onAll<Payload extends TopicPayload>(
    topic: Topic<Payload>,
    handler: Handler<Payload[]>,
  ): void;
  /** Runs when listening resumes, since messages were lost meanwhile. */
  onGap(handler: Handler<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

const RECONNECT_MS = 500;

export function createTopics(pool: pg.Pool, log: Logger): Topics {
  const handlers = new Map<string, Array<Handler<TopicPayload>>>();
  const gapHandlers: Array<Handler<void>> = [];
  const locks = new AsyncLock({maxPending: Infinity});
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  const handlersOf = (name: string): Array<Handler<TopicPayload>> =>
    handlers.get(name) ?? [];
  const report = (err: unknown): void => log.error({err}, 'live update failed');

  async function dispatch(json: string): Promise<void> {
    const [name, payload] = JSON.parse(json) as [string, TopicPayload];
    await locks.acquire(`${name}:${payload.id}`, () =>
      Promise.all(handlersOf(name).map(async handler => handler(payload))),
    );
  }

  async function start(): Promise<void> {
    client = new pg.Client({
      ...pool.options,
      application_name: 'hitoase-listen',
    })
      .on('error', report)
      .on('notification', ({payload = ''}) => {
        dispatch(payload).catch(report);
      })
      .once('end', () => {
        if (!stopped) {
          retry = setTimeout(() => void resume().catch(report), RECONNECT_MS);
        }
      });
    await client.connect();
    closeWhenSilent(client);
    await client.query(LISTEN);
  }

  async function resume(): Promise<void> {
    await start();
    await Promise.all(gapHandlers.map(async handler => handler()));
  }

  const on: Topics['on'] = (topic, handler) =>
    handlers.set(topic.name, [
      ...handlersOf(topic.name),
      // The cast is safe, since only this topic's payloads are sent under its name.
      handler as Handler<TopicPayload>,
    ]);

  function onAll<Payload extends TopicPayload>(
    topic: Topic<Payload>,
    handler: Handler<Payload[]>,
  ): void {
    const waiting: Payload[] = [];
    on(topic, async payload => {
      if (waiting.push(payload) === 1) {
        // Wait a moment, so that the rest of this commit's messages join the batch.
        await setImmediate();
        await locks.acquire(topic.name, () => handler(waiting.splice(0)));
      }
    });
  }

  return {
    on,
    onAll,
    onGap: handler => gapHandlers.push(handler),
    start,
    async stop() {
      stopped = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
