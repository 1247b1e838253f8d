import type {Transaction} from './database/database';
import {upsertUse} from './quotas.queries';
import {Refusal} from './refusal';

/** How often an account may do something on one day in Japan, by the state of its address. */
export interface Quota {
  name: string;
  unconfirmed: number;
  confirmed: number;
}

/**
 * Counts a subject, such as a new event, and refuses past the quota. A write
 * that is rolled back costs nothing, and nor does the same subject again.
 */
export async function spendQuota(
  tx: Transaction,
  quota: Quota,
  userId: string,
  subject: string,
): Promise<void> {
  const {used, isConfirmed} = await upsertUse(tx, userId, quota.name, subject);
  const context = isConfirmed ? 'confirmed' : 'unconfirmed';
  if (used > quota[context]) {
    throw new Refusal('daily-quota', {context, words: {limit: quota[context]}});
  }
}
