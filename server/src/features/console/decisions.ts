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
  rulingsFor,
  type Case,
  type Ruling,
} from './cases';
import type {Enforcer} from './enforcer';
import {takeSanctions, undoSanction, type Result} from './sanctions';
import type {Outcome} from './outcomes';
import type {Moderator} from './queries';
import {hasEntrySince, lockUser} from './users.queries';

interface Order {
  moderator: Moderator;
  id: string;
  note?: string | null;
}

interface ReportOrder extends Order {
  ruling: Array<Ruling | 'dismiss'>;
  rule?: CommunityRule;
  /** The guests' names to reset. */
  guest: string[];
  until: string;
}

interface UserOrder extends Order {
  ruling: Ruling[];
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
  rulings: Ruling[],
  inCase: Case,
  moderator: Moderator,
): void {
  assertImpartial(moderator, inCase.userId);
  const possible = rulingsFor(inCase, moderator.id);
  if (rulings.some(ruling => !possible.includes(ruling))) {
    throw new Refusal('form-expired');
  }
}

const outcomesOf = (results: Result[]): Outcome[] =>
  results.map(({outcome}) => outcome);

/** Adds the entries to the audit log, and gives the id of the first, which has the note. */
async function record(
  tx: Transaction,
  vault: Vault,
  {moderator, note}: Order,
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
  order: ReportOrder,
): Promise<Outcome[]> =>
  db.transaction(async tx => {
    const rows = await lockOpenReports(tx, order.id, order.until);
    const reports = rows.map(row => openReport(vault, row));
    const report = reports.find(({id}) => id === order.id);
    if (!report) {
      return ['decided'];
    }
    const {moderator, note, rule = likelyRules[report.reason]} = order;
    // The Dismiss button also submits any ticked boxes, which are then ignored.
    const dismissed = order.ruling.includes('dismiss');
    const rulings = dismissed
      ? []
      : order.ruling.filter(ruling => ruling !== 'dismiss');
    const guests = guestsIn(reports).filter(name => order.guest.includes(name));
    const inCase = caseOfReports(report, reports, guests);
    assertPossible(rulings, inCase, moderator);

    const results = await takeSanctions(tx, enforcer, inCase, rulings, rule);
    const decisionId =
      (await record(tx, vault, order, results)) ??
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
  order: UserOrder,
): Promise<Outcome[]> =>
  db.transaction(async tx => {
    const {id, nickname, ruling, rule} = order;
    const inCase = caseOfUser(id, nickname);
    assertPossible(ruling, inCase, order.moderator);
    await lockUser(tx, id);
    if (await hasEntrySince(tx, id, order.until)) {
      return ['record-late'];
    }
    const results = await takeSanctions(tx, enforcer, inCase, ruling, rule);
    await record(tx, vault, order, results);
    return outcomesOf(results);
  });

/** Undoes the hiding or suspension that an audit entry records. */
export const undoEntry = (
  {db, vault}: Context,
  enforcer: Enforcer,
  order: Order,
): Promise<Outcome> =>
  db.transaction(async tx => {
    const sanction = await endSanction(tx, order.id);
    if (!sanction) {
      return 'not-in-force';
    }
    assertImpartial(order.moderator, sanction.userId);
    const result = await undoSanction(tx, enforcer, sanction);
    await record(tx, vault, order, [result]);
    return result.outcome;
  });
