import type {
  Tournament,
  TournamentChange,
  TournamentState,
} from '@hitoase/contract/tournamentState';
import type {Context, Site} from '../../platform/context';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {
  lockTournament,
  lockTournamentOfMatch,
  mayScore,
  type Lock,
} from './queries';
import {revise} from './revise';
import {selectTournament} from './state.queries';
import {readState, withKnownMatches} from './stateCache';
import {cancel} from './transitions/details';

export const SPECTATOR_PATH = '/watch/';

export const spectatorBaseUrl = ({publicUrl}: Site): string =>
  publicUrl + SPECTATOR_PATH;

export const readTournament = (
  {db, site}: Context,
  viewer: Viewer,
  id: string,
): Promise<Tournament> =>
  withKnownMatches(id, since =>
    selectTournament(db, viewer, id, spectatorBaseUrl(site), since),
  );

/** Locks a tournament for its organiser, and gives its id. */
export async function lockAsOrganiser(
  tx: Transaction,
  userId: string,
  subjectId: string,
  lock: Lock = lockTournament,
): Promise<string> {
  const {id, organiserId} = await lock(tx, userId, subjectId);
  if (organiserId !== userId) {
    throw new Refusal('organiser-only');
  }
  return id;
}

/** Returns the state after a request. Most transitions are pure and don't use `tx`. */
type Transition<Fields> = (
  state: TournamentState,
  input: Fields,
  now: Date,
  tx: Transaction,
) => TournamentState | Promise<TournamentState>;

interface Call<Fields> {
  viewer: Viewer;
  input: Fields;
}

async function apply<Fields>(
  tx: Transaction,
  lockedId: string,
  {viewer, input}: Call<Fields>,
  transition: Transition<Fields>,
): Promise<TournamentChange> {
  const state = await readState(tx, lockedId);
  if (state.status === 'cancelled' && transition !== cancel) {
    throw new Refusal('tournament-cancelled');
  }
  const wanted = await transition(state, input, tx.now, tx);
  return revise(tx, state, wanted, viewer.id);
}

/** Applies a transition that only the organiser may make. */
export const asOrganiser = <Fields extends {id: string}>(
  {db}: Context,
  call: Call<Fields>,
  transition: Transition<Fields>,
  lock?: Lock,
): Promise<TournamentChange> =>
  db.transaction(async tx => {
    const id = await lockAsOrganiser(tx, call.viewer.id, call.input.id, lock);
    return apply(tx, id, call, transition);
  });

/** Applies a change of score, which the organiser or a scorekeeper may make. */
export const asScorekeeper = <Fields extends {id: string}>(
  {db}: Context,
  call: Call<Fields>,
  transition: Transition<Fields>,
): Promise<TournamentChange> =>
  db.transaction(async tx => {
    const {viewer, input} = call;
    const {id, organiserId} = await lockTournamentOfMatch(
      tx,
      viewer.id,
      input.id,
    );
    // Asked once the lock is held, so that a removal just before it counts.
    if (organiserId !== viewer.id && !(await mayScore(tx, viewer.id, id))) {
      throw new Refusal('organiser-only', {context: 'scoring'});
    }
    return apply(tx, id, call, transition);
  });
