import {randomUUID} from 'node:crypto';
import type {Context} from './context';
import {lockCreation, upsertCreation, type Attempt} from './creations.queries';
import type {Database, Transaction} from './database/database';
import type {Quota} from './quotas';

const HOSTING_QUOTA: Quota = {name: 'hosting', unconfirmed: 50, confirmed: 150};

interface Request {
  kind: 'event' | 'tournament' | 'team' | 'favourite' | 'announcement';
  userId: string;
  form: {clientId?: string; attempt?: number};
  create: (tx: Transaction, id: string) => Promise<unknown>;
  /** Makes the existing record match the whole form. It must write through `guarded`. */
  edit: (guarded: Context, id: string) => Promise<unknown>;
}

class Overtaken extends Error {}

/**
 * Each of an edit's transactions checks its attempt. One transaction around them
 * all would hold a connection while the edit waits its turn, and could drain the pool.
 */
const whileLatest = (db: Database, attempt: Attempt): Database => ({
  ...db,
  transaction: work =>
    db.transaction(async tx => {
      if ((await lockCreation(tx, attempt)).overtaken) {
        throw new Overtaken();
      }
      return work(tx);
    }),
});

/**
 * Makes one record for each `clientId`, and returns its id. A retry with the same
 * form changes nothing, and a retry with a changed form edits the record, unless a
 * later attempt has overtaken it.
 */
export async function createOrEdit(
  context: Context,
  {kind, userId, form: {clientId, attempt, ...fields}, create, edit}: Request,
): Promise<string> {
  const {db, vault, limiter} = context;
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
  const thisAttempt = {userId, kind, clientId, attempt};
  const {recordId, changed} = await db.transaction(async tx => {
    const first = await upsertCreation(tx, {
      ...thisAttempt,
      recordId: newId,
      formDigest: vault.digest('created-form', JSON.stringify(fields)),
    });
    if (first.recordId === newId) {
      await createNew(tx);
    }
    return first;
  });
  if (changed) {
    const guarded = {...context, db: whileLatest(db, thisAttempt)};
    await edit(guarded, recordId).catch((error: unknown) => {
      if (!(error instanceof Overtaken)) {
        throw error;
      }
    });
  }
  return recordId;
}
