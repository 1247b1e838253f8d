import {id} from '@hitoase/contract/fields';
import {toLanguage} from '@hitoase/contract/languages';
import {LINK_PATH, LINK_SCHEME} from '@hitoase/contract/links';
import {z} from 'zod';
import {renderView} from '../../platform/http/pages';
import type {Platform} from '../../platform/platform';
import {toEventCard} from './eventCard';
import {selectSharedEvent} from './queries';

const subjects = [
  'events',
  'tournaments',
  'team-invites',
  'scorekeeper-invites',
  'sign-up',
];
const INVITE_CODE = /^sign-up\/(\w{8})$/;
const sharedLink = z.object({id, share: z.hex()});

/** Only a link made by Share shows its event. Any other page is made from the link alone. */
export function mountLinks({context: {db, clock, site}, api}: Platform): void {
  const stores = [
    {name: 'App Store', url: site.appStoreUrl},
    {name: 'Google Play', url: site.playStoreUrl},
  ].filter(({url}) => url);

  api.router.get('/', (_, response) => response.redirect(LINK_PATH));
  api.router.get(`${LINK_PATH}{*parts}`, async (request, response) => {
    const {parts = []} = request.params;
    const path = parts.filter(Boolean).map(encodeURIComponent).join('/');
    const now = clock.now();
    // A chat app that fetches a preview may name no language. It gets Japanese.
    const language = toLanguage(request.acceptsLanguages('ja', 'en'));
    const link = sharedLink.safeParse({...request.query, id: parts[1]}).data;
    const event = link && (await selectSharedEvent(db, link, now));
    const page = {
      subject: subjects.find(subject => subject === parts[0]) ?? 'other',
      appUrl: LINK_SCHEME + path,
      inviteCode: INVITE_CODE.exec(path)?.[1],
      event: event && toEventCard(event, now, language),
      pageUrl: site.publicUrl + request.originalUrl,
      imageUrl: `${site.publicUrl}/assets/preview.png`,
      stores,
    };
    response.send(renderView('link', page, language));
  });
}
