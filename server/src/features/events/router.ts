import {eventRoutes} from '@hitoase/contract/events';
import type {Platform} from '../../platform/platform';
import {cancelEntry, countsChanged, joinEvent} from './entries';
import {isEventVisible, selectCounts} from './queries';
import {createEvent, readEvent} from './service';

export function mountEvents({context, api, rooms, topics}: Platform): void {
  const {db, clock} = context;

  api.serve(eventRoutes.create, ({viewer, input}) =>
    createEvent(context, viewer, input),
  );
  api.serve(eventRoutes.read, ({viewer, input}) =>
    readEvent(context, viewer, input.id),
  );
  api.serve(eventRoutes.join, ({viewer, input}) =>
    joinEvent(context, viewer, input.id),
  );
  api.serve(eventRoutes.cancelEntry, ({viewer, input}) =>
    cancelEntry(context, viewer, input.id),
  );

  rooms.offer('event', {
    admits: (userId, id) => isEventVisible(db, userId, id),
    greet: async id => ({counts: await selectCounts(db, id, clock.now())}),
  });
  topics.on(countsChanged, async ({id}) => {
    const room = {type: 'event', id} as const;
    if (rooms.isWatched(room)) {
      rooms.emit(room, 'event:counts', await selectCounts(db, id, clock.now()));
    }
  });
}
