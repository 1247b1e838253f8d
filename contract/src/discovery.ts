import {z} from 'zod';
import type {EventSummary} from './events';
import {day, flag, latitude, longitude, timeCursor} from './fields';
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

const eventFilters = z
  .object({region, sport, tournamentsOnly: flag, date: day, area})
  .partial();
export type EventSearch = z.output<typeof eventFilters>;
/** What the chips set. */
export type EventFilters = Omit<EventSearch, 'area'>;

/** The events in one square of a grid over the map, at their mean position. */
export interface MapSpot extends Coordinates {
  count: number;
  /** Null if they are of several sports. */
  sport: Sport | null;
  /** The smallest area that holds them all. */
  area: Area;
}

const SQUARES_ACROSS = 32;
/** About three metres. */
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
    input: eventFilters.extend({cursor: timeCursor}),
    output: returns<Page<EventSummary>>(),
  },
  calendar: {
    method: 'get',
    path: '/calendar',
    input: eventFilters
      .omit({date: true, area: true})
      .extend({month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/)}),
    /** The days that have events. */
    output: returns<Page<string>>(),
  },
  map: {
    method: 'get',
    path: '/map',
    input: eventFilters.extend({area}),
    output: returns<Page<MapSpot>>(),
  },
} satisfies Record<string, Route>;
