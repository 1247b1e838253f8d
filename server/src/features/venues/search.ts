import {kmBetween} from '@hitoase/contract/distance';
import type {Language} from '@hitoase/contract/languages';
import {regionCentres, regions, type Region} from '@hitoase/contract/regions';
import type {Input, Page} from '@hitoase/contract/route';
import type {Venue, venueRoutes} from '@hitoase/contract/venues';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {onlyPage} from '../../platform/database/pages';
import {listStored, type ListedVenue, type VenueList} from './list';
import {findMatches, parseQuery} from './matching';
import type {StoredVenue} from './queries';
import {createTextIndex} from './textIndex';

interface Searcher {
  home: Region;
  usedPlaces: StoredVenue[];
  language: Language;
}

const PAGE_SIZE = 50;
/** A host may have moved a listed venue's pin this far, to a gate or a court. */
const MOVED_PIN_KM = 3;

const nearestFirst = (home: Region): Region[] =>
  sortBy(regions, region =>
    kmBetween(regionCentres[home], regionCentres[region]),
  );

/** A place that came from the list keeps its id and readings, at the host's own pin. */
async function listUsed(
  list: VenueList,
  place: StoredVenue,
): Promise<ListedVenue> {
  const listed = (await list.load(place.region)).all.find(
    venue =>
      (venue.name === place.name || venue.english?.name === place.name) &&
      kmBetween(venue, place) < MOVED_PIN_KM,
  );
  return listed
    ? {...listed, lat: place.lat, lng: place.lng}
    : listStored(place);
}

/** The places that the host has used, then their prefecture's, then the nearest. */
export async function searchVenues(
  list: VenueList,
  {q = '', region, cursor = 0}: Input<typeof venueRoutes.search>,
  {home, usedPlaces, language}: Searcher,
): Promise<Page<Venue>> {
  const words = parseQuery(q);
  if (q && words.length === 0) {
    return onlyPage([]);
  }
  const searched = region && !q ? [region] : nearestFirst(region ?? home);
  const end = cursor + PAGE_SIZE;

  const own = await Promise.all(
    usedPlaces
      .filter(place => searched.includes(place.region))
      .map(place => listUsed(list, place)),
  );
  let found = uniqBy(own, 'id').flatMap(venue =>
    findMatches(createTextIndex([venue]), venue.region, words),
  );
  const usedIds = new Set(found.map(({id}) => id));
  for (const next of searched) {
    if (found.length > end) {
      break;
    }
    const matches = findMatches(await list.load(next), next, words);
    found = found.concat(matches.filter(({id}) => !usedIds.has(id)));
  }

  return {
    items: found.slice(cursor, end).map(venue => {
      const {id, lat, lng, english} = venue;
      const {name, city} = language === 'en' && english ? english : venue;
      const used = usedIds.has(id);
      return {id, name, city, region: venue.region, lat, lng, used};
    }),
    nextCursor: found.length > end ? String(end) : null,
  };
}
