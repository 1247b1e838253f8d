import type {Language} from '@hitoase/contract/languages';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import {FLAGGED} from '../images/queries';
import {ACTIVE_MODERATORS} from './queries';

/** Locks the reminder stages that have sent no mail since `mailedBy`. */
export const lockStages = (
  tx: Transaction,
  mailedBy: Date,
): Promise<number[]> =>
  tx.column(sql`
    select stage from reminder_stages where mailed_at <= ${mailedBy}
    order by stage for update`);

export const updateMailed = (tx: Transaction, stage: number): Promise<number> =>
  tx.run(
    sql`update reminder_stages set mailed_at = ${tx.now} where stage = ${stage}`,
  );

export interface Waiting {
  queue: 'reports' | 'flagged';
  authorId: string | null;
}

/** Claims what has waited since `since` or longer, and has had no mail of this stage. */
export const claimWaiting = (
  tx: Transaction,
  stage: number,
  since: Date,
): Promise<Waiting[]> =>
  tx.all(sql`
    with reported as (
      update reports set mailed_stage = ${stage}
      where status = 'open' and mailed_stage < ${stage} and created_at <= ${since}
      returning 'reports' as queue, author_id),
    flagged as (
      update images image set mailed_stage = ${stage}
      where ${FLAGGED} and mailed_stage < ${stage} and created_at <= ${since}
      returning 'flagged', uploader_id)
    table reported union all table flagged`);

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
