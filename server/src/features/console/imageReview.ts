import * as fields from '@hitoase/contract/fields';
import {Router} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {PAGE_SIZE, pageByTime} from '../../platform/database/pages';
import {Refusal} from '../../platform/refusal';
import {copyAddress, readCopy} from '../images/files';
import {decisions, decideAsModerator, type Decision} from '../images/verdicts';
import {insertAuditEntry} from './audit.queries';
import {assertImpartial} from './decisions';
import {withOutcomes, type ModeratorHandlers} from './handlers';
import {returnPathOf, listQuery, repeated} from './forms';
import * as queries from './images.queries';
import type {Outcome} from './outcomes';
import type {Moderator} from './queries';
import {moderatorOf} from './sessions';

const decisionForm = z.object({
  id: repeated(fields.id, {min: 1, max: PAGE_SIZE}),
  decision: z.enum(decisions),
});

export const decideImage = (
  context: Context,
  moderator: Moderator,
  id: string,
  decision: Decision,
): Promise<Outcome> =>
  context.db.transaction(async tx => {
    if (!(await decideAsModerator(context, tx, id, decision))) {
      return 'late';
    }
    const {userId, shown} = await queries.selectDecided(tx, id);
    assertImpartial(moderator, userId);
    await insertAuditEntry(tx, {
      moderatorId: moderator.id,
      action: `image.${decision}`,
      targetId: id,
      userId,
    });
    return decision === 'approve' && !shown ? 'approve-unseen' : decision;
  });

export function imageReview(
  context: Context,
  handlers: ModeratorHandlers,
): Router {
  const {db} = context;

  const flagged = handlers.page('flagged', async ({query}) => {
    const {cursor} = listQuery.parse(query);
    const rows = await queries.selectFlagged(db, cursor);
    return {cursor, ...pageByTime(rows, ({createdAt}) => createdAt)};
  });
  const approved = handlers.page('approved', async ({query}) => {
    const {cursor, nickname} = listQuery.parse(query);
    const rows = await queries.selectApproved(db, nickname, cursor);
    return {nickname, cursor, ...pageByTime(rows, ({createdAt}) => createdAt)};
  });
  const decide = handlers.form(async ({body}, moderator) => {
    const {id: ids, decision} = decisionForm.parse(body);
    const outcomes: Outcome[] = [];
    for (const id of ids) {
      outcomes.push(await decideImage(context, moderator, id, decision));
    }
    const list = decision === 'take-down' ? 'approved' : 'flagged';
    return withOutcomes(returnPathOf(body) ?? `/console/${list}`, outcomes);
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
