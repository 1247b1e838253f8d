import sql from 'sql-template-tag';
import type {Transaction} from './database/database';

interface Creation {
  userId: string;
  kind: string;
  clientId: string;
  attempt?: number;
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
