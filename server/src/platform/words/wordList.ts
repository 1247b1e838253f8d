/** The format is described at the top of server/data/words.txt. */
export interface WordList {
  words: ListedWord[];
  hosts: string[];
  allowed: string[];
}

export interface ListedWord {
  /** A text matches only if it contains every part. */
  parts: string[];
  /** It counts only with no other letter before or after it. */
  alone: boolean;
}

const LINK =
  /^(?:https?:\/\/)?(?:www\.)?((?:[\p{L}\d-]+\.)+[\p{L}\d-]{2,}(?:\/\S+?)?)\/?$/iu;
const QUOTED = /^"(.+)"$/;
const LETTER = /[\p{L}\p{N}]/u;
const READING = /(\p{Script=Han}+)\(([ぁ-んー]+)\)/u;

/** Every way to write a line, with each kanji that has a reading kept or spelled out. */
function spellingsOf(line: string): string[] {
  const found = READING.exec(line);
  if (!found) {
    return [line];
  }
  const [whole, ...forms] = found;
  const start = line.slice(0, found.index);
  const ends = spellingsOf(line.slice(found.index + whole.length));
  return forms.flatMap(form => ends.map(end => start + form + end));
}

export function parseWordList(text: string): WordList {
  const list: WordList = {words: [], hosts: [], allowed: []};
  const lines = text
    .normalize('NFKC')
    .split(/[\r\n]+/)
    .map(line => line.replace(/(^|\s)#.*/, '').trim())
    .filter(Boolean)
    .flatMap(spellingsOf);
  for (const line of lines) {
    const host = LINK.exec(line)?.[1];
    const parts = line.replace(QUOTED, '$1').split(/\s+\+\s+/);
    if (!parts.every(part => LETTER.test(part))) {
      throw new Error(`The line "${line}" has a word without a letter.`);
    }
    if (host) {
      list.hosts.push(host.toLowerCase());
    } else if (line.startsWith('!')) {
      list.allowed.push(line.slice(1));
    } else {
      list.words.push({parts, alone: QUOTED.test(line)});
    }
  }
  return list;
}
