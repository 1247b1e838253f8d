import {readFileSync} from 'node:fs';
import {languages, type Language} from '@hitoase/contract/languages';
import {region} from '@hitoase/contract/regions';
import type {Venue} from '@hitoase/contract/venues';
import {toHiragana, toRomaji} from 'wanakana';
import {z} from 'zod';
import {translator} from '../../../../translations/translator';
import {serverPath} from '../../paths';
import {searchForm} from './searchForm';

interface ListedVenue extends Omit<Venue, 'name' | 'city'> {
  words: Record<Language, Pick<Venue, 'name' | 'city'>>;
  /** Every way to write its name and its city, in search form. */
  spellings: string[];
  regionSpellings: string[];
}

const word = z.string().min(1);
const degrees = z.coerce.number();
const columns = z.tuple([
  region,
  word,
  word,
  word,
  word,
  word,
  degrees,
  degrees,
]);

function toVenue(line: string, index: number): ListedVenue {
  const [prefecture, nameJa, reading, nameEn, cityJa, cityEn, lat, lng] =
    columns.parse(line.split(','));
  return {
    id: String(index + 1),
    region: prefecture,
    lat,
    lng,
    words: {ja: {name: nameJa, city: cityJa}, en: {name: nameEn, city: cityEn}},
    spellings: [
      ...[nameJa, reading, toRomaji(reading), nameEn],
      ...[cityJa, cityEn, toHiragana(cityEn)],
    ].map(searchForm),
    regionSpellings: languages.map(language =>
      searchForm(translator.getFixedT(language)(`regions.${prefecture}`)),
    ),
  };
}

export const listedVenues = readFileSync(serverPath('data/venues.csv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map(toVenue);
