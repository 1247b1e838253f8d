import {readFileSync} from 'node:fs';
import {unescape} from 'node:querystring';
import type {Listed} from '@hitoase/contract/publicText';
import {serverPath} from '../../paths';
import {foldRead, foldTyped} from './folding';
import {
  hostPattern,
  misreadPattern,
  phrasePattern,
  wholeWordPattern,
  wordPattern,
} from './patterns';
import {parseWordList, type WordList} from './wordList';

type Finder = (text: string) => Listed | undefined;

export interface WordCheck {
  findTyped: Finder;
  /** For text that was read from a picture. It allows for misread letters. */
  findRead: Finder;
}

function wordFinder(
  {words, allowed}: WordList,
  fold: (text: string) => string,
  toPattern: (word: string) => string,
): Finder {
  const harmless = allowed.map(
    phrase => new RegExp(phrasePattern(fold(phrase)), 'gu'),
  );
  const entries = words.map(({parts, alone}) => ({
    match: parts.join(' '),
    patterns: parts
      .map(part => toPattern(fold(part)))
      .map(
        source => new RegExp(alone ? wholeWordPattern(source) : source, 'u'),
      ),
  }));
  return text => {
    const folded = harmless.reduce(
      (rest, phrase) => rest.replace(phrase, '.'),
      fold(text),
    );
    const entry = entries.find(({patterns}) =>
      patterns.every(pattern => pattern.test(folded)),
    );
    return entry && {cause: 'word', match: entry.match};
  };
}

function hostFinder({hosts}: WordList): Finder {
  const entries = hosts.map(match => ({
    match,
    pattern: new RegExp(hostPattern(match), 'u'),
  }));
  return text => {
    // A link may be escaped inside another, as in a redirect.
    const plain = unescape(text)
      .normalize('NFKC')
      .toLowerCase()
      .replaceAll('。', '.')
      .replace(/\s+/g, ' ');
    const entry = entries.find(({pattern}) => pattern.test(plain));
    return entry && {cause: 'host', match: entry.match};
  };
}

/** Checks against Hitoase's own list, and whatever the operator adds to it. */
export function createWordCheck(additions = ''): WordCheck {
  const builtIn = readFileSync(serverPath('data/words.txt'), 'utf8');
  const list = parseWordList(`${builtIn}\n${additions}`);
  const findHost = hostFinder(list);
  const findTypedWord = wordFinder(list, foldTyped, wordPattern);
  const findReadWord = wordFinder(list, foldRead, misreadPattern);
  return {
    findTyped: text => findHost(text) ?? findTypedWord(text),
    findRead: text => findHost(text) ?? findReadWord(text),
  };
}

/** Takes the WORD_LIST_FILE setting. */
export function loadWordCheck(file: string | undefined): WordCheck {
  try {
    const utf8 = new TextDecoder('utf-8', {fatal: true});
    return createWordCheck(file && utf8.decode(readFileSync(file)));
  } catch (cause) {
    throw new Error(
      `WORD_LIST_FILE must be a word list in UTF-8: ${(cause as Error).message}`,
    );
  }
}
