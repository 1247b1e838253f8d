// Folded text has one form for each letter, a space for any run of spaces and
// ornaments, and a full stop for whatever ends a clause.

const ACCENTS_AND_INVISIBLES =
  /[\p{Default_Ignorable_Code_Point}\u0300-\u036f]/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const SIGNS = /[\s\p{P}\p{S}]+/gu;
const CLAUSE_END = /[。、,!?]|\.\s/;

/** One form for every width, case and kana. */
export const foldTyped = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(KATAKANA, letter =>
      String.fromCharCode(letter.charCodeAt(0) - KATAKANA_OFFSET),
    )
    .normalize('NFC')
    .replace(SIGNS, signs => (CLAUSE_END.test(signs) ? '.' : ' '));

/** Text recognition puts spaces inside Japanese words. */
const GAPS_IN_JAPANESE = /(?<![!-~]) (?![!-~])/g;
const VOICING_MARKS = /\u3099|\u309a/g;

/** Maps each letter that text recognition mixes up to the first of its group. */
const lookalikes = new Map(
  'あぁ いぃ うぅ えぇ工 おぉ つっ やゃ ゆゅ よょ ー一 か力 ろ口 に二 と卜 た夕 は八 闇間閣聞閤 日目 il1 o0'
    .split(' ')
    .flatMap(group => [...group].map(letter => [letter, group.charAt(0)])),
);

/** Also one form for letters that look alike, such as バ and パ. */
export const foldRead = (text: string): string =>
  foldTyped(text)
    .replace(GAPS_IN_JAPANESE, '')
    .normalize('NFD')
    .replace(VOICING_MARKS, '')
    .replace(/./gu, letter => lookalikes.get(letter) ?? letter);
