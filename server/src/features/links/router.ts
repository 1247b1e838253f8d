import {LINK_PATH, LINK_SCHEME} from '@hitoase/contract/links';
import {sendPage} from '../../platform/http/pages';
import type {Platform} from '../../platform/platform';

const subjects = ['events', 'tournaments', 'team-invites', 'sign-up'];
const INVITE_CODE = /^sign-up\/(\w{8})$/;

/** The page is made from the link alone, so it can give nothing away. */
export function mountLinks({api}: Platform): void {
  api.router.get('/', (_, response) => response.redirect(LINK_PATH));
  api.router.get(`${LINK_PATH}{*parts}`, ({params: {parts = []}}, response) => {
    const path = parts.filter(Boolean).map(encodeURIComponent).join('/');
    sendPage(response, 'link', {
      subject: subjects.find(subject => subject === parts[0]) ?? 'other',
      appUrl: LINK_SCHEME + path,
      inviteCode: INVITE_CODE.exec(path)?.[1],
    });
  });
}
