import type {TimeCursor} from '@hitoase/contract/fields';
import type {Report, ReportReason} from '@hitoase/contract/reports';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {timePage} from '../../platform/database/pages';
import {usesOf} from '../images/uses.queries';
import type {Sealed} from '../reports/evidence';
import type {OpenReport} from '../reports/queries';
import {dueSoonSince, overdueSince} from './deadlines';
import {REVIEWABLE} from './images.queries';
import type {Moderator} from './queries';

/** One row of the queue: the oldest open report on a target, with totals for all. */
interface QueueRow extends Sealed {
  createdAt: string;
  count: number;
  reasons: ReportReason[];
  author: string | null;
}

interface CaseReportRow extends Sealed, OpenReport, Pick<Report, 'status'> {
  reporter: string | null;
  decisionId: string | null;
  /** The number of reports in the case, including those past the query's limit. */
  total: number;
  lastAt: string;
}

// Leaves out reports about the moderator, since even their text could reveal the
// reporter.
const openTo = ({recusedId}: Moderator): Sql =>
  sql`status = 'open' and (author_id = ${recusedId}) is not true`;

export const countReports = (
  db: Queryable,
  moderator: Moderator,
  now: Date,
): Promise<Record<'open' | 'due-soon' | 'overdue', number>> =>
  db.one(sql`
    select count(*) as open,
      count(*) filter (where created_at <= ${dueSoonSince(now)}
        and created_at > ${overdueSince(now)}) as "due-soon",
      count(*) filter (where created_at <= ${overdueSince(now)}) as overdue
    from reports where ${openTo(moderator)}`);

export const selectQueue = (
  db: Queryable,
  moderator: Moderator,
  cursor: TimeCursor,
): Promise<QueueRow[]> =>
  db.all(sql`
    select queued.*, r.sealed_note, r.sealed_evidence,
      (select nickname from users where id = r.author_id) as author
    from (
      select * from (
        select (array_agg(id order by created_at, id))[1] as id, count(*),
          min(created_at) as created_at, array_agg(distinct reason) as reasons
        from reports where ${openTo(moderator)} group by target_id
      ) target
      where true ${timePage(cursor, sql`created_at`, sql`id`, 'asc')}
    ) queued join reports r using (id)
    order by queued.created_at, id`);

/** A report's case: all that are open on its target, or were resolved with it. */
export const selectCase = (
  db: Queryable,
  id: string,
): Promise<CaseReportRow[]> =>
  db.all(sql`
    select r.*, count(*) over () as total, max(created_at) over () as last_at,
      (select nickname from users where id = r.reporter_id) as reporter
    from reports r
    where decision_id = (select decision_id from reports where id = ${id})
      or status = 'open' and target_id = (
        select target_id from reports where id = ${id} and status = 'open')
    order by created_at, id limit 100`);

export const selectStoredImages = (
  db: Queryable,
  ids: string[],
): Promise<Array<{id: string; replaced: boolean}>> =>
  db.all(sql`
    select id, not exists (${usesOf(sql`image.id`)}) as replaced
    from images image where id = any(${ids}) and ${REVIEWABLE}`);
