import {toKatakana} from 'wanakana';

const ACCENTS_AND_SIGNS = /[\u0300-\u036f\p{P}\p{Z}]/gu;
/** A dash typed for the long-vowel mark, as in アリ-ナ. */
const DASH_IN_KATAKANA = /(?<=[ァ-ヶ\u3099\u309a])[\p{Pd}−](?![\da-z])/gu;
/** As in 光ヶ丘 and 光が丘, once decomposed. */
const LINKING_GA = /ヶ|(?<=\p{Script=Han})カ\u3099/gu;

/** One form for every width, case and kana, and for Ōhori, Oohori and Ohori. */
export const searchForm = (text: string): string =>
  toKatakana(text.normalize('NFKD').toLowerCase(), {passRomaji: true})
    .replace(DASH_IN_KATAKANA, 'ー')
    .replace(ACCENTS_AND_SIGNS, '')
    .replace(/([ou])[ou]+/g, '$1')
    .replace(LINKING_GA, 'ケ')
    .replaceAll('ッ', 'ツ')
    .replaceAll('靭', '靱')
    .replaceAll('centre', 'center');
