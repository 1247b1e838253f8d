import type {Language} from '@hitoase/contract/languages';
import type {PushKind} from '@hitoase/contract/notifications';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';

export interface DueMail {
  userId: string;
  notificationIds: string[];
}

interface Recipient {
  nickname: string;
  language: Language;
  sealedEmail: Buffer;
  mutedKinds: PushKind[];
}

/**
 * Claims all waiting notifications of a batch of users who have one from before
 * `createdBy`.
 */
export const claimDueMails = (
  tx: Transaction,
  createdBy: Date,
): Promise<DueMail[]> =>
  tx.all(sql`
    with claimed as (
      update notifications set awaits_mail = false
      where awaits_mail and user_id = any(array(
        select distinct user_id from notifications
        where awaits_mail and created_at <= ${createdBy} limit 100))
      returning user_id, id)
    select user_id, json_agg(id) as notification_ids from claimed group by user_id`);

/**
 * Read notifications need no mail. Left waiting, one would make the user's newer
 * ones go out early.
 */
export const releaseRead = (db: Queryable): Promise<number> =>
  db.run(sql`
    update notifications set awaits_mail = false where awaits_mail and read`);

export const findRecipient = (
  db: Queryable,
  userId: string,
): Promise<Recipient | undefined> =>
  db.first(sql`
    select nickname, language, sealed_email, muted_kinds from users
    where id = ${userId} and status = 'active' and wants_mail
      and email_confirmed_at is not null`);
