import type {Report, ReportTarget} from '@hitoase/contract/reports';
import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';
import type {Sealed} from './evidence';

interface NewReport
  extends Sealed, ReportTarget, Pick<Report, 'reporterId' | 'reason'> {
  authorId: string | null;
  contentId: string | undefined;
}

/** Gives nothing back if this user has reported the target before. */
export const insertReport = (
  tx: Transaction,
  report: NewReport,
): Promise<Omit<Report, 'note'> | undefined> =>
  tx.first(sql`
    insert into reports (id, reporter_id, author_id, target_type, target_id,
      content_id, reason, sealed_note, sealed_evidence, created_at)
    values (${report.id}, ${report.reporterId}, ${report.authorId},
      ${report.targetType}, ${report.targetId}, ${report.contentId},
      ${report.reason}, ${report.sealedNote}, ${report.sealedEvidence}, ${tx.now})
    on conflict do nothing
    returning id, reporter_id, target_type, target_id, reason, status,
      created_at, resolved_at`);
