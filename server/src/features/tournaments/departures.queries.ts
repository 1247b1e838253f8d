import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';
import {withEvent} from './state.queries';

export const lockUnfinishedOf = (
  tx: Transaction,
  organiserId: string,
): Promise<string[]> =>
  tx.column(sql`
    select t.id from ${withEvent}
    where e.host_id = ${organiserId} and t.status in ('entry', 'running')
    order by t.id for no key update of t`);

export const selectOwnedTeamIds = (
  tx: Transaction,
  ownerId: string,
): Promise<string[]> =>
  tx.column(sql`select id from teams where owner_id = ${ownerId}`);
