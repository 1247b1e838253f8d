import {randomUUID} from 'node:crypto';
import type {DatabaseError} from 'pg';
import type {Context} from './context';
import type {Transaction} from './database/database';

const UNIQUE_VIOLATION = '23505';

/**
 * Makes a record and gives its id. The same form with the same `clientId` leads
 * to the same id, so a retry after a lost answer makes no second one.
 */
export async function createOnce(
  {db, vault}: Context,
  userId: string,
  {clientId = randomUUID(), ...form}: {clientId?: string},
  create: (tx: Transaction, id: string) => Promise<unknown>,
): Promise<string> {
  const id = vault
    .digest('record-id', JSON.stringify([userId, clientId, form]))
    .toString('hex', 0, 16)
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  await db
    .transaction(tx => create(tx, id))
    .catch((error: DatabaseError) => {
      if (error.code !== UNIQUE_VIOLATION || !error.detail?.includes(id)) {
        throw error;
      }
    });
  return id;
}
