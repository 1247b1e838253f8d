import {Router} from 'express';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {selectAuditEntries} from './audit.queries';
import {withNotes} from './auditNotes';
import {undoEntry} from './decisions';
import {withOutcomes, type ModeratorHandlers} from './handlers';
import type {Enforcer} from './enforcer';
import {returnPathOf, listQuery, notedForm} from './forms';

export function auditLog(
  context: Context,
  handlers: ModeratorHandlers,
  enforcer: Enforcer,
): Router {
  const {db, vault} = context;

  const list = handlers.page('audit', async ({query}) => {
    const asked = listQuery.parse(query);
    const entries = withNotes(vault, await selectAuditEntries(db, asked));
    return {...asked, ...pageByTime(entries, ({createdAt}) => createdAt)};
  });
  const undo = handlers.form(async ({body}, moderator) => {
    const order = {...notedForm.parse(body), moderator};
    const outcome = await undoEntry(context, enforcer, order);
    return withOutcomes(returnPathOf(body) ?? '/console/audit', [outcome]);
  });

  return Router().get('/audit', list).post('/audit/undo', undo);
}
