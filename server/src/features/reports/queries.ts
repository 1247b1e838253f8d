import type {Report, ReportTarget} from '@hitoase/contract/reports';
import sql from 'sql-template-tag';
import type {Queryable, Transaction} from '../../platform/database/database';
import type {Sealed} from './evidence';

interface NewReport
  extends Sealed, ReportTarget, Pick<Report, 'reporterId' | 'reason'> {
  authorId: string | null;
  contentId?: string;
  imageIds: string[];
}

/** Gives nothing back if this user has an open report on the target. */
export const insertReport = (
  tx: Transaction,
  report: NewReport,
): Promise<Omit<Report, 'note'> | undefined> =>
  tx.first(sql`
    insert into reports (id, reporter_id, author_id, target_type, target_id,
      content_id, reason, sealed_note, sealed_evidence, image_ids, created_at)
    values (${report.id}, ${report.reporterId}, ${report.authorId},
      ${report.targetType}, ${report.targetId}, ${report.contentId},
      ${report.reason}, ${report.sealedNote}, ${report.sealedEvidence},
      ${report.imageIds}, ${tx.now})
    on conflict do nothing
    returning id, reporter_id, target_type, target_id, reason, status,
      created_at, resolved_at`);

export interface OpenReport extends ReportTarget, Pick<Report, 'reason'> {
  id: string;
  reporterId: string | null;
  authorId: string | null;
  contentId: string | null;
  createdAt: string;
}

/** Locks the open reports on this report's target that were made by `until`. */
export const lockOpenReports = (
  tx: Transaction,
  id: string,
  until: string,
): Promise<Array<OpenReport & Sealed>> =>
  tx.all(sql`
    select id, reporter_id, author_id, target_type, target_id, content_id, reason,
      sealed_note, sealed_evidence, created_at
    from reports
    where target_id = (select target_id from reports where id = ${id})
      and status = 'open' and created_at <= ${until}
    order by id for no key update`);

export const updateResolved = (
  tx: Transaction,
  ids: string[],
  status: Report['status'],
  decisionId: string,
): Promise<number> =>
  tx.run(sql`
    update reports
    set status = ${status}, decision_id = ${decisionId}, resolved_at = ${tx.now}
    where id = any(${ids})`);

export const eraseResolvedBefore = (
  db: Queryable,
  moment: Date,
): Promise<number> =>
  db.run(sql`
    update reports set sealed_note = null, sealed_evidence = null, image_ids = null
    where sealed_evidence is not null and resolved_at <= ${moment}`);
