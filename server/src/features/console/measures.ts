import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import {lockOpenReports, type OpenReport} from '../reports/queries';
import {resolveReports} from '../reports/service';
import {isProfile} from '../reports/targets';
import {endMeasure, type Measure} from './audit.queries';
import {recordWithNote} from './auditNotes';
import type {Moderator} from './queries';

/** Each carries out all that follows, and is false if nothing changed. */
export type Enforcer = Record<
  'impose' | 'undo',
  (tx: Transaction, measure: Measure) => Promise<boolean>
>;

export const rulings = ['hide', 'suspend', 'dismiss'] as const;
export type Ruling = (typeof rulings)[number];

interface Order {
  moderator: Moderator;
  id: string;
  note?: string | null;
}

type Reported = Pick<OpenReport, 'targetType' | 'authorId' | 'contentId'>;

export function assertImpartial(
  {recusedId}: Moderator,
  userId: string | null,
): void {
  if (userId && userId === recusedId) {
    throw new Refusal('own-case');
  }
}

/** Without any, the ruling is not open to this moderator. */
export function measuresFor(
  ruling: 'hide' | 'suspend',
  reports: Reported[],
  moderatorId: string,
): Measure[] {
  const measures = new Map<string, Measure>();
  for (const {targetType, authorId, contentId} of reports) {
    if (ruling === 'hide' && contentId) {
      const type = isProfile(targetType) ? 'image' : targetType;
      measures.set(contentId, {type, id: contentId});
    } else if (ruling === 'suspend' && authorId && authorId !== moderatorId) {
      measures.set(authorId, {type: 'user', id: authorId});
    }
  }
  return [...measures.values()];
}

/** Resolves a report, and the others on its target that were made by `until`. */
export const decideReport = (
  {db, vault}: Context,
  enforcer: Enforcer,
  {id, ruling, until, moderator, note}: Order & {ruling: Ruling; until: string},
): Promise<Ruling | 'decided'> =>
  db.transaction(async tx => {
    const reports = await lockOpenReports(tx, id, until);
    const report = reports.find(open => open.id === id);
    if (!report) {
      return 'decided';
    }
    assertImpartial(moderator, report.authorId);
    const entry = {moderatorId: moderator.id, note, userId: report.authorId};
    let entryId: string | undefined;
    if (ruling === 'dismiss') {
      entryId = await recordWithNote(tx, vault, {
        ...entry,
        action: 'report.dismiss',
        targetId: report.targetId,
      });
    } else {
      for (const measure of measuresFor(ruling, reports, moderator.id)) {
        entryId = await recordWithNote(tx, vault, {
          ...entry,
          action:
            measure.type === 'user' ? 'user.suspend' : `${measure.type}.hide`,
          targetId: measure.id,
          inForce: await enforcer.impose(tx, measure),
        });
      }
    }
    if (!entryId) {
      throw new Refusal('form-expired');
    }
    const status = ruling === 'dismiss' ? 'dismissed' : 'actioned';
    await resolveReports(tx, reports, status, entryId);
    return ruling;
  });

/** Undoes the hiding or suspension that an audit entry records. */
export const undoMeasure = (
  {db, vault}: Context,
  enforcer: Enforcer,
  {id, moderator, note}: Order,
): Promise<'undone' | 'not-in-force'> =>
  db.transaction(async tx => {
    const measure = await endMeasure(tx, id);
    assertImpartial(moderator, measure?.userId ?? null);
    if (!measure || !(await enforcer.undo(tx, measure))) {
      return 'not-in-force';
    }
    await recordWithNote(tx, vault, {
      moderatorId: moderator.id,
      note,
      action: measure.type === 'user' ? 'user.lift' : `${measure.type}.restore`,
      targetId: measure.id,
      userId: measure.userId,
    });
    return 'undone';
  });
