import type {TimeCursor} from '@hitoase/contract/fields';
import type {ImageStatus} from '@hitoase/contract/images';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {PAGE_LIMIT, pastCursor, timePage} from '../../platform/database/pages';
import type {Scan} from '../../platform/imageScanner';
import {nicknameHolds} from '../accounts/nicknames.queries';
import type {Flag} from '../images/queries';
import {REPORTED, usesOf, type ImageUse} from '../images/uses.queries';

interface ImageUnderReview {
  id: string;
  status: ImageStatus;
  flag: Flag | null;
  hidden: boolean;
  scan: Scan | null;
  uploader: string;
  uses: ImageUse[];
  createdAt: string;
}

export const FLAGGED = sql`image.status = 'pending' and image.flag is not null`;

/** For `images image`. One in a chat stays private unless flagged or reported. */
export const APPROVED_FOR_REVIEW = sql`image.status = 'approved' and (
  image.flag is not null
  or exists (select from (${usesOf(sql`image.id`)}) used where type <> 'conversation')
  or ${REPORTED})`;

const underReview = (images: Sql): Sql => sql`
  select image.id, image.status, image.flag, image.scan, image.hidden, image.created_at,
    uploader.nickname as uploader,
    (select coalesce(json_agg(used), '[]')
      from (${usesOf(sql`image.id`)}) used) as uses
  from ${images} image join users uploader on uploader.id = image.uploader_id`;

export const selectFlagged = (
  db: Queryable,
  cursor: TimeCursor,
): Promise<ImageUnderReview[]> =>
  db.all(sql`
    ${underReview(sql`images`)} where ${FLAGGED}
    ${timePage(cursor, sql`image.created_at`, sql`image.id`, 'asc')}`);

export function selectApproved(
  db: Queryable,
  nickname: string,
  cursor: TimeCursor,
): Promise<ImageUnderReview[]> {
  // The offset keeps the costly check of each image's uses until after the sort.
  const latest = sql`(
    select * from images where status = 'approved'
      ${nickname ? sql`and uploader_id in (select id from users where ${nicknameHolds(nickname)})` : empty}
      ${pastCursor(cursor, sql`created_at`, sql`id`, 'desc')}
    order by created_at desc, id desc offset 0)`;
  return db.all(sql`
    ${underReview(latest)} where ${APPROVED_FOR_REVIEW}
    order by image.created_at desc, image.id desc
    ${PAGE_LIMIT}`);
}

export const countFlagged = (db: Queryable): Promise<{count: number}> =>
  db.one(sql`select count(*) from images image where ${FLAGGED}`);

export const selectReviewable = (db: Queryable, id: string): Promise<unknown> =>
  db.one(sql`
    select from images image
    where id = ${id} and uploader_id is not null
      and (status = 'pending' or ${APPROVED_FOR_REVIEW})`);

export const selectUploader = (
  db: Queryable,
  id: string,
): Promise<{userId: string}> =>
  db.one(sql`select uploader_id as user_id from images where id = ${id}`);
