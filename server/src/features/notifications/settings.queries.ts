import type {
  NotificationSettings,
  notificationRoutes,
} from '@hitoase/contract/notifications';
import type {Input} from '@hitoase/contract/route';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';

export const selectSettings = (
  db: Queryable,
  userId: string,
): Promise<NotificationSettings> =>
  db.one(sql`
    select u.muted_kinds, u.wants_mail, array(
      select c.team_id
      from conversation_members member
        join conversations c on c.id = member.conversation_id
      where member.user_id = u.id and member.muted and c.team_id is not null
    ) as muted_team_ids
    from users u where u.id = ${userId}`);

export const updateMutedKind = (
  db: Queryable,
  userId: string,
  {kind, muted}: Input<typeof notificationRoutes.muteKind>,
): Promise<number> =>
  db.run(sql`
    update users
    set muted_kinds = array_remove(muted_kinds, ${kind}) || ${muted ? [kind] : []}
    where id = ${userId}`);

export const updateWantsMail = (
  db: Queryable,
  userId: string,
  wantsMail: boolean,
): Promise<number> =>
  db.run(sql`update users set wants_mail = ${wantsMail} where id = ${userId}`);
