import sql from 'sql-template-tag';
import type {Transaction} from '../platform/database/database';

export interface Sample {
  keyId: number;
  sealed: Buffer;
  owner: string;
  /** Set for an e-mail address. */
  emailIndex: Buffer | null;
}

/** Processes that start together take turns, so only one of two keys gets in. */
export async function lockFingerprints(
  tx: Transaction,
): Promise<Map<number, Buffer | null>> {
  await tx.run(sql`lock table key_fingerprints in exclusive mode`);
  const rows = await tx.all<{id: number; fingerprint: Buffer | null}>(
    sql`select id, fingerprint from key_fingerprints order by id desc`,
  );
  return new Map(rows.map(({id, fingerprint}) => [id, fingerprint]));
}

export const insertFingerprint = (
  tx: Transaction,
  id: number,
  fingerprint: Buffer,
): Promise<number> =>
  tx.run(sql`
    insert into key_fingerprints (id, fingerprint) values (${id}, ${fingerprint})
    on conflict do nothing`);

/** The 25 oldest records under each encryption key, oldest first. */
export const selectSamples = (tx: Transaction): Promise<Sample[]> =>
  tx.all(sql`
    with record as not materialized (
      select get_byte(sealed, 0) as key_id, * from (
        select sealed_email as sealed, 'users.email:' as prefix, id, email_index, created_at
        from users
        union all
        select sealed_text, 'messages.text:', id, null, created_at from messages
        union all
        select sealed_file_name, 'images.file_name:', id, null, created_at from images
      ) stored where length(sealed) > 0)
    select used.key_id, sealed, prefix || id as owner, email_index
    from (select distinct key_id from record where key_id > 0) used, lateral (
      select * from record where key_id = used.key_id order by created_at limit 25
    ) oldest
    order by created_at`);
