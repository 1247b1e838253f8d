import {badgeRoutes} from '@hitoase/contract/badges';
import {onlyPage} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {updateSeen} from './queries';
import {badgeRevoked, badgesGranted, listBadges} from './service';

export function mountBadges({context, api, sockets, topics}: Platform): void {
  api.serve(badgeRoutes.list, async ({viewer, language}) =>
    onlyPage(await listBadges(context.db, viewer.id, language)),
  );
  api.serve(badgeRoutes.markSeen, async ({viewer, input}) => {
    await updateSeen(context.db, {userId: viewer.id, code: input.code});
  });

  topics.on(badgesGranted, ({grants}) => {
    for (const {userId, code} of grants) {
      sockets.emitToUsers([userId], 'badge:earned', {code});
    }
  });
  topics.on(badgeRevoked, ({id, code}) =>
    sockets.emitToUsers([id], 'badge:revoked', {code}),
  );
}
