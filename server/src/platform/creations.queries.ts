import sql from 'sql-template-tag';
import type {Transaction} from './database/database';

export interface Attempt {
  userId: string;
  kind: string;
  clientId: string;
  attempt?: number;
}

interface Creation extends Attempt {
  recordId: string;
  formDigest: Buffer;
}

/** Gives the first creation with this `clientId`, which may be this one. */
export const upsertCreation = (
  tx: Transaction,
  {userId, kind, clientId, attempt, recordId, formDigest}: Creation,
): Promise<{recordId: string; changed: boolean}> =>
  tx.one(sql`
    insert into creations (user_id, kind, client_id, attempt, record_id, form_digest)
    values (${userId}, ${kind}, ${clientId}, ${attempt}, ${recordId}, ${formDigest})
    on conflict (user_id, kind, client_id) do update
    set attempt = greatest(creations.attempt, excluded.attempt),
      form_digest = case
        when creations.form_digest = excluded.form_digest
          or creations.attempt > excluded.attempt
        then creations.form_digest end
    returning record_id,
      form_digest is null and (attempt > ${attempt}) is not true as changed`);

/** Holds back any later attempt until the transaction ends. */
export const lockCreation = (
  tx: Transaction,
  {userId, kind, clientId, attempt}: Attempt,
): Promise<{overtaken: boolean}> =>
  tx.one(sql`
    select (attempt > ${attempt}) is true as overtaken from creations
    where user_id = ${userId} and kind = ${kind} and client_id = ${clientId}
    for share`);
