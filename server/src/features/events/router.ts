import {eventRoutes} from '@hitoase/contract/events';
import {idsOf} from '../../platform/database/ids';
import {onlyPage, pageByTime} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {visibleEvent} from '../visibility/queries';
import {postWeeklyCards} from './chatCards';
import {
  cancelEntry,
  countsChanged,
  joinEvent,
  listEntrants,
  removeEntrant,
} from './entries';
import {listMissingMembers} from './membersOnly';
import {selectCounts} from './queries';
import {selectSchedule} from './schedule.queries';
import {
  cancelEvent,
  createEvent,
  detailsChanged,
  editEvent,
  readEvent,
} from './service';
import {finishEndedEvents, sendReminders} from './sweeps';
import {selectTeamEvents} from './teams.queries';

export function mountEvents({
  context,
  api,
  rooms,
  topics,
  jobs,
}: Platform): void {
  const {db, clock} = context;

  api.serve(eventRoutes.create, ({viewer, input}) =>
    createEvent(context, viewer, input),
  );
  api.serve(eventRoutes.read, ({viewer, input}) =>
    readEvent(context, viewer, input.id),
  );
  api.serve(eventRoutes.edit, ({viewer, input}) =>
    editEvent(context, viewer, input),
  );
  api.serve(eventRoutes.cancel, ({viewer, input}) =>
    cancelEvent(context, viewer, input),
  );
  api.serve(eventRoutes.join, ({viewer, input}) =>
    joinEvent(context, viewer, input.id),
  );
  api.serve(eventRoutes.cancelEntry, ({viewer, input}) =>
    cancelEntry(context, viewer, input.id),
  );
  api.serve(eventRoutes.entrants, ({viewer, input}) =>
    listEntrants(context, viewer, input),
  );
  api.serve(eventRoutes.removeEntrant, ({viewer, input}) =>
    removeEntrant(context, viewer, input),
  );
  api.serve(eventRoutes.missingMembers, async ({viewer, input}) =>
    onlyPage(await listMissingMembers(context, viewer, input.id)),
  );
  api.serve(eventRoutes.ofTeam, async ({viewer, input}) =>
    pageByTime(
      await selectTeamEvents(db, viewer, input, clock.now()),
      ({startsAt}) => startsAt,
    ),
  );
  api.serve(eventRoutes.schedule, async ({viewer, input}) =>
    pageByTime(
      await selectSchedule(db, viewer, input, clock.now()),
      ({startsAt}) => startsAt,
    ),
  );

  rooms.offer('event', {
    admits: visibleEvent,
    async greet(id) {
      const [counts] = await selectCounts(db, [id], clock.now());
      return {counts};
    },
  });
  topics.onAll(countsChanged, async events => {
    const ids = idsOf(events).filter(id =>
      rooms.isWatched({type: 'event', id}),
    );
    if (ids.length > 0) {
      for (const counts of await selectCounts(db, ids, clock.now())) {
        rooms.emit({type: 'event', id: counts.eventId}, 'event:counts', counts);
      }
    }
  });
  topics.on(detailsChanged, ({id}) =>
    rooms.emit({type: 'event', id}, 'event:changed', {eventId: id}),
  );

  jobs.everyMinute(() => postWeeklyCards(context));
  jobs.everyMinute(() => finishEndedEvents(db));
  jobs.everyMinute(() => sendReminders(db));
}
