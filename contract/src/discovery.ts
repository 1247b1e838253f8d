import {z} from 'zod';
import type {EventSummary} from './events';
import {day, flag, timeCursor} from './fields';
import {region} from './regions';
import {returns, type Page, type Route} from './route';
import {sport} from './sports';

const eventFilters = z
  .object({region, sport, tournamentsOnly: flag, date: day})
  .partial();
export type EventFilters = z.output<typeof eventFilters>;

export const discoveryRoutes = {
  list: {
    method: 'get',
    path: '/events',
    input: eventFilters.extend({cursor: timeCursor}),
    output: returns<Page<EventSummary>>(),
  },
} satisfies Record<string, Route>;
