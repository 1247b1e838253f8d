import {randomUUID} from 'node:crypto';
import type {Context} from './context';
import {upsertCreation} from './creations.queries';
import type {Transaction} from './database/database';
import type {Quota} from './quotas';

const HOSTING_QUOTA: Quota = {name: 'hosting', unconfirmed: 50, confirmed: 150};

interface Request {
  kind: 'event' | 'tournament' | 'team' | 'favourite' | 'announcement';
  userId: string;
  form: {clientId?: string; attempt?: number};
  create: (tx: Transaction, id: string) => Promise<unknown>;
  /** Makes the existing record match the whole form. */
  edit: (id: string) => Promise<unknown>;
}

/**
 * Makes one record for each `clientId`, and returns its id. A retry with the same
 * form changes nothing, and a retry with a changed form edits the record, unless a
 * later attempt has overtaken it.
 */
export async function createOrEdit(
  {db, vault, limiter}: Context,
  {kind, userId, form: {clientId, attempt, ...fields}, create, edit}: Request,
): Promise<string> {
  const newId = randomUUID();
  async function createNew(tx: Transaction): Promise<void> {
    if (kind === 'event' || kind === 'tournament') {
      await limiter.spendQuota(tx, HOSTING_QUOTA, userId, newId);
    }
    await create(tx, newId);
  }

  if (!clientId) {
    await db.transaction(createNew);
    return newId;
  }
  const {recordId, changed} = await db.transaction(async tx => {
    const first = await upsertCreation(tx, {
      userId,
      kind,
      clientId,
      attempt,
      recordId: newId,
      formDigest: vault.digest('created-form', JSON.stringify(fields)),
    });
    if (first.recordId === newId) {
      await createNew(tx);
    }
    return first;
  });
  if (changed) {
    await edit(recordId);
  }
  return recordId;
}
