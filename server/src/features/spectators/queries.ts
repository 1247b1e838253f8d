import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {ANNOUNCEMENTS, type AnnouncementRow} from '../announcements/queries';
import {withEvent} from '../tournaments/state.queries';
import {seesEvent} from '../visibility/queries';

/** A link that works, with its tournament's id, revision and latest announcement. */
export interface Link {
  id: string;
  token: string;
  revision: number;
  announcement: AnnouncementRow | null;
}

const openLinks = sql`
  select t.id, t.spectator_token as token, t.revision,
    (select to_json(announcement) from ${ANNOUNCEMENTS}
      order by "createdAt" desc limit 1) as announcement
  from ${withEvent}
  where t.spectator_token is not null and ${seesEvent(null)}`;

export const findLinkByToken = (
  db: Queryable,
  token: string,
): Promise<Link | undefined> =>
  db.first(sql`${openLinks} and t.spectator_token = ${token}`);

export const findLinkOf = (
  db: Queryable,
  id: string,
): Promise<Link | undefined> => db.first(sql`${openLinks} and t.id = ${id}`);

/** A link that is already on keeps its token. */
export const ensureToken = (
  tx: Transaction,
  id: string,
  token: string,
): Promise<{token: string}> =>
  tx.one(sql`
    update tournaments set spectator_token = coalesce(spectator_token, ${token})
    where id = ${id} returning spectator_token as token`);

export const clearToken = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`
    update tournaments set spectator_token = null
    where id = ${id} and spectator_token is not null`);
