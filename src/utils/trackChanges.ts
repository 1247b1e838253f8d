/**
 * Gives the fields that each save of one form has to send. A field that was
 * sent once is sent again even if it is back at its first value, because a save
 * whose answer was lost may have gone through.
 */
export function trackChanges<Values extends object>(
  initial: Record<string, unknown>,
): (values: Values) => Partial<Values> {
  const changed = new Set<string>();
  return values => {
    const fields = Object.entries(values);
    for (const [name, value] of fields) {
      if (JSON.stringify(value) !== JSON.stringify(initial[name])) {
        changed.add(name);
      }
    }
    // The cast restores the key types that `fromEntries` loses.
    return Object.fromEntries(
      fields.filter(([name]) => changed.has(name)),
    ) as Partial<Values>;
  };
}
