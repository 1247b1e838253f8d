import type {TimeCursor} from '@hitoase/contract/fields';
import sql, {empty} from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {PAGE_LIMIT} from '../../platform/database/pages';
import type {Decision} from '../images/verdicts';

/** Its words are `console.actions.<action>`. */
type Action = `image.${Decision}` | 'role.grant' | 'role.revoke';

interface NewEntry {
  /** Null for the operator's commands. */
  moderatorId: string | null;
  action: Action;
  targetId: string;
  /** Whose content or account it was. */
  userId: string;
}

interface Entry extends Pick<NewEntry, 'action' | 'targetId'> {
  id: string;
  moderator: string | null;
  user: string | null;
  createdAt: string;
}

export const insertAuditEntry = (
  tx: Transaction,
  {moderatorId, action, targetId, userId}: NewEntry,
): Promise<number> =>
  tx.run(sql`
    insert into audit_log (moderator_id, action, target_id, user_id, created_at)
    values (${moderatorId}, ${action}, ${targetId}, ${userId}, ${tx.now})`);

export const selectAuditEntries = (
  db: Queryable,
  cursor: TimeCursor,
): Promise<Entry[]> =>
  db.all(sql`
    select id, action, target_id, created_at,
      (select nickname from users where id = moderator_id) as moderator,
      (select nickname from users where id = user_id) as user
    from audit_log
    ${cursor ? sql`where (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    order by created_at desc, id desc
    ${PAGE_LIMIT}`);
