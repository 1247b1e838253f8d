import {scorekeeperRoutes as routes} from '@hitoase/contract/scorekeepers';
import type {Platform} from '../../platform/platform';
import * as service from './service';

export function mountScorekeepers({
  context,
  api,
  sockets,
  topics,
}: Platform): void {
  const {db} = context;

  api.serve(routes.list, ({viewer, input}) =>
    service.listScorekeepers(context, viewer, input.id),
  );
  api.serve(routes.openLink, ({viewer, input}) =>
    service.openLink(context, viewer.id, input.id),
  );
  api.serve(routes.revokeLink, ({viewer, input}) =>
    db.transaction(tx => service.revokeLink(tx, viewer.id, input.id)),
  );
  api.serve(routes.previewLink, ({viewer, input}) =>
    service.previewLink(context, viewer, input.token),
  );
  api.serve(routes.join, ({viewer, input}) =>
    db.transaction(tx => service.joinByLink(tx, viewer.id, input.token)),
  );
  api.serve(routes.remove, ({viewer, input}) =>
    db.transaction(tx => service.removeScorekeeper(tx, viewer.id, input)),
  );

  topics.on(service.scorekeepersChanged, ({id, userIds}) =>
    sockets.emitToUsers(userIds, 'scorekeepers:changed', {tournamentId: id}),
  );
}
