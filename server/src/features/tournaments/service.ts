import type {Input} from '@hitoase/contract/route';
import type {
  Tournament,
  TournamentChange,
  tournamentRoutes,
  TournamentState,
} from '@hitoase/contract/tournaments';
import type {Context, Site} from '../../platform/context';
import {createOnce} from '../../platform/createOnce';
import type {Transaction} from '../../platform/database/database';
import {Refusal} from '../../platform/refusal';
import type {Viewer} from '../../platform/viewer';
import {publishEvent} from '../events/service';
import {readState, withKnownMatches} from './matchCache';
import {insertTournament, lockTournament, type Lock} from './queries';
import {revise} from './revise';
import {cancel, endOf} from './rules/details';
import {selectTournament} from './state.queries';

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

export async function createTournament(
  context: Context,
  viewer: Viewer,
  form: Input<typeof tournamentRoutes.create>,
): Promise<Tournament> {
  const {name, format, maxTeams, venue, ...shared} = form;
  const id = await createOnce(context, viewer.id, form, async (tx, newId) => {
    await insertTournament(tx, newId, format);
    await publishEvent(tx, viewer.id, {
      ...shared,
      tournamentId: newId,
      title: name,
      endsAt: endOf(shared),
      venueName: venue,
      capacity: maxTeams,
      feeYen: 0,
      genderCondition: 'any',
      description: '',
    });
  });
  return readTournament(context, viewer, id);
}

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

type Rule<Fields> = (
  state: TournamentState,
  input: Fields,
  now: Date,
) => TournamentState;

/** Applies one of the rules on the organiser's word. */
export const organise = <Fields extends {id: string}>(
  {db}: Context,
  {viewer, input}: {viewer: Viewer; input: Fields},
  rule: Rule<Fields>,
  lock?: Lock,
): Promise<TournamentChange> =>
  db.transaction(async tx => {
    const id = await lockAsOrganiser(tx, viewer.id, input.id, lock);
    const state = await readState(tx, id);
    if (state.status === 'cancelled' && rule !== cancel) {
      throw new Refusal('tournament-cancelled');
    }
    return revise(tx, state, rule(state, input, tx.now), viewer.id);
  });
