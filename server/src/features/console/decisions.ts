import type {CommunityRule} from '@hitoase/contract/reports';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import type {Vault} from '../../platform/vault';
import {openReport} from '../reports/evidence';
import {lockOpenReports} from '../reports/queries';
import {resolveReports} from '../reports/service';
import {endSanction} from './audit.queries';
import {recordWithNote} from './auditNotes';
import {
  caseOfReports,
  caseOfUser,
  guestsIn,
  likelyRules,
  sanctionsFor,
  type Case,
  type Sanction,
} from './cases';
import type {Enforcer} from './enforcer';
import {takeSanctions, undoSanction, type Result} from './sanctions';
import type {Outcome} from './outcomes';
import type {Moderator} from './queries';
import {hasEntrySince, lockUser} from './users.queries';

interface Decision {
  moderator: Moderator;
  id: string;
  note?: string | null;
}

interface ReportDecision extends Decision {
  /** The ticked sanctions, and `dismiss` if that button was pressed. */
  ruling: Array<Sanction | 'dismiss'>;
  rule?: CommunityRule;
  /** The guests' names to reset. */
  guest: string[];
  until: string;
}

interface UserDecision extends Decision {
  ruling: Sanction[];
  rule: CommunityRule;
  nickname: string;
  until: string;
}

export function assertImpartial(
  {recusedId}: Moderator,
  userId: string | null,
): void {
  if (userId && userId === recusedId) {
    throw new Refusal('own-case');
  }
}

function assertPossible(
  sanctions: Sanction[],
  inCase: Case,
  moderator: Moderator,
): void {
  assertImpartial(moderator, inCase.userId);
  const possible = sanctionsFor(inCase, moderator.id);
  if (sanctions.some(sanction => !possible.includes(sanction))) {
    throw new Refusal('form-expired');
  }
}

const outcomesOf = (results: Result[]): Outcome[] =>
  results.map(({outcome}) => outcome);

/** Adds the entries to the audit log, and gives the id of the first, which has the note. */
async function record(
  tx: Transaction,
  vault: Vault,
  {moderator, note}: Decision,
  results: Result[],
): Promise<string | undefined> {
  let firstEntryId: string | undefined;
  for (const entry of results.flatMap(result => result.entry ?? [])) {
    const id = await recordWithNote(tx, vault, {
      ...entry,
      ...(firstEntryId ? {firstEntryId} : {note}),
      moderatorId: moderator.id,
    });
    firstEntryId ??= id;
  }
  return firstEntryId;
}

/** Resolves a report, and the others on its target that were made by `until`. */
export const decideReport = (
  {db, vault}: Context,
  enforcer: Enforcer,
  decision: ReportDecision,
): Promise<Outcome[]> =>
  db.transaction(async tx => {
    const rows = await lockOpenReports(tx, decision.id, decision.until);
    const reports = rows.map(row => openReport(vault, row));
    const report = reports.find(({id}) => id === decision.id);
    if (!report) {
      return ['decided'];
    }
    const {moderator, note, rule = likelyRules[report.reason]} = decision;
    // The Dismiss button also submits any ticked boxes, which are then ignored.
    const dismissed = decision.ruling.includes('dismiss');
    const sanctions = dismissed
      ? []
      : decision.ruling.filter(ruling => ruling !== 'dismiss');
    const guests = guestsIn(reports).filter(name =>
      decision.guest.includes(name),
    );
    const inCase = caseOfReports(report, reports, guests);
    assertPossible(sanctions, inCase, moderator);

    const results = await takeSanctions(tx, enforcer, inCase, sanctions, rule);
    const decisionId =
      (await record(tx, vault, decision, results)) ??
      (await recordWithNote(tx, vault, {
        moderatorId: moderator.id,
        note,
        action: dismissed ? 'report.dismiss' : 'report.close',
        targetId: report.targetId,
        userId: report.authorId,
      }));
    await resolveReports(
      tx,
      reports,
      dismissed ? 'dismissed' : 'actioned',
      decisionId,
    );
    return [...outcomesOf(results), dismissed ? 'dismiss' : 'resolved'];
  });

/** Decides about a user, unless their record has new entries since `until`. */
export const decideUser = (
  {db, vault}: Context,
  enforcer: Enforcer,
  decision: UserDecision,
): Promise<Outcome[]> =>
  db.transaction(async tx => {
    const {id, nickname, ruling, rule} = decision;
    const inCase = caseOfUser(id, nickname);
    assertPossible(ruling, inCase, decision.moderator);
    await lockUser(tx, id);
    if (await hasEntrySince(tx, id, decision.until)) {
      return ['record-late'];
    }
    const results = await takeSanctions(tx, enforcer, inCase, ruling, rule);
    await record(tx, vault, decision, results);
    return outcomesOf(results);
  });

/** Undoes the hiding or suspension that an audit entry records. */
export const undoEntry = (
  {db, vault}: Context,
  enforcer: Enforcer,
  decision: Decision,
): Promise<Outcome> =>
  db.transaction(async tx => {
    const target = await endSanction(tx, decision.id);
    if (!target) {
      return 'not-in-force';
    }
    assertImpartial(decision.moderator, target.userId);
    const result = await undoSanction(tx, enforcer, target);
    await record(tx, vault, decision, [result]);
    return result.outcome;
  });
