import type {Language} from '@hitoase/contract/languages';
import {
  regionCentres,
  regions,
  type Coordinates,
  type Region,
} from '@hitoase/contract/regions';
import type {Venue} from '@hitoase/contract/venues';
import {listedVenues} from './list';
import {searchForm} from './searchForm';

// Japanese has no spaces, yet 駒沢公園 and 東京都世田谷区駒沢 should find 駒沢オリンピック公園.
const WORD_BREAK =
  /\s+|(?=公園|こうえん|体育館|たいいくかん|競技場)|(?<=東京都|北海道|..[府県市区])/;

const landmarks = [
  ...listedVenues,
  ...regions.map(region => ({region, ...regionCentres[region]})),
];

/** On a flat map, which is close enough to rank places within Japan. */
const distance = (a: Coordinates, b: Coordinates): number =>
  Math.hypot(
    a.lat - b.lat,
    (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180),
  );

/** Venues that match every word: the home prefecture's, then the nearest. */
export function searchVenues(
  query: string,
  home: Region,
  language: Language,
): Venue[] {
  const sought = query.split(WORD_BREAK).map(searchForm);
  const remoteness = (region: Region): number =>
    distance(regionCentres[home], regionCentres[region]);
  return listedVenues
    .filter(({spellings, regionSpellings}) =>
      sought.every(
        word =>
          spellings.some(spelling => spelling.includes(word)) ||
          // From its start alone, or 京都 would find all of 東京都.
          regionSpellings.some(spelling => spelling.startsWith(word)),
      ),
    )
    .sort((a, b) => remoteness(a.region) - remoteness(b.region))
    .map(({id, words, region, lat, lng}) => ({
      id,
      ...words[language],
      region,
      lat,
      lng,
    }));
}

/** The prefecture of the nearest known place, so a guess near a border. */
export const suggestRegion = (pin: Coordinates): Region =>
  landmarks.reduce((nearest, next) =>
    distance(pin, next) < distance(pin, nearest) ? next : nearest,
  ).region;
