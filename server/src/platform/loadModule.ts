/** Loads a part that a setting names: a module whose default export makes it. */
export async function loadModule<Part>(
  name: string | undefined,
): Promise<Part | undefined> {
  if (!name) {
    return undefined;
  }
  const module = (await import(name)) as {default: () => Part | Promise<Part>};
  return module.default();
}
