import {tournamentRoutes} from '@hitoase/contract/tournaments';
import {languageOf} from '../../platform/http/api';
import {sendPage} from '../../platform/http/pages';
import type {Platform} from '../../platform/platform';
import {readState} from '../tournaments/stateCache';
import {SPECTATOR_PATH} from '../tournaments/service';
import {boardOf} from './board';
import {serveFeed} from './feed';
import {followLink, openLink, revokeLink} from './service';

export function mountSpectators(platform: Platform): void {
  const {context, api} = platform;
  const {db, clock} = context;

  api.serve(tournamentRoutes.openSpectatorLink, ({viewer, input}) =>
    openLink(context, viewer.id, input.id),
  );
  api.serve(tournamentRoutes.revokeSpectatorLink, ({viewer, input}) =>
    revokeLink(context, viewer.id, input.id),
  );

  api.router.get(`${SPECTATOR_PATH}:token`, async (request, response) => {
    const link = await followLink(context, request.params.token);
    if (!link) {
      return sendPage(response.status(404), 'spectators/closed', {});
    }
    const state = await readState(db, link.id);
    sendPage(response, 'spectators/page', {
      ...boardOf(state, languageOf(request), clock.now()),
      token: link.token,
    });
  });

  serveFeed(platform);
}
