import {discoveryRoutes} from '@hitoase/contract/discovery';
import {pageByTime} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {selectUpcoming} from './queries';

export function mountDiscovery({context: {db, clock}, api}: Platform): void {
  api.serve(discoveryRoutes.list, async ({viewer, input}) =>
    pageByTime(
      await selectUpcoming(db, viewer, input, clock.now()),
      ({startsAt}) => startsAt,
    ),
  );
}
