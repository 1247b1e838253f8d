import {ABOUT_PATH, aboutPages, aboutPath} from '@hitoase/contract/about';
import {languages} from '@hitoase/contract/languages';
import {languageOf} from '../../platform/http/api';
import {renderView} from '../../platform/http/pages';
import type {Platform} from '../../platform/platform';
import {selectVenueCredits} from '../venues/queries';

export function mountAbout({context, api}: Platform): void {
  for (const page of aboutPages) {
    api.router.get(ABOUT_PATH + page, async (request, response) => {
      // The app names its own language, which may not be the browser's.
      const language =
        languages.find(known => known === request.query.language) ??
        languageOf(request);
      const data = {
        page,
        pages: aboutPages,
        pathOf: aboutPath,
        otherLanguage: languages.find(other => other !== language),
        contactEmail: context.site.contactEmail,
        venueCredits:
          page === 'credits' ? await selectVenueCredits(context.db) : [],
      };
      response.send(renderView('about', data, language));
    });
  }
}
