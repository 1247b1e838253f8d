import {z} from 'zod';
import type {Entry} from './events';
import {byId, id} from './fields';
import {returns, type Route} from './route';

export const ticks = ['came', 'paid'] as const;
export type Tick = (typeof ticks)[number];

/** The ids of the joined entrants who have each tick. */
export type Attendance = Record<Tick, string[]>;

const entrant = byId.extend({userId: id});

/** Only the host may call these. */
export const attendanceRoutes = {
  read: {
    method: 'get',
    path: '/events/:id/attendance',
    input: byId,
    output: returns<Attendance>(),
  },
  tick: {
    method: 'patch',
    path: '/events/:id/attendance/:userId',
    input: entrant.extend({
      came: z.boolean().optional(),
      paid: z.boolean().optional(),
    }),
  },
  /** Unlike a removal, it lets the person join again. */
  freePlace: {
    method: 'post',
    path: '/events/:id/entrants/:userId/cancel',
    input: entrant,
    output: returns<Entry>(),
  },
} satisfies Record<string, Route>;
