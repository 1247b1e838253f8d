// Creating and editing a tournament, with the event that lists it.
import type {Input} from '@hitoase/contract/route';
import type {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import type {
  Tournament,
  TournamentChange,
} from '@hitoase/contract/tournamentState';
import type {Context} from '../../platform/context';
import {createOrEdit} from '../../platform/createOrEdit';
import type {Viewer} from '../../platform/viewer';
import {detailsChanged, publishEvent, setPhotos} from '../events/service';
import {alertFavourites} from '../favourites/alerts';
import {photosReplaced} from './feed';
import {insertTournament} from './queries';
import {asOrganiser, readTournament} from './service';
import {edit, endOf} from './transitions/details';
import {mergeRules} from './transitions/plan';

const BLANKS = {
  endsAt: null,
  entriesCloseAt: null,
  feeYen: null,
  description: '',
  genderCondition: 'any',
  levelNote: null,
} as const;

export const editTournament = (
  context: Context,
  viewer: Viewer,
  {photoIds, ...input}: Input<typeof routes.edit>,
): Promise<TournamentChange> =>
  asOrganiser(context, {viewer, input}, async (state, changes, now, tx) => {
    if (photoIds) {
      await setPhotos(tx, viewer.id, state.eventId, {photoIds});
      await detailsChanged.publish(tx, {id: state.eventId});
      await photosReplaced.publish(tx, {id: state.id});
    }
    return edit(state, changes, now);
  });

export async function createTournament(
  context: Context,
  viewer: Viewer,
  {clientId, attempt, ...given}: Input<typeof routes.create>,
): Promise<Tournament> {
  const form = {...BLANKS, ...given};
  const tournamentId = await createOrEdit(context, {
    kind: 'tournament',
    userId: viewer.id,
    form: {...form, clientId, attempt},
    async create(tx, id) {
      await insertTournament(tx, id, {...form, rules: mergeRules(form)});
      await publishEvent(tx, viewer.id, {
        ...form,
        tournamentId: id,
        title: form.name,
        endsAt: endOf(form),
        venueName: form.venue,
        capacity: form.maxTeams,
      });
    },
    async edit(guarded, id) {
      const mended = {photoIds: [], ...form, id};
      const {eventId} = await editTournament(guarded, viewer, mended);
      if (eventId) {
        await guarded.db.transaction(tx => alertFavourites(tx, eventId));
      }
    },
  });
  return readTournament(context, viewer, tournamentId);
}
