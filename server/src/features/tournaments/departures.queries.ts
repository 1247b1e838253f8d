import sql from 'sql-template-tag';
import type {Transaction} from '../../platform/database/database';
import {equalsAny} from '../../platform/database/ids';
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

/** Others' tournaments that these teams are waiting to play in. */
export const selectUndrawnEntered = (
  tx: Transaction,
  teamIds: string[],
  organiserId?: string,
): Promise<Array<{id: string; name: string; hostId: string}>> =>
  tx.all(sql`
    select distinct t.id, e.title as name, e.host_id from ${withEvent}
      join team_entries entry on entry.tournament_id = t.id
      join teams team on team.id = entry.team_id
    where team.id ${equalsAny(teamIds)} and team.owner_id <> e.host_id
      and t.status = 'entry' and entry.status <> 'rejected'
      and e.host_id = coalesce(${organiserId}, e.host_id)`);
