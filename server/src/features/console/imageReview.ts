import {byId} from '@hitoase/contract/fields';
import {Router} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {Refusal} from '../../platform/refusal';
import {copyAddress, readCopy} from '../images/files';
import {decisions, settleAsModerator, type Decision} from '../images/verdicts';
import {insertAuditEntry} from './audit.queries';
import type {Desk} from './desk';
import {listQuery} from './forms';
import * as queries from './images.queries';
import {assertImpartial} from './measures';
import type {Moderator} from './queries';
import {moderatorOf} from './sessions';

const decisionForm = byId.extend({decision: z.enum(decisions)});

/** False if another decision came first. */
export const decideImage = (
  context: Context,
  moderator: Moderator,
  id: string,
  decision: Decision,
): Promise<boolean> =>
  context.db.transaction(async tx => {
    const settled = await settleAsModerator(context, tx, id, decision);
    if (settled) {
      const {userId} = await queries.selectUploader(tx, id);
      assertImpartial(moderator, userId);
      await insertAuditEntry(tx, {
        moderatorId: moderator.id,
        action: `image.${decision}`,
        targetId: id,
        userId,
      });
    }
    return settled;
  });

export function imageReview(context: Context, desk: Desk): Router {
  const {db} = context;

  const flagged = desk.page('flagged', async ({query}) => {
    const {cursor, outcome} = listQuery.parse(query);
    const rows = await queries.selectFlagged(db, cursor);
    return {outcome, ...pageByTime(rows, ({createdAt}) => createdAt)};
  });
  const approved = desk.page('approved', async ({query}) => {
    const {cursor, nickname, outcome} = listQuery.parse(query);
    const rows = await queries.selectApproved(db, nickname, cursor);
    return {nickname, outcome, ...pageByTime(rows, ({createdAt}) => createdAt)};
  });
  const decide = desk.form(async (request, moderator) => {
    const {id, decision} = decisionForm.parse(request.body);
    const settled = await decideImage(context, moderator, id, decision);
    const list = decision === 'take-down' ? 'approved' : 'flagged';
    return `/console/${list}?outcome=${settled ? decision : 'late'}`;
  });

  return Router()
    .get('/flagged', flagged)
    .get('/approved', approved)
    .post('/images/decision', decide)
    .get('/images/:id/:size', async (request, response) => {
      if (!(await moderatorOf(context, request))) {
        throw new Refusal('not-found');
      }
      const {id, size} = copyAddress.parse(request.params);
      await queries.selectReviewable(db, id);
      const bytes = await readCopy(context, id, size);
      response.type('jpeg').send(bytes);
    });
}
