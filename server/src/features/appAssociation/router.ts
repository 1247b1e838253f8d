import {LINK_PATH} from '@hitoase/contract/links';
import type {Platform} from '../../platform/platform';

const APP_ID = 'jp.hitoase.app';

/** The files by which phones learn that this server's links open the app. */
export function mountAppAssociation({context, api}: Platform): void {
  const {appleTeamId, androidFingerprints} = context.site;

  if (appleTeamId) {
    const apps = [`${appleTeamId}.${APP_ID}`];
    api.router.get('/.well-known/apple-app-site-association', (_, response) => {
      response.json({
        applinks: {
          details: [{appIDs: apps, components: [{'/': `${LINK_PATH}*`}]}],
        },
        webcredentials: {apps},
      });
    });
  }

  if (androidFingerprints) {
    api.router.get('/.well-known/assetlinks.json', (_, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: androidFingerprints,
          },
        },
      ]);
    });
  }
}
