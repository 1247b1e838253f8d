import takeWhile from 'lodash/takeWhile';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

/** In Latin letters; a Japanese character is as wide as two. */
export const widthOf = (text: string): number =>
  text.replace(/[^ -~]/gu, '..').length;

/** How many shared characters lead into the ones that differ, within one word. */
const LEAD_IN = 2;

function fitting(characters: string[], width: number): string[] {
  let left = width;
  return takeWhile(characters, one => (left -= widthOf(one)) >= 0);
}

function shorten(name: string, others: string[], width: number): string {
  const own = [...splitGraphemes(name)];
  const shared = Math.max(
    0,
    ...others.map(
      other =>
        takeWhile([...splitGraphemes(other)], (one, at) => one === own[at])
          .length,
    ),
  );
  const tailStart = Math.max(
    shared - LEAD_IN,
    own.lastIndexOf(' ', shared) + 1,
  );
  const room = width - widthOf('…');
  const tail =
    shared < fitting(own, room).length
      ? ''
      : fitting(own.slice(tailStart), room / 2).join('');
  const head = fitting(own, room - widthOf(tail)).join('');
  return `${head.trim()}…${tail.trim()}`;
}

/** Cuts names to a width, keeping what tells them apart. One that can't be cut stays whole. */
export function shortNames(names: string[], width: number): string[] {
  const cut = names.map(name =>
    widthOf(name) <= width
      ? name
      : shorten(
          name,
          names.filter(other => other !== name),
          width,
        ),
  );
  return cut.map((short, index) =>
    cut.indexOf(short) === cut.lastIndexOf(short)
      ? short
      : (names[index] ?? ''),
  );
}
