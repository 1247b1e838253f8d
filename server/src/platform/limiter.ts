import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import {spendQuota} from './quotas';
import {Refusal} from './refusal';

export interface Limit {
  name: string;
  uses: number;
  minutes: number;
  /** Counted across processes, in PostgreSQL, at the cost of a query. */
  shared?: true;
}

export interface Limiter {
  /** Counts one use, and refuses past the limit. */
  spend(limit: Limit, key: string): Promise<void>;
  /** Refuses if no use is left, and counts nothing. */
  check(limit: Limit, key: string): Promise<void>;
  forget(limit: Limit, key: string): Promise<void>;
  spendQuota: typeof spendQuota;
}

function refuse(cause: unknown): never {
  throw cause instanceof RateLimiterRes
    ? new Refusal('too-many-requests', {
        words: {minutes: Math.ceil(cause.msBeforeNext / 60_000)},
      })
    : new Refusal('unavailable', {cause});
}

export function createLimiter(pool: pg.Pool): Limiter {
  const counters = new Map<Limit, RateLimiterAbstract>();

  function createCounter(limit: Limit): RateLimiterAbstract {
    const options = {
      keyPrefix: limit.name,
      points: limit.uses,
      duration: limit.minutes * 60,
    };
    return limit.shared
      ? new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
        })
      : new RateLimiterMemory(options);
  }

  function counterOf(limit: Limit): RateLimiterAbstract {
    const counter = counters.get(limit) ?? createCounter(limit);
    counters.set(limit, counter);
    return counter;
  }

  return {
    async spend(limit, key) {
      await counterOf(limit).consume(key).catch(refuse);
    },
    async check(limit, key) {
      const used = await counterOf(limit).get(key).catch(refuse);
      if (used?.remainingPoints === 0) {
        refuse(used);
      }
    },
    spendQuota,
    async forget(limit, key) {
      await counterOf(limit).delete(key);
    },
  };
}
