import {attendanceRoutes} from '@hitoase/contract/attendance';
import type {Platform} from '../../platform/platform';
import {removeEntrant} from '../events/entries';
import {assertHost} from '../events/rules';
import {readEvent} from '../events/service';
import {selectAttendance, updateTicks} from './queries';

export function mountAttendance({context, api}: Platform): void {
  api.serve(attendanceRoutes.read, async ({viewer, input}) => {
    assertHost(await readEvent(context, viewer, input.id), viewer.id);
    return selectAttendance(context.db, input.id);
  });
  api.serve(attendanceRoutes.tick, async ({viewer, input}) => {
    assertHost(await readEvent(context, viewer, input.id), viewer.id);
    await updateTicks(context.db, input);
  });
  api.serve(attendanceRoutes.freePlace, ({viewer, input}) =>
    removeEntrant(context, viewer, input, 'cancelled'),
  );
}
