import type {TimeCursor} from '@hitoase/contract/fields';
import type {ImageStatus} from '@hitoase/contract/images';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {
  PAGE_LIMIT,
  PAGE_SIZE,
  pastCursor,
  timePage,
} from '../../platform/database/pages';
import type {Scan} from '../../platform/imageScanner';
import {nicknameHolds, placeInNickname} from '../accounts/nicknames.queries';
import {FLAGGED, type Flag} from '../images/queries';
import {
  IN_OPEN_REPORT,
  REPORTED,
  shownToOthers,
  usesOf,
  type ImageUse,
} from '../images/uses.queries';

interface ImageUnderReview {
  id: string;
  status: ImageStatus;
  flag: Flag | null;
  hidden: boolean;
  scan: Scan | null;
  uploaderId: string;
  uploader: string;
  uses: ImageUse[];
  createdAt: string;
}

/** For `images image`. One in a chat stays private unless flagged or reported. */
const APPROVED_FOR_REVIEW = sql`image.status = 'approved' and (
  image.flag is not null
  or exists (select from (${usesOf(sql`image.id`)}) used where type <> 'conversation')
  or ${REPORTED})`;

/** For `images image`: a moderator may open it. */
export const REVIEWABLE = sql`case when image.uploader_id is null
  then image.status = 'approved' and ${IN_OPEN_REPORT}
  else image.status = 'pending' or ${APPROVED_FOR_REVIEW} end`;

const underReview = (images: Sql): Sql => sql`
  select image.id, image.status, image.flag, image.scan, image.hidden, image.created_at,
    image.uploader_id, uploader.nickname as uploader,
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

/**
 * How many of the newest images a search tries first. If a name can't fill a page
 * from these, it is rare enough to find quickly through its users.
 */
const LATEST_TRIED = sql`1000`;

export async function selectApproved(
  db: Queryable,
  nickname: string,
  cursor: TimeCursor,
): Promise<ImageUnderReview[]> {
  const approved = sql`
    select * from images where status = 'approved'
      ${pastCursor(cursor, sql`created_at`, sql`id`, 'desc')}`;
  const newestFirst = sql`order by created_at desc, id desc`;
  // The offset keeps the costly check of each image's uses until after the sort.
  const pageOf = (images: Sql): Promise<ImageUnderReview[]> =>
    db.all(sql`
      ${underReview(sql`(${images} ${newestFirst} offset 0)`)}
      where ${APPROVED_FOR_REVIEW}
      order by image.created_at desc, image.id desc
      ${PAGE_LIMIT}`);

  if (!nickname) {
    return pageOf(approved);
  }
  const latest = await pageOf(sql`
    select * from (${approved} ${newestFirst} limit ${LATEST_TRIED}) latest
    where (select ${placeInNickname(nickname)} > 0 from users where id = uploader_id)`);
  return latest.length > PAGE_SIZE
    ? latest
    : pageOf(sql`${approved} and uploader_id in (
        select id from users where ${nicknameHolds(nickname)})`);
}

export const countFlagged = (db: Queryable): Promise<{count: number}> =>
  db.one(sql`select count(*) from images image where ${FLAGGED}`);

export const selectReviewable = (db: Queryable, id: string): Promise<unknown> =>
  db.one(sql`select from images image where id = ${id} and ${REVIEWABLE}`);

export const selectDecided = (
  db: Queryable,
  id: string,
): Promise<{userId: string; shown: boolean}> =>
  db.one(sql`
    select uploader_id as user_id, exists (${shownToOthers(id)}) as shown
    from images where id = ${id}`);
