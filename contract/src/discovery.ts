import {z} from 'zod';
import type {EventSummary} from './events';
import {byId, day, flag, latitude, longitude, text, timeCursor} from './fields';
import {region, type Coordinates} from './regions';
import {returns, type Page, type Route} from './route';
import {sport, type Sport} from './sports';

/** A part of the map, edges included. */
export type Area = [west: number, south: number, east: number, north: number];

const area = z
  .string()
  .transform(value => value.split(',').map(edge => Number(edge || NaN)))
  .pipe(z.tuple([longitude, latitude, longitude, latitude]))
  .refine(([west, south, east, north]) => west <= east && south <= north);

export const SEARCH_MAX = 100;

const eventFilters = z
  .object({
    q: text({min: 0, max: SEARCH_MAX}),
    region,
    sport,
    tournamentsOnly: flag,
    beginnersWelcome: flag,
    date: day,
    /** The last day of a range that starts at `date`. */
    dateTo: day,
    area,
  })
  .partial();
export type EventSearch = z.output<typeof eventFilters>;
/** What the search box and the chips set. */
export type EventFilters = Omit<EventSearch, 'area'>;

const datesInOrder = z.refine<EventSearch>(
  ({date, dateTo}) => !date || !dateTo || date <= dateTo,
  {path: ['dateTo'], error: 'endsBeforeStart'},
);

/** What helps a stranger to trust a host. */
export interface HostRecord {
  /** When they signed up. Null for someone who has never hosted. */
  joinedAt: string | null;
  eventsHeld: number;
  /** Their next public events, 20 at most. */
  upcoming: EventSummary[];
}

/** The events in one square of a grid over the map, at their mean position. */
export interface MapSpot extends Coordinates {
  count: number;
  /** Null if they are of several sports. */
  sport: Sport | null;
  /** The smallest area that holds them all. */
  area: Area;
}

const SQUARES_ACROSS = 32;
/** In degrees, which is about three metres. */
const SMALLEST_SQUARE = 2 ** -15;

/** In degrees. A power of two, so that panning leaves the squares in place. */
export function squareSize([west, south, east, north]: Area): number {
  const side = Math.max(east - west, north - south) / SQUARES_ACROSS;
  return Math.max(SMALLEST_SQUARE, 2 ** Math.ceil(Math.log2(side)));
}

export const discoveryRoutes = {
  list: {
    method: 'get',
    path: '/events',
    input: eventFilters.extend({cursor: timeCursor}).check(datesInOrder),
    output: returns<Page<EventSummary>>(),
  },
  calendar: {
    method: 'get',
    path: '/calendar',
    input: eventFilters
      .omit({date: true, dateTo: true, area: true})
      .extend({month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/)}),
    /** The days that have events. */
    output: returns<Page<string>>(),
  },
  map: {
    method: 'get',
    path: '/map',
    input: eventFilters.extend({area}).check(datesInOrder),
    output: returns<Page<MapSpot>>(),
  },
  host: {
    method: 'get',
    path: '/hosts/:id',
    input: byId,
    output: returns<HostRecord>(),
  },
} satisfies Record<string, Route>;
