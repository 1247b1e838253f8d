import {readFileSync} from 'node:fs';
import {region} from '@hitoase/contract/regions';
import {parse} from 'csv-parse/sync';
import {z} from 'zod';
import {serverPath} from '../../paths';

const word = z.string().min(1);

const row = z.object({
  region,
  name_ja: word,
  reading: word,
  name_en: word,
  city_ja: word,
  city_en: word,
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  /** Its formal or sponsored name, where official lists use that instead. */
  other_name: z.string(),
});

export type BundledVenue = z.output<typeof row> & {id: string};

export const bundledVenues: BundledVenue[] = parse(
  readFileSync(serverPath('data/venues.csv')),
  {columns: true, bom: true, skipEmptyLines: true},
).map((cells, index) => ({id: String(index + 1), ...row.parse(cells)}));
