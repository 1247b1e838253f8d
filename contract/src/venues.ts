import {z} from 'zod';
import {latitude, longitude, text} from './fields';
import {publicText} from './publicText';
import {region, type Region} from './regions';
import {returns, type Page, type Route} from './route';

export const VENUE_NAME_MAX = 80;

/** Where an event or a tournament is held. */
export const place = z.object({
  name: publicText(text({max: VENUE_NAME_MAX})),
  lat: latitude,
  lng: longitude,
  region,
});
export type Place = z.output<typeof place>;

/** A place from the bundled list, named in its reader's language. */
export interface Venue extends Place {
  id: string;
  city: string;
}

export const venueRoutes = {
  search: {
    method: 'get',
    path: '/venues',
    input: z.object({q: text({min: 0, max: VENUE_NAME_MAX}), region}).partial(),
    output: returns<Page<Venue>>(),
  },
  suggestRegion: {
    method: 'get',
    path: '/venues/region',
    input: z.object({
      lat: z.coerce.number<number>().pipe(latitude),
      lng: z.coerce.number<number>().pipe(longitude),
    }),
    output: returns<{region: Region}>(),
  },
} satisfies Record<string, Route>;
