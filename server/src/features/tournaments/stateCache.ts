import {mergeMatches} from '@hitoase/contract/tournamentFeed';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import {LRUCache} from 'lru-cache';
import type {Queryable} from '../../platform/database/database';
import {selectState} from './state.queries';

// Loading a large league's 496 matches would take most of a read or a save.
const copies = new LRUCache<string, TournamentState>({max: 200});

/**
 * Reads a tournament afresh, but of its matches only those changed since this
 * process last read it. A transaction that has revised it must not call this:
 * what it reads may yet be rolled back.
 */
export async function withKnownMatches<State extends TournamentState>(
  id: string,
  selectSince: (revision: number) => Promise<State>,
): Promise<State> {
  const copy = copies.get(id);
  const fresh = await selectSince(copy?.revision ?? 0);
  const state = copy ? {...fresh, matches: mergeMatches(copy, fresh)} : fresh;
  copies.set(id, state);
  return state;
}

export const readState = (
  db: Queryable,
  id: string,
): Promise<TournamentState> =>
  withKnownMatches(id, since => selectState(db, id, since));

/** Needs no query if this process has that revision, but may then lack the latest points. */
export async function readStateAt(
  db: Queryable,
  id: string,
  revision: number,
): Promise<TournamentState> {
  const copy = copies.get(id);
  return copy?.revision === revision ? copy : readState(db, id);
}
