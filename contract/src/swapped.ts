/** The list with two of its items in each other's places. */
export const swapped = <Item>(list: Item[], a: Item, b: Item): Item[] =>
  list.map(item => (item === a ? b : item === b ? a : item));
