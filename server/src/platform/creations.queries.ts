import sql from 'sql-template-tag';
import type {Transaction} from './database/database';

interface Creation {
  userId: string;
  kind: string;
  clientId: string;
  recordId: string;
  formDigest: Buffer;
}

/** Gives the first creation with this `clientId`, which may be this one. */
export const upsertCreation = (
  tx: Transaction,
  {userId, kind, clientId, recordId, formDigest}: Creation,
): Promise<{recordId: string; changed: boolean}> =>
  tx.one(sql`
    insert into creations (user_id, kind, client_id, record_id, form_digest)
    values (${userId}, ${kind}, ${clientId}, ${recordId}, ${formDigest})
    on conflict (user_id, kind, client_id) do update
    set form_digest = case when creations.form_digest = excluded.form_digest
      then excluded.form_digest end
    returning record_id, form_digest is null as changed`);
