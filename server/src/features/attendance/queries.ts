import type {Attendance, attendanceRoutes} from '@hitoase/contract/attendance';
import type {Input} from '@hitoase/contract/route';
import sql from 'sql-template-tag';
import type {Queryable} from '../../platform/database/database';

export const selectAttendance = (
  db: Queryable,
  eventId: string,
): Promise<Attendance> =>
  db.one(sql`
    select coalesce(json_agg(user_id) filter (where came), '[]') as came,
      coalesce(json_agg(user_id) filter (where paid), '[]') as paid
    from entries where event_id = ${eventId} and status = 'joined'`);

export const updateTicks = (
  db: Queryable,
  {id, userId, came, paid}: Input<typeof attendanceRoutes.tick>,
): Promise<unknown> =>
  db.one(sql`
    update entries
    set came = coalesce(${came}, came), paid = coalesce(${paid}, paid)
    where event_id = ${id} and user_id = ${userId} and status = 'joined'
    returning id`);
