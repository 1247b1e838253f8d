import {z} from 'zod';
import {latitude, longitude, text} from './fields';
import {publicText} from './publicText';
import {region, type Region} from './regions';
import {returns, type Page, type Route} from './route';

export const VENUE_NAME_MAX = 80;
/** Room for a pasted address. */
export const VENUE_QUERY_MAX = 500;

/** Where an event or a tournament is held. */
export const place = z.object({
  name: publicText(text({max: VENUE_NAME_MAX})),
  lat: latitude,
  lng: longitude,
  region,
});
export type Place = z.output<typeof place>;

/** A search result, named in its reader's language where the list has it. */
export interface Venue extends Place {
  id: string;
  /** An imported venue's street address follows. Empty for a host's own pin. */
  city: string;
  /** The reader has hosted there. */
  used: boolean;
}

export interface RegionSuggestion {
  /** The first candidate. */
  region: Region;
  /** Likeliest first. Near a border there are several, and the host chooses. */
  candidates: Region[];
}

export const venueRoutes = {
  search: {
    method: 'get',
    path: '/venues',
    input: z
      .object({
        q: text({min: 0, max: VENUE_QUERY_MAX}),
        region,
        cursor: z.coerce.number<string>().int().min(0),
      })
      .partial(),
    output: returns<Page<Venue>>(),
  },
  suggestRegion: {
    method: 'get',
    path: '/venues/region',
    input: z.object({
      lat: z.coerce.number<number>().pipe(latitude),
      lng: z.coerce.number<number>().pipe(longitude),
    }),
    output: returns<RegionSuggestion>(),
  },
} satisfies Record<string, Route>;
