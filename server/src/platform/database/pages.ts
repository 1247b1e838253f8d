import type {TimeCursor} from '@hitoase/contract/fields';
import type {Page} from '@hitoase/contract/route';
import sql, {empty, join, raw, type Sql} from 'sql-template-tag';

export const PAGE_SIZE = 20;

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = raw(`limit ${PAGE_SIZE + 1}`);

type Order = [time: Sql, id: Sql, direction: 'asc' | 'desc'];

/** An `and …` condition for the rows after the cursor. */
export function pastCursor(
  cursor: TimeCursor,
  ...[time, id, direction]: Order
): Sql {
  const beyond = raw(direction === 'asc' ? '>' : '<');
  return cursor ? sql`and (${time}, ${id}) ${beyond} (${join(cursor)})` : empty;
}

/** The cursor condition, order and limit for `pageByTime`. Put it after a `where` clause. */
export function timePage(cursor: TimeCursor, ...order: Order): Sql {
  const [time, id, direction] = order;
  return sql`${pastCursor(cursor, ...order)}
    order by ${time} ${raw(direction)}, ${id} ${raw(direction)} ${PAGE_LIMIT}`;
}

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
