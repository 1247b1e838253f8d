import type {EventSummary} from '@hitoase/contract/events';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';
import {publicColumns} from '../events/queries';
import {seesEvent} from '../visibility/queries';

export type SharedEvent = Omit<EventSummary, 'hostId' | 'photos' | 'myEntry'>;

/** By its own id or its tournament's, if someone who is signed out may see it. */
export const selectSharedEvent = (
  db: Queryable,
  {id, share}: {id: string; share: string},
  now: Date,
): Promise<SharedEvent | undefined> =>
  db.first(sql`
    select ${publicColumns(now)} from events e
    where (e.id = ${id} or e.tournament_id = ${id})
      and e.share_key = ${share} and ${seesEvent(null)}`);
