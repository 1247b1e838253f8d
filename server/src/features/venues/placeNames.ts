import {regions, type Region} from '@hitoase/contract/regions';
import {translator} from '../../../../translations/translator';
import {bundledVenues} from './bundled';
import {searchForm} from './searchForm';

/** What may follow a number in an address, where others write a hyphen. */
const BLOCK_UNITS = /(?<=\d)(丁目|番地?|号|[ー−ノ])/g;
/** Hokkaido's towns number their streets, in digits or in kanji. */
const GRID_NUMBER = /\d{1,2}(?=条)/g;

const suffixReadings: Record<string, string[]> = {
  都: ['to'],
  府: ['fu'],
  県: ['ken'],
  市: ['shi'],
  区: ['ku'],
  町: ['machi', 'cho'],
  村: ['mura', 'son'],
};

/** Up to 99. */
function kanjiNumeral(digits: string): string {
  const units = ['', ...'一二三四五六七八九'];
  const tens = Math.floor(Number(digits) / 10);
  return [
    tens > 1 ? units[tens] : '',
    tens > 0 ? '十' : '',
    units[Number(digits) % 10],
  ].join('');
}

/** The search form, in which 1丁目2番3号 and 1-2-3 are also alike, as are 北24条 and 北二十四条. */
export const placeForm = (text: string): string =>
  searchForm(text).replace(GRID_NUMBER, kanjiNumeral).replace(BLOCK_UNITS, '');

/** Setagaya and Setagaya-ku, for 世田谷区. */
const romanisations = (japanese: string, english: string): string[] =>
  ['', ...(suffixReadings[japanese.slice(-1)] ?? [])].map(suffix =>
    placeForm(english + suffix),
  );

interface Prefecture {
  region: Region;
  /** As an address starts with it. */
  japanese: string;
  spellings: string[];
}

export const prefectures = regions.map((region): Prefecture => {
  const japanese = translator.t(`regions.${region}`, {lng: 'ja'});
  const english = translator.t(`regions.${region}`, {lng: 'en'});
  return {
    region,
    japanese,
    spellings: [japanese, ...romanisations(japanese, english)],
  };
});

export const prefectureOf = (address: string): Prefecture | undefined =>
  prefectures.find(({japanese}) => address.startsWith(japanese));

/** Imported venues have no readings, so they borrow those of the bundled list's cities. */
export const citiesByRomaji = new Map(
  bundledVenues.flatMap(({city_ja, city_en}) =>
    romanisations(city_ja, city_en).map(
      romaji => [romaji, placeForm(city_ja)] as const,
    ),
  ),
);
