import {byId, instant} from '@hitoase/contract/fields';
import {communityRules} from '@hitoase/contract/reports';
import {Router} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {Refusal} from '../../platform/refusal';
import {selectAuditEntries} from './audit.queries';
import {withNotes} from './auditNotes';
import {caseOfUser, sanctions, sanctionsFor} from './cases';
import {assertImpartial, decideUser} from './decisions';
import {withOutcomes, type ModeratorHandlers} from './handlers';
import type {Enforcer} from './enforcer';
import {listQuery, notedForm, repeated} from './forms';
import {findAuthor, selectUsers} from './users.queries';

const rulingForm = notedForm.extend({
  ruling: repeated(z.enum(sanctions), {min: 1}),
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
      sanctions: sanctionsFor(
        caseOfUser(id, author.nickname),
        moderator.id,
      ).filter(
        sanction => author.status === 'active' || sanction === 'reset-name',
      ),
    };
  });
  const decide = handlers.form(async ({body}, moderator) => {
    const decision = {...rulingForm.parse(body), moderator};
    return withOutcomes(
      `/console/users/${decision.id}`,
      await decideUser(context, enforcer, decision),
    );
  });

  return Router()
    .get('/users', list)
    .get('/users/:id', record)
    .post('/users/decision', decide);
}
