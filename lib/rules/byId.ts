/** For bundled content, where an unknown id is a mistake in the app. */
export function byId<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const found = items.find((item) => item.id === id);
  if (!found) throw new Error(`Nothing has the id "${id}".`);
  return found;
}
