import type {Match} from '@hitoase/contract/matches';
import {mergeMatches} from '@hitoase/contract/tournamentFeed';
import type {TournamentState} from '@hitoase/contract/tournaments';
import type {Queryable} from '../../platform/database/database';
import {selectState} from './state.queries';

const TOURNAMENTS_KEPT = 100;

/** Least recently read first. */
const copies = new Map<string, TournamentState>();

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

  copies.delete(id);
  copies.set(id, state);
  if (copies.size > TOURNAMENTS_KEPT) {
    const [oldest = id] = copies.keys();
    copies.delete(oldest);
  }
  return state;
}

export const readState = (
  db: Queryable,
  id: string,
): Promise<TournamentState> =>
  withKnownMatches(id, since => selectState(db, id, since));

const encoded = new WeakMap<Match, Buffer>();

function listItemOf(match: Match, index: number): Buffer {
  const bytes = encoded.get(match) ?? Buffer.from(`,${JSON.stringify(match)}`);
  encoded.set(match, bytes);
  return index ? bytes : bytes.subarray(','.length);
}

/** Matches are nearly all of a league's JSON, so each is encoded once per change. */
export const stateToJson = ({matches, ...rest}: TournamentState): Buffer =>
  Buffer.concat([
    Buffer.from(`${JSON.stringify(rest).slice(0, -1)},"matches":[`),
    ...matches.map(listItemOf),
    Buffer.from(']}'),
  ]);
