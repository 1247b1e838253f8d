import {isDeepStrictEqual} from 'node:util';
import {byId, instant} from '@hitoase/contract/fields';
import {communityRules} from '@hitoase/contract/reports';
import {Router} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {Refusal} from '../../platform/refusal';
import {openReport} from '../reports/evidence';
import {selectAuditEntries} from './audit.queries';
import {withNotes} from './auditNotes';
import {
  caseOfReports,
  guestsIn,
  likelyRules,
  sanctions,
  sanctionsFor,
} from './cases';
import {assertImpartial, decideReport} from './decisions';
import {withOutcomes, type ModeratorHandlers} from './handlers';
import type {Enforcer} from './enforcer';
import {listQuery, notedForm, repeated} from './forms';
import type {Moderator} from './queries';
import * as queries from './reports.queries';
import {findAuthor} from './users.queries';

/** On a phone, more of the author's record would bury the form below it. */
const RECORD_SHOWN = 3;

const rulingForm = notedForm.extend({
  ruling: repeated(z.enum([...sanctions, 'dismiss']), {min: 1}),
  rule: z.enum(communityRules).optional(),
  guest: repeated(z.string()),
  until: instant,
});

async function loadCase(
  {db, vault}: Context,
  moderator: Moderator,
  id: string,
): Promise<object> {
  const rows = await queries.selectCase(db, id);
  const reports = rows.map(row => openReport(vault, row));
  const [first] = reports;
  if (!first) {
    throw new Refusal('not-found');
  }
  const {authorId, decisionId} = first;
  assertImpartial(moderator, authorId);
  // The target may have been edited between one report and the next.
  const versions = reports.filter(
    ({evidence}, index) =>
      !isDeepStrictEqual(evidence, reports[index - 1]?.evidence),
  );
  const guests = guestsIn(reports);
  const imageIds = versions.flatMap(({evidence}) => evidence?.imageIds ?? []);
  const [author, storedImages, record, decisions] = await Promise.all([
    findAuthor(db, authorId),
    queries.selectStoredImages(db, imageIds),
    authorId ? selectAuditEntries(db, {userId: authorId}) : [],
    decisionId ? selectAuditEntries(db, {decisionId}) : [],
  ]);
  return {
    first,
    reports,
    author,
    storedImages,
    versions,
    guests,
    record: withNotes(
      vault,
      record
        .filter(entry => entry.decisionId !== decisionId)
        .slice(0, RECORD_SHOWN),
    ),
    decisions: withNotes(vault, decisions),
    // A reported moderator never sees who reported them, even as the only moderator.
    anonymous: authorId === moderator.id,
    sanctions: sanctionsFor(
      caseOfReports(first, reports, guests),
      moderator.id,
    ),
    communityRules,
    likelyRule: likelyRules[first.reason],
  };
}

export function reportReview(
  context: Context,
  handlers: ModeratorHandlers,
  enforcer: Enforcer,
): Router {
  const queue = handlers.page('reports', async ({query}, moderator) => {
    const {cursor} = listQuery.parse(query);
    const rows = await queries.selectQueue(context.db, moderator, cursor);
    const items = rows.map(row => openReport(context.vault, row));
    return pageByTime(items, ({createdAt}) => createdAt);
  });
  const report = handlers.page('report', ({params}, moderator) =>
    loadCase(context, moderator, byId.parse(params).id),
  );
  const decide = handlers.form(async ({body}, moderator) => {
    const decision = {...rulingForm.parse(body), moderator};
    const outcomes = await decideReport(context, enforcer, decision);
    const page = outcomes.includes('decided')
      ? `reports/${decision.id}`
      : 'reports';
    return withOutcomes(`/console/${page}`, outcomes);
  });

  return Router()
    .get('/reports', queue)
    .get('/reports/:id', report)
    .post('/reports/decision', decide);
}
