import sql, {type Sql} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';

/** How many of 64 fingerprint bits may differ. Unrelated pictures differ in about half. */
const NEAR_BITS = 8;

const isNear = (fingerprint: string): Sql =>
  sql`bit_count(fingerprint # ${fingerprint}::bit(64)) <= ${NEAR_BITS}`;

/** If two copies of a picture were removed, restoring one leaves the picture rejected. */
export const insertFingerprints = (
  tx: Transaction,
  fingerprints: string[],
  imageId: string,
): Promise<number> =>
  tx.run(sql`
    insert into rejected_fingerprints (fingerprint, hidden_image_id)
    select distinct unnest(${fingerprints}::bit(64)[]),
      (select id from images where id = ${imageId} and status <> 'rejected')
    on conflict (fingerprint) do update set hidden_image_id = null`);

export const deleteFingerprints = (
  tx: Transaction,
  restoredImageIds: string[],
): Promise<number> =>
  tx.run(sql`
    delete from rejected_fingerprints where hidden_image_id = any(${restoredImageIds})`);

export const hasFingerprintNear = (
  db: Queryable,
  fingerprint: string,
): Promise<boolean> =>
  db.exists(
    sql`select from rejected_fingerprints where ${isNear(fingerprint)}`,
  );

export const insertApprovedFile = (
  tx: Transaction,
  digest: Buffer,
  fingerprint: string,
): Promise<number> =>
  tx.run(sql`
    insert into approved_files values (${digest}, ${fingerprint}) on conflict do nothing`);

export const deleteApprovedNear = (
  tx: Transaction,
  fingerprint: string,
): Promise<number> =>
  tx.run(sql`delete from approved_files where ${isNear(fingerprint)}`);

export const hasApprovedFile = (
  db: Queryable,
  digest: Buffer,
): Promise<boolean> =>
  db.exists(sql`select from approved_files where digest = ${digest}`);

export const claimUnfingerprinted = (tx: Transaction): Promise<string[]> =>
  tx.column(sql`
    delete from unfingerprinted_images
    where id in (select id from unfingerprinted_images limit 100) returning id`);
