/** `Object.keys` for a table written out in full, which has no other keys. */
export const keysOf = <Key extends string>(
  table: Record<Key, unknown>,
): Key[] => Object.keys(table) as Key[];
