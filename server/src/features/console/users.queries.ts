import type {User} from '@hitoase/contract/accounts';
import type {TimeCursor} from '@hitoase/contract/fields';
import type {Report} from '@hitoase/contract/reports';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import {nicknameHolds} from '../accounts/nicknames.queries';
import type {AccountStatus} from '../sessions/queries';

type Listed = Pick<User, 'id' | 'nickname' | 'region' | 'createdAt'> &
  AccountStatus;

const listedColumns = sql`u.id, u.nickname, u.region, u.status, u.suspended_for, u.created_at`;

/** Without a nickname to look for, it lists the suspended. */
export const selectUsers = (
  db: Queryable,
  nickname: string,
  cursor: TimeCursor,
): Promise<Listed[]> =>
  db.all(sql`
    select ${listedColumns} from users u
    where ${nickname ? nicknameHolds(nickname) : sql`status = 'suspended'`}
    ${timePage(cursor, sql`created_at`, sql`id`, 'desc')}`);

/** With a count of the reports about them in each status. */
export const findAuthor = (
  db: Queryable,
  id: string | null,
): Promise<(Listed & Record<Report['status'], number>) | undefined> =>
  db.first(sql`
    select ${listedColumns},
      count(*) filter (where r.status = 'open') as open,
      count(*) filter (where r.status = 'actioned') as actioned,
      count(*) filter (where r.status = 'dismissed') as dismissed
    from users u left join reports r on r.author_id = u.id
    where u.id = ${id} group by u.id`);

export const lockUser = (tx: Transaction, id: string): Promise<unknown> =>
  tx.one(sql`select from users where id = ${id} for no key update`);

export const hasEntrySince = (
  tx: Transaction,
  userId: string,
  moment: string,
): Promise<boolean> =>
  tx.exists(
    sql`select from audit_log where user_id = ${userId} and created_at > ${moment}`,
  );

/** An unconfirmed address may be a stranger's, so it gets no mail. */
export const findRecipient = (
  db: Queryable,
  id: string,
): Promise<
  (Listed & Pick<User, 'language'> & {sealedEmail: Buffer}) | undefined
> =>
  db.first(
    sql`
    select ${listedColumns}, language, sealed_email from users u
    where id = ${id} and email_confirmed_at is not null`,
  );
