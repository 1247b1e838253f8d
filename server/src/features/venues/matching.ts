import type {Region} from '@hitoase/contract/regions';
import compact from 'lodash/compact';
import flatMap from 'lodash/flatMap';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import {toRomaji} from 'wanakana';
import type {ListedVenue} from './list';
import {citiesByRomaji, placeForm, prefectures} from './placeNames';
import type {TextIndex} from './textIndex';

export interface SearchWord {
  /** As typed, and as the city or facility that it spells out, in search form. */
  forms: string[];
  /**
   * The prefectures whose names start with the word. Matching anywhere in the
   * name would make 京都 find all of 東京都.
   */
  regions: Region[];
  isFacility: boolean;
}

/** What a sports park has, though its name doesn't say so. Each with its other spellings. */
const FACILITIES = [
  ['体育館', 'たいいくかん', 'gym', 'gymnasium'],
  ['陸上競技場'],
  ['競技場', 'stadium'],
  ['野球場'],
  ['テニスコート'],
  ['グラウンド'],
  ['プール', 'pool'],
];
const facilityForms = FACILITIES.map(spellings => spellings.map(placeForm));
const PARK = /公園|緑地|運動場|パーク/;

// Japanese has no spaces, yet 駒沢公園 and 東京都世田谷区駒沢 should find 駒沢オリンピック公園.
const WORD_BREAK = new RegExp(
  `[\\s,、]+|(?=公園|こうえん|${FACILITIES.flat().join('|')})|(?<=東京都|北海道|..[府県郡市区町村])[立営]?`,
);
/** Parts of a pasted address that no venue has. */
const NOISE =
  /^日本、|〒?\d{3}-\d{4}\b|(?<=\s)(ku|shi|ken|city|ward|prefecture|japan)\b/gi;

function toWord(typed: string): SearchWord {
  const form = placeForm(typed);
  // Not from the search form, in which さっぽろ has lost its small っ.
  const romaji = placeForm(toRomaji(typed));
  const facility = facilityForms.find(forms => forms.includes(form))?.[0];
  return {
    forms: uniq(compact([form, citiesByRomaji.get(romaji), facility])),
    regions: prefectures
      .filter(({spellings}) => spellings.some(name => name.startsWith(romaji)))
      .map(({region}) => region),
    isFacility: Boolean(facility),
  };
}

export const parseQuery = (query: string): SearchWord[] =>
  uniq(query.normalize('NFKC').replace(NOISE, '').split(WORD_BREAK))
    .filter(placeForm)
    .map(toWord);

const hasAll = (text: string, words: SearchWord[]): boolean =>
  words.every(({forms}) => forms.some(form => text.includes(form)));

/** The venues that have the rarest of the first few words. */
function shortlist(
  venues: TextIndex<ListedVenue>,
  words: SearchWord[],
): ListedVenue[] {
  const lists = words
    .slice(0, 3)
    .map(({forms}) => flatMap(forms, form => venues.containing(form)));
  return lists.length > 0 ? uniq(minBy(lists, 'length')) : venues.all;
}

/** Those of one prefecture's venues that match every word, the best first. */
export function findMatches(
  venues: TextIndex<ListedVenue>,
  region: Region,
  words: SearchWord[],
): ListedVenue[] {
  const whole = words.map(({forms}) => forms[0]).join('');
  const facilities = words.filter(({isFacility}) => isFacility);
  const names = words.filter(({isFacility}) => !isFacility);
  const required = names.filter(({regions}) => !regions.includes(region));

  const exact: ListedVenue[] = [];
  const byName: ListedVenue[] = [];
  const byAddress: ListedVenue[] = [];
  const parks: ListedVenue[] = [];
  for (const venue of shortlist(venues, required)) {
    const {name, searchName, searchText} = venue;
    if (!hasAll(searchText, required)) {
      continue;
    }
    if (searchName === whole) {
      exact.push(venue);
    } else if (hasAll(searchName, words)) {
      byName.push(venue);
    } else if (hasAll(searchText, facilities)) {
      byAddress.push(venue);
    } else if (names.length && hasAll(searchName, names) && PARK.test(name)) {
      // People say 駒沢体育館 for the gymnasium in 駒沢オリンピック公園.
      parks.push(venue);
    }
  }
  return [...exact, ...byName, ...byAddress, ...parks];
}
