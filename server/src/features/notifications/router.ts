import {notificationRoutes} from '@hitoase/contract/notifications';
import {PUSH_LANE} from '../../platform/jobs';
import type {Platform} from '../../platform/platform';
import {registerDevice} from './push';
import {countUnread} from './queries';
import {markRead, notificationsRead} from './reading';
import {
  batchStored,
  emitBatch,
  listNotifications,
  pruneNotifications,
  pushBatch,
  pushBatchJob,
  readNotification,
} from './service';
import {
  selectSettings,
  updateMutedKind,
  updateWantsMail,
} from './settings.queries';

export function mountNotifications(platform: Platform): void {
  const {context, api, sockets, topics, jobs} = platform;

  api.serve(notificationRoutes.list, ({viewer, input, language}) =>
    listNotifications(context, viewer.id, input.cursor, language),
  );
  api.serve(notificationRoutes.countUnread, ({viewer}) =>
    countUnread(context.db, viewer.id),
  );
  api.serve(notificationRoutes.markRead, ({viewer, input}) =>
    markRead(context, viewer.id, input),
  );
  api.serve(notificationRoutes.read, ({viewer, input, language}) =>
    readNotification(context, viewer.id, input.id, language),
  );
  api.serve(notificationRoutes.markOneRead, ({viewer, input}) =>
    markRead(context, viewer.id, input),
  );
  api.serve(notificationRoutes.settings, ({viewer}) =>
    selectSettings(context.db, viewer.id),
  );
  api.serve(notificationRoutes.muteKind, async ({viewer, input}) => {
    await updateMutedKind(context.db, viewer.id, input);
  });
  api.serve(notificationRoutes.setMail, async ({viewer, input}) => {
    await updateWantsMail(context.db, viewer.id, input.wantsMail);
  });
  api.serve(notificationRoutes.registerDevice, ({viewer, input}) =>
    registerDevice(context, viewer, input),
  );

  topics.on(batchStored, ({id}) => emitBatch(context, sockets, id));
  topics.on(notificationsRead, ({id}) =>
    sockets.emitToUsers([id], 'notification:read'),
  );
  jobs.work(pushBatchJob, ({id}) => pushBatch(context, id), PUSH_LANE);
  jobs.everyMinute(() => pruneNotifications(context));
}
