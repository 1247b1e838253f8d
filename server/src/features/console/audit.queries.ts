import type {TimeCursor} from '@hitoase/contract/fields';
import sql, {empty} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import {nicknameHolds} from '../accounts/nicknames.queries';
import type {Decision} from '../images/verdicts';
import type {Content, Profile} from './enforcer';

/** Something hidden, or a user suspended. */
export interface SanctionTarget {
  type: Content['type'] | 'user';
  id: string;
  userId: string | null;
}

/** Its words are `console.actions.<action>`. */
type Action =
  | `image.${Decision | 'block'}`
  | `${Content['type']}.${'hide' | 'restore'}`
  | `${Profile['type']}.reset-name`
  | `user.${'warn' | 'suspend' | 'lift'}`
  | `role.${'grant' | 'revoke'}`
  | `report.${'dismiss' | 'close'}`;

export interface NewAuditEntry {
  id?: string;
  /** Null for the operator's commands. */
  moderatorId: string | null;
  action: Action;
  targetId: string;
  /** Whose content or account it was. */
  userId: string | null;
  sealedNote?: Buffer;
  /** It records a sanction that can still be undone. */
  inForce?: boolean;
  /** The first entry of the same decision, if this entry is a later one. */
  firstEntryId?: string;
}

export interface AuditEntry extends Pick<
  NewAuditEntry,
  'action' | 'targetId' | 'userId' | 'inForce'
> {
  id: string;
  moderator: string | null;
  user: string | null;
  sealedNote: Buffer | null;
  /** The first entry of its decision, which may be itself. */
  decisionId: string;
  /** One of the reports that it resolved. */
  reportId: string | null;
  createdAt: string;
}

interface Search {
  decisionId?: string;
  /** Lists one user's record. Approved images are left out, as they would bury a warning. */
  userId?: string;
  nickname?: string;
  inForce?: boolean;
  cursor?: TimeCursor;
}

export const insertAuditEntry = (
  tx: Transaction,
  {
    id,
    moderatorId,
    action,
    targetId,
    userId,
    sealedNote,
    inForce = false,
    firstEntryId,
  }: NewAuditEntry,
): Promise<number> =>
  tx.run(sql`
    insert into audit_log (id, moderator_id, action, target_id, user_id,
      sealed_note, in_force, first_entry_id, created_at)
    values (coalesce(${id}, gen_random_uuid()), ${moderatorId}, ${action},
      ${targetId}, ${userId}, ${sealedNote}, ${inForce}, ${firstEntryId}, ${tx.now})`);

/** Ends the entry's sanction and returns it. A second call returns nothing. */
export const endSanction = (
  tx: Transaction,
  id: string,
): Promise<SanctionTarget | undefined> =>
  tx.first(sql`
    update audit_log set in_force = false where id = ${id} and in_force
    returning split_part(action, '.', 1) as type, target_id as id, user_id`);

export const selectAuditEntries = (
  db: Queryable,
  {decisionId, userId, nickname, inForce, cursor}: Search,
): Promise<AuditEntry[]> =>
  db.all(sql`
    select a.id, action, target_id, a.user_id, sealed_note, a.created_at,
      u.nickname as user, coalesce(first_entry_id, a.id) as decision_id,
      in_force and u.id is not null as in_force,
      (select nickname from users where id = moderator_id) as moderator,
      (select id from reports
        where decision_id = coalesce(first_entry_id, a.id) limit 1) as report_id
    from audit_log a left join users u on u.id = a.user_id
    where true
      ${decisionId ? sql`and ${decisionId} in (a.id, first_entry_id)` : empty}
      ${userId ? sql`and u.id = ${userId} and action <> 'image.approve'` : empty}
      ${nickname ? sql`and ${nicknameHolds(nickname)}` : empty}
      ${inForce ? sql`and in_force and u.id is not null` : empty}
    ${timePage(cursor, sql`a.created_at`, sql`a.id`, 'desc')}`);
