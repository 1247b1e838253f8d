import type {
  Image,
  ImageCheck,
  ImageStatus,
  RejectedImage,
} from '@hitoase/contract/images';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Scan} from '../../platform/imageScanner';
import type {Viewer} from '../../platform/viewer';
import {opensImage} from '../visibility/images.queries';
import {imageFor, imageSignature} from '../visibility/queries';

/** Why a moderator has to decide. */
export type Flag = 'unsure' | 'near-copy' | 'scan-failed' | 'no-scanner';

interface NewImage {
  id: string;
  uploaderId: string;
  sealedFileName: Buffer;
  keptUntil: Date;
  createdAt: Date;
}

/** For `images image`: it waits for a moderator. */
export const FLAGGED = sql`image.status = 'pending' and image.flag is not null`;

const UNSCANNED = sql`status = 'pending' and flag is null`;

export const insertImage = (db: Queryable, image: NewImage): Promise<number> =>
  db.run(sql`
    insert into images (id, uploader_id, sealed_file_name, kept_until, created_at)
    values (${image.id}, ${image.uploaderId}, ${image.sealedFileName},
      ${image.keptUntil}, ${image.createdAt})`);

export const selectImage = (
  db: Queryable,
  viewer: Viewer,
  id: string,
): Promise<Image | RejectedImage> =>
  db.one(sql`
    select image.id, image.status, (${FLAGGED}) as in_review,
      shown->>'url' as url, shown->>'thumbnailUrl' as thumbnail_url
    from images image, (select ${imageFor(viewer, id)} as shown) signed
    where image.id = ${id} and (${opensImage(viewer.id)}
      or image.status = 'rejected' and image.uploader_id = ${viewer.id})`);

/** The image that a URL was signed for, if its viewer may still open it. */
export const selectSigned = (
  db: Queryable,
  viewer: Viewer,
  id: string,
  signature: string,
): Promise<ImageCheck> =>
  db.one(sql`
    select image.id, image.status from images image, users viewer
    where image.id = ${id} and ${imageSignature(viewer)} = ${signature}
      and viewer.id = ${viewer.id} and viewer.status = 'active'
      and ${opensImage(viewer.id)}`);

export const updateKeptUntil = (
  tx: Transaction,
  uploaderId: string,
  ids: string[],
  keptUntil: Date,
): Promise<ImageCheck[]> =>
  tx.all(sql`
    update images set kept_until = ${keptUntil}
    where id = any(${ids}) and uploader_id = ${uploaderId}
    returning id, status`);

export const countUnscanned = (
  db: Queryable,
  uploaderId: string,
): Promise<{count: number}> =>
  db.one(sql`
    select count(*) from images where uploader_id = ${uploaderId} and ${UNSCANNED}`);

export const findUnscanned = (
  db: Queryable,
  id: string,
): Promise<Pick<NewImage, 'uploaderId' | 'sealedFileName'> | undefined> =>
  db.first(sql`
    select uploader_id, sealed_file_name from images where id = ${id} and ${UNSCANNED}`);

/** 0 if a moderator, or another run of the scan, came first. */
export const updateScan = (
  tx: Transaction,
  id: string,
  {scan, flag}: {scan?: Scan; flag?: Flag},
): Promise<number> =>
  tx.run(sql`
    update images set scan = ${scan}, flag = ${flag}
    where id = ${id} and ${UNSCANNED}`);

export const updateStatus = (
  tx: Transaction,
  id: string,
  from: ImageStatus,
  to: ImageStatus,
): Promise<{uploaderId: string; createdAt: string} | undefined> =>
  tx.first(sql`
    update images set status = ${to}
    where id = ${id} and status = ${from} and uploader_id is not null
    returning uploader_id, created_at`);
