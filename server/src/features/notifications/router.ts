import {notificationRoutes} from '@hitoase/contract/notifications';
import {PUSH_LANE} from '../../platform/jobs';
import type {Platform} from '../../platform/platform';
import {registerDevice} from './push';
import {countUnread, updateRead} from './queries';
import {
  batchStored,
  emitBatch,
  listNotifications,
  pruneNotifications,
  pushBatch,
  pushBatchJob,
} from './service';
import {selectSettings, updateMutedKind} from './settings.queries';

export function mountNotifications(platform: Platform): void {
  const {context, api, sockets, topics, jobs} = platform;

  api.serve(notificationRoutes.list, ({viewer, input, language}) =>
    listNotifications(context, viewer.id, input.cursor, language),
  );
  api.serve(notificationRoutes.countUnread, ({viewer}) =>
    countUnread(context.db, viewer.id),
  );
  api.serve(notificationRoutes.markRead, async ({viewer, input}) => {
    await updateRead(context.db, viewer.id, input.until);
  });
  api.serve(notificationRoutes.settings, ({viewer}) =>
    selectSettings(context.db, viewer.id),
  );
  api.serve(notificationRoutes.muteKind, async ({viewer, input}) => {
    await updateMutedKind(context.db, viewer.id, input);
  });
  api.serve(notificationRoutes.registerDevice, ({viewer, input}) =>
    registerDevice(context, viewer, input),
  );

  topics.on(batchStored, ({id}) => emitBatch(context, sockets, id));
  jobs.work(pushBatchJob, ({id}) => pushBatch(context, id), PUSH_LANE);
  jobs.everyMinute(() => pruneNotifications(context));
}
