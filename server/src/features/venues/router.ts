import {venueRoutes} from '@hitoase/contract/venues';
import {onlyPage} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {readUser} from '../accounts/profile';
import {searchVenues, suggestRegion} from './service';

export function mountVenues({context, api}: Platform): void {
  api.serve(venueRoutes.search, async ({viewer, input, language}) => {
    const {q = '', region} = input;
    const home = region ?? (await readUser(context, viewer)).region;
    const found = searchVenues(q, home, language);
    const browsing = region && !q;
    return onlyPage(
      browsing ? found.filter(venue => venue.region === region) : found,
    );
  });
  api.serve(venueRoutes.suggestRegion, ({input}) => ({
    region: suggestRegion(input),
  }));
}
