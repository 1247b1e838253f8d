import {venueRoutes} from '@hitoase/contract/venues';
import type {Platform} from '../../platform/platform';
import {readUser} from '../accounts/profile';
import {venuesImported} from './import';
import {createVenueList} from './list';
import {suggestRegion} from './outlines';
import {selectUsedPlaces} from './queries';
import {searchVenues} from './search';

export function mountVenues({context, api, topics}: Platform): void {
  const list = createVenueList(context.db);
  const forget = (): void => void list.clearAll();
  topics.on(venuesImported, forget);
  topics.onGap(forget);

  api.serve(venueRoutes.search, async ({viewer, input, language}) => {
    const [{region: home}, usedPlaces] = await Promise.all([
      readUser(context, viewer),
      selectUsedPlaces(context.db, viewer.id),
    ]);
    return searchVenues(list, input, {home, usedPlaces, language});
  });
  api.serve(venueRoutes.suggestRegion, ({input}) => suggestRegion(input));
}
