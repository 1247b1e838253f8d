import {randomUUID} from 'node:crypto';
import type {Report, reportRoutes} from '@hitoase/contract/reports';
import type {Input} from '@hitoase/contract/route';
import {subDays} from 'date-fns/subDays';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import {notifyAll} from '../notifications/service';
import {sealReport} from './evidence';
import * as queries from './queries';
import {readTarget} from './targets';

const EVIDENCE_KEPT_DAYS = 30;

export const fileReport = (
  {db, vault}: Context,
  reporterId: string,
  {note = null, ...input}: Input<typeof reportRoutes.create>,
): Promise<Report> =>
  db.transaction(async tx => {
    const {evidence, ...target} = await readTarget(
      tx,
      vault,
      reporterId,
      input,
    );
    if (target.authorId === reporterId) {
      throw new Refusal('report-own');
    }
    const report = await queries.insertReport(tx, {
      ...input,
      ...target,
      ...sealReport(vault, randomUUID(), note, evidence),
      reporterId,
      imageIds: evidence.imageIds,
    });
    if (!report) {
      throw new Refusal('already-reported');
    }
    return {...report, note};
  });

/** Takes locked reports, and the audit entry that decided them. */
export async function resolveReports(
  tx: Transaction,
  reports: queries.OpenReport[],
  status: 'actioned' | 'dismissed',
  decisionId: string,
): Promise<void> {
  const ids = reports.map(({id}) => id);
  await queries.updateResolved(tx, ids, status, decisionId);
  await notifyAll(
    tx,
    reports.map(({reporterId, createdAt}) => ({
      kind: 'report-resolved',
      words: {context: status, createdAt},
      userIds: reporterId ? [reporterId] : [],
    })),
  );
}

export const eraseOldEvidence = ({db, clock}: Context): Promise<number> =>
  queries.eraseResolvedBefore(db, subDays(clock.now(), EVIDENCE_KEPT_DAYS));
