import type {TimeCursor} from '@hitoase/contract/fields';
import type {Language} from '@hitoase/contract/languages';
import type {
  GoneReason,
  PushKind,
  NotificationSubject,
  NotificationKind,
} from '@hitoase/contract/notifications';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import type {SealedAnnouncement} from './sealedAnnouncement';
import {seesUser} from '../visibility/queries';
import {GONE_REASON} from './gone.queries';

export interface NewNotification {
  /** Its words are `notificationWords.<kind>.title` and `.body`. */
  kind: NotificationKind;
  subject?: NotificationSubject;
  /** Values for the placeholders. Stored as plain text, except an announcement's. */
  words?: {
    [gap: string]: unknown;
    announcement?: SealedAnnouncement;
    /** How many later weeks of the series it also applies to. */
    laterWeeks?: number;
    /** The starts of the events that a group tells of. */
    dates?: string[];
  };
  /** The user who caused it. Anyone who can't see this user is not notified. */
  fromUserId?: string | null;
  /** Nobody gets two notifications of one kind with the same key. */
  onceKey?: string;
}

export interface AddressedNotification extends NewNotification {
  userIds: string[];
}

export interface NotificationRow extends Required<
  Pick<NewNotification, 'kind' | 'subject' | 'words'>
> {
  id: string;
  read: boolean;
  gone: GoneReason | null;
  createdAt: string;
}

interface BatchRow extends NotificationRow {
  userId: string;
  language: Language;
  pushed: boolean;
}

export interface DeviceRow {
  sessionId: string;
  sealedToken: Buffer;
  platform: string;
}

export type InviteOutcome = 'accepted' | 'declined' | 'withdrawn';

const columns = sql`n.id, n.kind, n.subject, n.words, n.read, n.created_at,
  ${GONE_REASON} as gone`;

const seesSender = seesUser(sql`n.user_id`, sql`n.from_user_id`);

export const insertBatch = (
  tx: Transaction,
  batchId: string,
  notifications: Array<AddressedNotification & {awaitsMail: boolean}>,
): Promise<number> =>
  tx.run(sql`
    insert into notifications
      (batch_id, user_id, kind, subject, words, once_key, from_user_id,
        awaits_mail, created_at)
    select ${batchId}, u.id, n.kind, coalesce(n.subject, '{}'),
      coalesce(n.words, '{}'), n."onceKey", n."fromUserId", n."awaitsMail",
      ${tx.now}
    from jsonb_to_recordset(${JSON.stringify(notifications)}) n (
        kind text, subject jsonb, words jsonb, "awaitsMail" boolean,
        "onceKey" text, "fromUserId" uuid, "userIds" uuid[])
      join users u on u.id = any(n."userIds")
    where ${seesUser(sql`u.id`, sql`n."fromUserId"`)}
    on conflict do nothing`);

export const selectBatch = (
  db: Queryable,
  batchId: string,
): Promise<BatchRow[]> =>
  db.all(sql`
    select ${columns}, n.user_id, n.pushed, u.language
    from notifications n join users u on u.id = n.user_id
    where n.batch_id = ${batchId} and ${seesSender}`);

/** A user whose device got the push needs no mail. */
export const updatePushed = (
  db: Queryable,
  ids: string[],
  reachedUserIds: string[],
): Promise<number> =>
  db.run(sql`
    update notifications
    set pushed = true, awaits_mail = awaits_mail and user_id <> all(${reachedUserIds})
    where id = any(${ids})`);

/** Oldest first. */
export const selectUnread = (
  db: Queryable,
  ids: string[],
): Promise<NotificationRow[]> =>
  db.all(sql`
    select ${columns} from notifications n
    where n.id = any(${ids}) and not n.read and ${seesSender}
    order by n.created_at, n.id`);

export const selectPage = (
  db: Queryable,
  userId: string,
  cursor: TimeCursor,
): Promise<NotificationRow[]> =>
  db.all(sql`
    select ${columns} from notifications n
    where n.user_id = ${userId} and ${seesSender}
    ${timePage(cursor, sql`n.created_at`, sql`n.id`, 'desc')}`);

export const selectNotification = (
  db: Queryable,
  userId: string,
  id: string,
): Promise<NotificationRow> =>
  db.one(sql`
    select ${columns} from notifications n
    where n.id = ${id} and n.user_id = ${userId} and ${seesSender}`);

export const countUnread = (
  db: Queryable,
  userId: string,
): Promise<{count: number}> =>
  db.one(sql`
    select count(*) from notifications n
    where n.user_id = ${userId} and not n.read and ${seesSender}`);

export const updateRead = (
  db: Queryable,
  userId: string,
  until: string,
): Promise<number> =>
  db.run(sql`
    update notifications set read = true
    where user_id = ${userId} and not read and created_at <= ${until}`);

export const updateOneRead = (
  db: Queryable,
  userId: string,
  id: string,
): Promise<number> =>
  db.run(sql`
    update notifications set read = true
    where id = ${id} and user_id = ${userId} and not read`);

/** Gives the users who had been notified of these invites. */
export const updateInviteOutcome = (
  tx: Transaction,
  teamIds: string[],
  userIds: string[],
  outcome: InviteOutcome,
): Promise<string[]> =>
  tx.column(sql`
    update notifications set read = true, outcome = ${outcome}
    where user_id = any(${userIds}) and kind = 'team-invited'
      and subject ->> 'teamId' = any(${teamIds})
    returning user_id`);

export const deleteOlderThan = (db: Queryable, moment: Date): Promise<number> =>
  db.run(sql`delete from notifications where created_at < ${moment}`);

export async function replaceDevice(
  tx: Transaction,
  tokenIndex: Buffer,
  {sessionId, sealedToken, platform}: DeviceRow,
): Promise<void> {
  await tx.one(sql`select from sessions where id = ${sessionId} for update`);
  await tx.run(sql`delete from devices where session_id = ${sessionId}`);
  await tx.run(sql`
    insert into devices (session_id, token_index, sealed_token, platform)
    values (${sessionId}, ${tokenIndex}, ${sealedToken}, ${platform})
    on conflict (token_index) do update
    set session_id = excluded.session_id, sealed_token = excluded.sealed_token,
      platform = excluded.platform`);
}

export const selectDevices = (
  db: Queryable,
  userIds: string[],
): Promise<Array<DeviceRow & {userId: string; mutedKinds: PushKind[]}>> =>
  db.all(sql`
    select d.session_id, d.sealed_token, d.platform, s.user_id, u.muted_kinds
    from devices d
      join sessions s on s.id = d.session_id
      join users u on u.id = s.user_id
    where s.user_id = any(${userIds}) and u.status = 'active'`);
