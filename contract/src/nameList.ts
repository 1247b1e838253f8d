// Reads entrants' names as people paste them from LINE or Excel, one a line.
import {text} from './fields';
import {publicText} from './publicText';
import {TEAM_NAME_MAX} from './teams';

export const NAME_LIST_MAX = 10_000;

export const guestName = publicText(text({max: TEAM_NAME_MAX}));

export interface ListedName {
  /** From 1, counting blank lines too. */
  line: number;
  name: string;
}

const BULLET =
  /^(?:[・･•·●○◯〇◎◦⚫⚪■□▪▫◾◽◼◻◆◇▶▷►→※✓✔☑✅*＊\-－‐–—]\ufe0f?|[★☆] ) ?/u;
/** "1.", "1)", "(1)", "①", "1️⃣" and "No.1", but not the start of "1.5軍". */
const NUMBERING =
  /^(?:[①-⑳㉑-㉟❶-❿⑴-⒛]|🔟|\d\ufe0f?\u20e3|[(（[［【][\d０-９]{1,3}[)）\]］】]|[\d０-９]{1,3}(?:[)）]|[.．:：、，](?![\d０-９]))|(?:no[.．]? ?|#)\d{1,3}[.:]? ) ?/iu;
const BARE_NUMBER =
  /^([\d０-９]{1,3})(?:[.．:：、，]|[・･,](?![\d０-９])| [-–] | )/;
const NUMBER_CELL = /^\s*[\d０-９]+[ \u3000]*\t/;

/** The 1 of "1 Ants" is a line number only if a neighbouring line continues the count. */
function countsOn(lines: string[], index: number): boolean {
  const [before, own, after] = [-1, 0, 1].map(offset =>
    Number(
      BARE_NUMBER.exec(lines[index + offset] ?? '')?.[1]?.normalize('NFKC'),
    ),
  );
  return Number(before) + 1 === own || Number(after) - 1 === own;
}

export function parseNameList(list: string): ListedName[] {
  const filled = list
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((typed, index) => ({
      line: index + 1,
      name: typed
        .replace(NUMBER_CELL, '')
        .replace(/[\s\u200b]+/g, ' ')
        .trim(),
    }))
    .filter(({name}) => name);
  const lines = filled.map(({name}) => name);
  return filled
    .map(({line, name}, index) => ({
      line,
      name: name
        .replace(BULLET, '')
        .replace(countsOn(lines, index) ? BARE_NUMBER : NUMBERING, '')
        .trim(),
    }))
    .filter(({name}) => name);
}

/** Names that differ only in width, case or spaces count as one. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s/g, '');

export interface CheckedName extends ListedName {
  problem?: 'name-repeated' | 'no-place-left';
  /** The schema's error for this name, to pass to `describeIssue`. */
  issue?: string;
}

/** Marks the names that can't join those taken, with this many places left. */
export function checkNames(
  listed: ListedName[],
  taken: string[],
  places: number,
): CheckedName[] {
  const keys = new Set(taken.map(nameKey));
  let left = places;
  return listed.map(({line, name: typed}) => {
    const {data: name = typed, error} = guestName.safeParse(typed);
    if (error) {
      return {line, name, issue: error.issues[0]?.message};
    }
    if (keys.has(nameKey(name))) {
      return {line, name, problem: 'name-repeated'};
    }
    keys.add(nameKey(name));
    return left-- > 0 ? {line, name} : {line, name, problem: 'no-place-left'};
  });
}
