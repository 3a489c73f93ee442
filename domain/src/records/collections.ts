/** Only the last chunk may be shorter than `size`. */
export function splitIntoChunks<Item>(
  items: readonly Item[],
  size: number,
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function groupByParentId<Child extends { parentId: string | null }>(
  children: readonly Child[],
): Map<string | null, Child[]> {
  const groups = new Map<string | null, Child[]>();
  for (const child of children) {
    const group = groups.get(child.parentId) ?? [];
    group.push(child);
    groups.set(child.parentId, group);
  }
  return groups;
}
