import {byId, instant} from '@hitoase/contract/fields';
import {communityRules} from '@hitoase/contract/reports';
import {Router} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {Refusal} from '../../platform/refusal';
import {selectAuditEntries} from './audit.queries';
import {withNotes} from './auditNotes';
import {caseOfUser, rulings, rulingsFor} from './cases';
import {assertImpartial, decideUser} from './decisions';
import {withOutcomes, type ModeratorHandlers} from './handlers';
import type {Enforcer} from './enforcer';
import {listQuery, notedForm, repeated} from './forms';
import {findAuthor, selectUsers} from './users.queries';

const rulingForm = notedForm.extend({
  ruling: repeated(z.enum(rulings), {min: 1}),
  rule: z.enum(communityRules),
  nickname: z.string().default(''),
  until: instant,
});

export function userRecords(
  context: Context,
  handlers: ModeratorHandlers,
  enforcer: Enforcer,
): Router {
  const {db, vault, clock} = context;

  const list = handlers.page('users', async ({query}) => {
    const {nickname, cursor} = listQuery.parse(query);
    const rows = await selectUsers(db, nickname, cursor);
    return {nickname, ...pageByTime(rows, ({createdAt}) => createdAt)};
  });
  const record = handlers.page('user', async ({params}, moderator) => {
    const {id} = byId.parse(params);
    assertImpartial(moderator, id);
    const until = clock.now().toISOString();
    const author = await findAuthor(db, id);
    if (!author) {
      throw new Refusal('not-found');
    }
    return {
      author,
      until,
      communityRules,
      record: withNotes(vault, await selectAuditEntries(db, {userId: id})),
      rulings: rulingsFor(caseOfUser(id, author.nickname), moderator.id).filter(
        ruling => author.status === 'active' || ruling === 'reset-name',
      ),
    };
  });
  const decide = handlers.form(async ({body}, moderator) => {
    const order = {...rulingForm.parse(body), moderator};
    return withOutcomes(
      `/console/users/${order.id}`,
      await decideUser(context, enforcer, order),
    );
  });

  return Router()
    .get('/users', list)
    .get('/users/:id', record)
    .post('/users/decision', decide);
}
