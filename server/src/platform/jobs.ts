import {Logger, runMigrations, type TaskList} from 'graphile-worker';
import type pg from 'pg';
import type {Context} from './context';
import type {Queryable} from './database/database';
import {addJob, perform, unlockAbandonedJobs, type Effect} from './queries';
import {deletePastUses} from './quotas.queries';
import {runLane} from './runLane';

/**
 * Work that follows a commit and is retried until it succeeds. It may run
 * twice, must end within a minute, and its payload holds nothing
 * personal unless it is sealed.
 */
export interface Job<Payload> {
  name: string;
  /** Among a lane's waiting jobs, the lowest `priority` runs first. */
  enqueue(tx: Queryable, payload: Payload, priority?: number): Promise<unknown>;
  /** `enqueue` as SQL, for a write that is a single statement. */
  enqueuing(payload: Payload): Effect;
}

export function defineJob<Payload>(name: string): Job<Payload> {
  const enqueuing = (payload: Payload, priority = 0): Effect =>
    addJob(name, JSON.stringify(payload), priority);
  return {
    name,
    enqueuing,
    enqueue: (tx, payload, priority) =>
      perform(tx, enqueuing(payload, priority)),
  };
}

/** Jobs in one lane never wait for those in another. */
export interface Lane {
  concurrency: number;
}

export interface Jobs {
  work<Payload>(
    job: Job<Payload>,
    handler: (payload: Payload, attempt: number) => Promise<unknown>,
    lane?: Lane,
  ): void;
  /** Every process runs each sweep, so a sweep claims the rows it acts on. */
  everyMinute(sweep: () => Promise<unknown>): void;
  sweep(): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

const MAIN_LANE: Lane = {concurrency: 4};
// A job that calls an outside service goes in that service's lane.
export const MAIL_LANE: Lane = {concurrency: 4};
export const PUSH_LANE: Lane = {concurrency: 4};

export function createJobs(pgPool: pg.Pool, {db, clock, log}: Context): Jobs {
  const lanes = new Map<Lane, TaskList>();
  const sweeps: Array<() => Promise<unknown>> = [
    () => unlockAbandonedJobs(db),
    () => deletePastUses(db, clock.now()),
  ];
  const stopping = new AbortController();
  const logger = new Logger(
    () => (level: string, message) =>
      level === 'error' ? log.error(message) : log.debug(message),
  );
  let running: Array<Promise<void>> = [];
  let timer: NodeJS.Timeout | undefined;
  let sweeping = Promise.resolve();

  async function runSweeps(): Promise<void> {
    for (const runSweep of sweeps) {
      await runSweep().catch((err: unknown) =>
        log.error({err}, 'sweep failed'),
      );
    }
  }
  const sweep = (): Promise<void> => (sweeping = sweeping.then(runSweeps));

  return {
    work(job, handler, lane = MAIN_LANE) {
      lanes.set(lane, {
        ...lanes.get(lane),
        [job.name]: async (payload, helpers) => {
          // The cast is safe, since only `job` enqueues under this name.
          await handler(
            payload as Parameters<typeof handler>[0],
            helpers.job.attempts,
          );
        },
      });
    },
    everyMinute: runSweep => sweeps.push(runSweep),
    sweep,
    async start() {
      await runMigrations({pgPool, logger});
      running = [...lanes].map(([{concurrency}, taskList]) =>
        runLane({pgPool, logger, concurrency, taskList}, stopping.signal),
      );
      timer = setInterval(() => void sweep(), 60_000);
      void sweep();
    },
    async stop() {
      clearInterval(timer);
      stopping.abort();
      await Promise.all([sweeping, ...running]);
    },
  };
}
