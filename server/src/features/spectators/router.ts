import {tournamentRoutes} from '@hitoase/contract/tournaments';
import type {RequestHandler} from 'express';
import {languageOf} from '../../platform/http/api';
import {sendPage} from '../../platform/http/pages';
import type {Platform} from '../../platform/platform';
import {SPECTATOR_PATH} from '../tournaments/service';
import type {Display} from './edition';
import {pointsIn, serveFeed} from './feed';
import {createLinkFollower, openLink, revokeLink} from './service';
import {createSnapshots} from './snapshots';

export function mountSpectators(platform: Platform): void {
  const {context, api} = platform;
  const followLink = createLinkFollower(context);
  const snapshots = createSnapshots(context);

  api.serve(tournamentRoutes.openSpectatorLink, ({viewer, input}) =>
    openLink(context, viewer.id, input.id),
  );
  api.serve(tournamentRoutes.revokeSpectatorLink, ({viewer, input}) =>
    revokeLink(context, viewer.id, input.id),
  );

  const serve =
    (display: Display): RequestHandler =>
    async (request, response) => {
      const link = await followLink(request.params.token);
      if (!link) {
        return sendPage(response.status(404), 'spectators/closed', {});
      }
      const snapshot = await snapshots.read(link);
      const edition = snapshot.edition(display, languageOf(request));
      // For a page whose socket can't connect.
      if ('board' in request.query) {
        response.json({version: edition.version, points: pointsIn(snapshot)});
        return;
      }
      response.type('html');
      if (request.acceptsEncodings('gzip')) {
        response.set('Content-Encoding', 'gzip').send(edition.gzipped());
      } else {
        response.send(edition.html());
      }
    };
  api.router.get(`${SPECTATOR_PATH}:token`, serve('page'));
  api.router.get(`${SPECTATOR_PATH}:token/screen`, serve('screen'));

  serveFeed(platform, followLink, snapshots);
}
