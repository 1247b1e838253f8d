import type {NotificationKind} from '@hitoase/contract/notifications';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';
import type {NewNotification} from './queries';

interface Group {
  id: string;
  read: boolean;
  fromUserId: string | null;
  memberIds: string[];
  dates: string[] | null;
  alertedAt: string;
}

export const lockGroup = (
  tx: Transaction,
  userId: string,
  kind: NotificationKind,
  groupKey: string,
): Promise<Group | undefined> =>
  tx.first(sql`
    select id, read, from_user_id, words -> 'dates' as dates,
      words -> 'memberIds' as member_ids, words ->> 'alertedAt' as alerted_at
    from notifications
    where user_id = ${userId} and kind = ${kind} and once_key = ${groupKey}
    for update`);

export const updateGroup = (
  tx: Transaction,
  id: string,
  {words, fromUserId}: NewNotification,
): Promise<number> =>
  tx.run(sql`
    update notifications
    set words = ${JSON.stringify(words)}, from_user_id = ${fromUserId},
      read = false, created_at = ${tx.now}
    where id = ${id}`);

/** The notification stays in the list, but the next one starts a new group. */
export const closeGroup = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`update notifications set once_key = null where id = ${id}`);

export const deleteGroup = (tx: Transaction, id: string): Promise<number> =>
  tx.run(sql`delete from notifications where id = ${id}`);

/** Gives the organiser's id for each notification that it marks. */
export const updateDecidedRead = (
  tx: Transaction,
  tournamentId: string,
  pendingTeamIds: string[],
): Promise<string[]> =>
  tx.column(sql`
    update notifications set read = true
    where user_id = (select host_id from events where tournament_id = ${tournamentId})
      and kind = 'team-entered' and once_key like ${`${tournamentId}:%`} and not read
      and not (words -> 'memberIds') ?| ${pendingTeamIds}
    returning user_id`);
