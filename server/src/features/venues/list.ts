import {kmBetween} from '@hitoase/contract/distance';
import type {Region} from '@hitoase/contract/regions';
import type {Venue} from '@hitoase/contract/venues';
import DataLoader from 'dataloader';
import compact from 'lodash/compact';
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

const SECOND_NAME = /^(.+?)\s*[(「](.+)[)」]$/;

const namesOf = (venue: BundledVenue): string[] =>
  compact([venue.name_ja, venue.other_name]);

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
  const names = [...namesOf(venue), reading, toRomaji(reading), name_en];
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

/** Gives the same text for 町田市立総合体育館, 市総合体育館 and 総合体育館. */
function withoutOwner(name: string, venue: BundledVenue): string {
  const city = venue.city_ja.slice(0, -1);
  const prefecture = prefectureOf(name)?.japanese ?? '';
  return placeForm(
    name
      // 県 stays, since a prefecture and its capital can each have a 総合体育館.
      .replace(prefecture, prefecture.slice(-1))
      .replace(/(?<=[都道府県市区町村])[立営]/, '')
      .replace(new RegExp(`^(${city})?[市区町村]*`), ''),
  );
}

/** In the venue's own city, a name may leave out the owner or add the prefecture. */
function isNameOf(venue: BundledVenue, name: string, address: string): boolean {
  if (!address.includes(venue.city_ja)) {
    return namesOf(venue).map(placeForm).includes(placeForm(name));
  }
  const official = withoutOwner(name, venue);
  return namesOf(venue).some(
    own =>
      official === withoutOwner(own, venue) ||
      official.replace(/^[都道府県]/, '') === placeForm(own),
  );
}

/** An official name may hold two names, such as 船橋市総合体育館(船橋アリーナ). */
function isOneOfTwoNames(venue: BundledVenue, official: ListedVenue): boolean {
  const [, first, second] = SECOND_NAME.exec(official.name) ?? [];
  return Boolean(
    first &&
    second &&
    (isNameOf(venue, first, official.city) ||
      // The whole name, since a school's (体育館) is not the city's.
      placeForm(second) === placeForm(venue.name_ja)),
  );
}

/** A bundled venue takes its official position and address, and is listed once. */
function merge(
  bundled: BundledVenue[],
  imported: ListedVenue[],
): ListedVenue[] {
  const rest = new Set(imported);
  const corrected = bundled.map(venue => {
    const name = placeForm(venue.name_ja);
    const km = (other: ListedVenue): number => kmBetween(venue, other);
    const nearby = imported.filter(other => km(other) < SAME_VENUE_KM);
    const namesakes = nearby.filter(other =>
      isNameOf(venue, other.name, other.city),
    );
    const same =
      minBy(namesakes, km) ??
      minBy(
        nearby.filter(other => isOneOfTwoNames(venue, other)),
        km,
      );
    const part = minBy(
      nearby.filter(
        other => other.searchName.includes(name) && km(other) < SAME_GROUNDS_KM,
      ),
      ({searchName}) => searchName.length,
    );
    if (same) {
      // Several towns may list the one venue.
      [same, ...namesakes]
        .filter(other => kmBetween(same, other) < SAME_GROUNDS_KM)
        .forEach(other => rest.delete(other));
    }
    const listed = listBundled(venue);
    const {lat, lng, city: address} = same ?? part ?? listed;
    const officialNames = same ? [same.searchName] : [];
    return {
      ...listed,
      lat,
      lng,
      searchName: [listed.searchName, ...officialNames].join('\n'),
      searchText: [
        listed.searchText,
        ...officialNames,
        placeForm(address),
      ].join('\n'),
    };
  });
  return [...corrected, ...rest];
}

async function readVenues(
  db: Queryable,
  region: Region,
): Promise<TextIndex<ListedVenue>> {
  const bundled = bundledVenues.filter(venue => venue.region === region);
  const imported = await selectImportedVenues(db, region);
  return createTextIndex(merge(bundled, imported.map(listStored)));
}

export const createVenueList = (db: Queryable): VenueList =>
  new DataLoader(regions =>
    Promise.all(regions.map(region => readVenues(db, region))),
  );
