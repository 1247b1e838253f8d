import {Router} from 'express';
import type {Context} from '../../platform/context';
import {pageByTime} from '../../platform/database/pages';
import {selectAuditEntries} from './audit.queries';
import {withNotes} from './auditNotes';
import type {Desk} from './desk';
import {listQuery, notedForm} from './forms';
import {undoMeasure, type Enforcer} from './measures';

export function auditLog(
  context: Context,
  desk: Desk,
  enforcer: Enforcer,
): Router {
  const {db, vault} = context;

  const list = desk.page('audit', async ({query}) => {
    const asked = listQuery.parse(query);
    const entries = withNotes(vault, await selectAuditEntries(db, asked));
    return {...asked, ...pageByTime(entries, ({createdAt}) => createdAt)};
  });
  const undo = desk.form(async ({body}, moderator) => {
    const order = {...notedForm.parse(body), moderator};
    return `/console/audit?outcome=${await undoMeasure(context, enforcer, order)}`;
  });

  return Router().get('/audit', list).post('/audit/undo', undo);
}
