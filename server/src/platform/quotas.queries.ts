import {japanDay} from '@hitoase/contract/japanTime';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from './database/database';

/**
 * The row stays locked until the commit, so parallel uses are counted in turn.
 * Names are stored as digests, since they may hold the id of a user who later leaves.
 */
export const upsertUse = (
  tx: Transaction,
  userId: string,
  quota: string,
  subject: string,
): Promise<{used: number; isConfirmed: boolean}> =>
  tx.one(sql`
    insert into quota_uses as uses (user_id, quota, day, subjects)
    values (${userId}, md5(${quota}), ${japanDay(tx.now)}, array[md5(${subject})])
    on conflict (user_id, quota, day) do update
    set subjects = array_remove(uses.subjects, excluded.subjects[1]) || excluded.subjects
    returning cardinality(subjects) as used,
      (select email_confirmed_at is not null from users where id = user_id) as is_confirmed`);

export const deletePastUses = (db: Queryable, now: Date): Promise<number> =>
  db.run(sql`delete from quota_uses where day < ${japanDay(now)}`);
