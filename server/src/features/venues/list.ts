import {kmBetween} from '@hitoase/contract/distance';
import type {Region} from '@hitoase/contract/regions';
import type {Venue} from '@hitoase/contract/venues';
import DataLoader from 'dataloader';
import minBy from 'lodash/minBy';
import {toHiragana, toRomaji} from 'wanakana';
import type {Queryable} from '../../platform/database/database';
import {bundledVenues, type BundledVenue} from './bundled';
import {placeForm, prefectureOf} from './placeNames';
import {selectImportedVenues, type StoredVenue} from './queries';
import {createTextIndex, type TextIndex} from './textIndex';

export interface ListedVenue extends Omit<Venue, 'used'> {
  english?: Pick<Venue, 'name' | 'city'>;
  /** Every way to write its name, in search form, a line each. */
  searchName: string;
  /** The names, plus the city or address. */
  searchText: string;
}

/** Each prefecture's venues, read when they are first searched and then kept. */
export type VenueList = DataLoader<Region, TextIndex<ListedVenue>>;

/** How far a bundled position may be from an official one of the same name. */
const SAME_VENUE_KM = 5;
/** The same for a part of the venue, such as a park's stadium. */
const SAME_GROUNDS_KM = 1.5;

const lines = (spellings: string[]): string =>
  spellings.map(placeForm).join('\n');

export function listStored({
  id,
  name,
  address,
  region,
  lat,
  lng,
}: StoredVenue): ListedVenue {
  const searchName = placeForm(name);
  const searchText = [searchName, placeForm(address)].join('\n');
  return {id, name, city: address, region, lat, lng, searchName, searchText};
}

function listBundled(venue: BundledVenue): ListedVenue {
  const {id, name_ja, reading, name_en, city_ja, city_en} = venue;
  const names = [name_ja, reading, toRomaji(reading), name_en];
  return {
    id,
    name: name_ja,
    city: city_ja,
    region: venue.region,
    lat: venue.lat,
    lng: venue.lng,
    searchName: lines(names),
    searchText: lines([...names, city_ja, city_en, toHiragana(city_en)]),
    english: {name: name_en, city: city_en},
  };
}

/**
 * Whether two names differ at most in how they name the owner, as in
 * 町田市立総合体育館, 市総合体育館 and, in that city's own list, 総合体育館.
 */
function isSameName(venue: ListedVenue, official: ListedVenue): boolean {
  const city = venue.city.slice(0, -1);
  const prefecture = prefectureOf(venue.name)?.japanese ?? '';
  const withoutOwner = (name: string): string =>
    placeForm(
      name
        // 県 stays, since a prefecture and its capital can each have a 総合体育館.
        .replace(prefecture, prefecture.slice(-1))
        .replace(/(?<=[都道府県市区町村])[立営]/, '')
        .replace(new RegExp(`^(${city})?[市区町村]*`), ''),
    );
  return official.city.includes(venue.city)
    ? withoutOwner(official.name) === withoutOwner(venue.name)
    : official.searchName === placeForm(venue.name);
}

/** A bundled venue takes its official position and address, and is listed once. */
function merge(bundled: ListedVenue[], imported: ListedVenue[]): ListedVenue[] {
  const rest = new Set(imported);
  const corrected = bundled.map(venue => {
    const name = placeForm(venue.name);
    const km = (other: ListedVenue): number => kmBetween(venue, other);
    const nearby = imported.filter(other => km(other) < SAME_VENUE_KM);
    const same = minBy(
      nearby.filter(other => isSameName(venue, other)),
      km,
    );
    const part = minBy(
      nearby.filter(
        other => other.searchName.includes(name) && km(other) < SAME_GROUNDS_KM,
      ),
      ({searchName}) => searchName.length,
    );
    if (same) {
      rest.delete(same);
    }
    const {lat, lng, city: address} = same ?? part ?? venue;
    const searchText = [venue.searchText, placeForm(address)].join('\n');
    return {...venue, lat, lng, searchText};
  });
  return [...corrected, ...rest];
}

async function readVenues(
  db: Queryable,
  region: Region,
): Promise<TextIndex<ListedVenue>> {
  const bundled = bundledVenues.filter(venue => venue.region === region);
  const imported = await selectImportedVenues(db, region);
  return createTextIndex(
    merge(bundled.map(listBundled), imported.map(listStored)),
  );
}

export const createVenueList = (db: Queryable): VenueList =>
  new DataLoader(regions =>
    Promise.all(regions.map(region => readVenues(db, region))),
  );
