import {toKatakana} from 'wanakana';

const ACCENTS_AND_SIGNS = /[\u0300-\u036f\p{P}\p{Z}]/gu;

/** One form for every width, case and kana, and for Ōhori, Oohori and Ohori. */
export const searchForm = (text: string): string =>
  toKatakana(text.normalize('NFKD').toLowerCase(), {passRomaji: true})
    .replace(ACCENTS_AND_SIGNS, '')
    .replace(/([ou])[ou]+/g, '$1')
    .replaceAll('ヶ', 'ケ')
    .replaceAll('centre', 'center');
