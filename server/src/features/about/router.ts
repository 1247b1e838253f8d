import {ABOUT_PATH, aboutPages} from '@hitoase/contract/about';
import type {Platform} from '../../platform/platform';
import {selectVenueCredits} from '../venues/queries';
import {sendAboutPage} from './frame';

export function mountAbout({context, api}: Platform): void {
  for (const page of aboutPages) {
    api.router.get(ABOUT_PATH + page, async (_, response) => {
      const venueCredits =
        page === 'credits' ? await selectVenueCredits(context.db) : [];
      sendAboutPage(context, response, 'about', {page, venueCredits});
    });
  }
}
