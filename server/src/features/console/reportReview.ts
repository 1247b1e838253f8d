import {isDeepStrictEqual} from 'node:util';
import {byId, instant} from '@hitoase/contract/fields';
import {Router} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {Refusal} from '../../platform/refusal';
import {openReport} from '../reports/evidence';
import {selectAuditEntries} from './audit.queries';
import {withNotes} from './auditNotes';
import type {Desk} from './desk';
import {listQuery, notedForm} from './forms';
import {
  assertImpartial,
  decideReport,
  measuresFor,
  rulings,
  type Enforcer,
} from './measures';
import type {Moderator} from './queries';
import * as queries from './reports.queries';

const rulingForm = notedForm.extend({ruling: z.enum(rulings), until: instant});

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
  const imageIds = versions.flatMap(({evidence}) => evidence?.imageIds ?? []);
  const [author, storedImages, record, decisions] = await Promise.all([
    queries.findAuthor(db, authorId),
    queries.selectStoredImages(db, imageIds),
    authorId ? selectAuditEntries(db, {userId: authorId}) : [],
    decisionId ? selectAuditEntries(db, {id: decisionId}) : [],
  ]);
  return {
    first,
    reports,
    author,
    storedImages,
    versions,
    record: withNotes(
      vault,
      record.filter(entry => entry.id !== decisionId),
    ),
    decisions: withNotes(vault, decisions),
    // The reported never learn who it was, even as the only moderator.
    anonymous: authorId === moderator.id,
    rulings: rulings.filter(
      ruling =>
        ruling === 'dismiss' ||
        measuresFor(ruling, reports, moderator.id).length > 0,
    ),
  };
}

export function reportReview(
  context: Context,
  desk: Desk,
  enforcer: Enforcer,
): Router {
  const queue = desk.page('reports', async ({query}, moderator) => {
    const {cursor, outcome} = listQuery.parse(query);
    const rows = await queries.selectQueue(context.db, moderator, cursor);
    const items = rows.map(row => openReport(context.vault, row));
    return {outcome, ...pageByTime(items, ({createdAt}) => createdAt)};
  });
  const report = desk.page('report', async ({params, query}, moderator) => ({
    ...listQuery.parse(query),
    ...(await loadCase(context, moderator, byId.parse(params).id)),
  }));
  const decide = desk.form(async ({body}, moderator) => {
    const order = {...rulingForm.parse(body), moderator};
    const outcome = await decideReport(context, enforcer, order);
    const page = outcome === 'decided' ? `reports/${order.id}` : 'reports';
    return `/console/${page}?outcome=${outcome}`;
  });

  return Router()
    .get('/reports', queue)
    .get('/reports/:id', report)
    .post('/reports/decision', decide);
}
