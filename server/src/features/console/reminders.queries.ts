import type {Language} from '@hitoase/contract/languages';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {FLAGGED} from '../images/queries';
import {dueSoonSince} from './deadlines';
import {ACTIVE_MODERATORS} from './queries';

export const claimDueReports = (tx: Transaction): Promise<number> =>
  tx.run(sql`
    update reports set reminded = true
    where status = 'open' and not reminded
      and created_at <= ${dueSoonSince(tx.now)}`);

export const claimDueImages = (tx: Transaction): Promise<number> =>
  tx.run(sql`
    update images image set reminded = true
    where ${FLAGGED} and not reminded and created_at <= ${dueSoonSince(tx.now)}`);

export const selectModeratorIds = (db: Queryable): Promise<string[]> =>
  db.column(sql`select u.id from ${ACTIVE_MODERATORS}`);

export const findAddressee = (
  db: Queryable,
  id: string,
): Promise<
  {nickname: string; language: Language; sealedEmail: Buffer} | undefined
> =>
  db.first(sql`
    select nickname, language, sealed_email from ${ACTIVE_MODERATORS}
    where u.id = ${id}`);
