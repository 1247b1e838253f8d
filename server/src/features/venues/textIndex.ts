export interface TextIndex<Item> {
  all: Item[];
  containing(word: string): Item[];
}

/** PostgreSQL can't store NUL, so no text contains it. */
const SEPARATOR = '\0';

/** Joins the items' texts into one string. Searching each of 50,000 makes a request three times slower. */
export function createTextIndex<Item extends {searchText: string}>(
  all: Item[],
): TextIndex<Item> {
  const byEnd = new Map<number, Item>();
  let joined = '';
  for (const item of all) {
    joined += item.searchText + SEPARATOR;
    byEnd.set(joined.length, item);
  }

  function containing(word: string): Item[] {
    const found: Item[] = [];
    let at = joined.indexOf(word);
    while (at >= 0 && at < joined.length) {
      const end = joined.indexOf(SEPARATOR, at) + 1;
      found.push(byEnd.get(end) as Item);
      at = joined.indexOf(word, end);
    }
    return found;
  }

  return {all, containing};
}
