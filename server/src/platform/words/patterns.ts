import {domainToASCII} from 'node:url';

/** Shorter words are too often one letter away from harmless ones. */
const MISREAD_FROM_LETTERS = 6;

const lettersOf = (word: string): string[] =>
  [...word.replace(/^[ .]+|[ .]+$/g, '')].map(letter =>
    letter.replace(/[$()*+.?[\\\]^{|}]/, '\\$&'),
  );

const spaced = (letters: string[]): string =>
  letters.filter(letter => letter !== ' ').join(' ?');

/** Japanese has no spaces to end a word, but "ass" must not be found in "pass". */
const withinLatinEdges = (source: string): string =>
  source.replace(/^[a-z]/, '(?<![a-z])$&').replace(/[a-z]$/, '$&(?![a-z])');

/** Finds a folded phrase as it is written. */
export const phrasePattern = (phrase: string): string =>
  withinLatinEdges(lettersOf(phrase).join(''));

/** Finds a folded word, also with spaces between its letters. */
export const wordPattern = (word: string): string =>
  withinLatinEdges(spaced(lettersOf(word)));

/** In a long word with kanji, one letter may also be another. */
export function misreadPattern(word: string): string {
  const letters = lettersOf(word.replaceAll(' ', ''));
  const pattern =
    letters.length >= MISREAD_FROM_LETTERS && /\p{Script=Han}/u.test(word)
      ? letters
          .map((_, index) => spaced(letters.with(index, '[^ .]')))
          .join('|')
      : wordPattern(word);
  // The right half of パ is often read once more, as a letter of its own.
  return pattern.replaceAll('は ?', 'は ?(?:[ぁ-ん\\w] ?)?');
}

export const wholeWordPattern = (pattern: string): string =>
  `(?<!\\p{L} ?)(?:${pattern})(?! ?\\p{L})`;

/** Finds a host and its subdomains, in either spelling of an international name. */
export function hostPattern(link: string): string {
  const spellings = [link, link.replace(/^[^/]+/, domainToASCII)]
    .filter(Boolean)
    .map(spelling => spaced(lettersOf(spelling)));
  return `(?<![a-z\\d-])(?:${spellings.join('|')})(?![a-z\\d-])`;
}
