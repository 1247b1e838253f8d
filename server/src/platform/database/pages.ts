import type {Page} from '@hitoase/contract/route';
import {raw} from 'sql-template-tag';

const PAGE_SIZE = 20;

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = raw(`limit ${PAGE_SIZE + 1}`);

/** A page of rows ordered by time and id, with the `timeCursor` of the next. */
export function pageByTime<Item extends {id: string}>(
  rows: Item[],
  timeOf: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE && items.at(-1);
  return {items, nextCursor: last ? `${timeOf(last)}_${last.id}` : null};
}

export const onlyPage = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
});
