/** Returns a copy of `items` with `item` merged into the one that has its id, or else appended. */
export function upsertItem<Item extends { id: string }>(
  items: readonly Item[],
  item: NoInfer<Item>,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((stored) =>
        stored.id === item.id ? { ...stored, ...item } : stored,
      )
    : [...items, item];
}
