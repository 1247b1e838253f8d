import {discoveryRoutes} from '@hitoase/contract/discovery';
import {onlyPage, pageByTime} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {
  selectDaysWithEvents,
  selectHostRecord,
  selectSpots,
  selectUpcoming,
} from './queries';

export function mountDiscovery({context: {db, clock}, api}: Platform): void {
  api.serve(discoveryRoutes.list, async ({viewer, input}) =>
    pageByTime(
      await selectUpcoming(db, viewer, input, clock.now()),
      ({startsAt, matchDayStartsAt}) => matchDayStartsAt ?? startsAt,
    ),
  );
  api.serve(discoveryRoutes.calendar, async ({viewer, input}) =>
    onlyPage(await selectDaysWithEvents(db, viewer.id, input, clock.now())),
  );
  api.serve(discoveryRoutes.map, async ({viewer, input}) =>
    onlyPage(await selectSpots(db, viewer.id, input, clock.now())),
  );
  api.serve(discoveryRoutes.host, ({viewer, input}) =>
    selectHostRecord(db, viewer, input.id, clock.now()),
  );
}
