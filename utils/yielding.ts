/** How long a loop may hold the JavaScript thread before touches and renders get a turn. */
const TIME_SLICE_MS = 40;

/** Like `forEach`, but yields to the event loop after each time slice. `ratio` runs from 0 to 1. */
export async function visitWithYields<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: (ratio: number) => void,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const [index, item] of items.entries()) {
    visitItem(item, index);
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    onProgress?.((index + 1) / items.length);
    await new Promise((resolve) => setTimeout(resolve));
    sliceStartMs = Date.now();
  }
}

export async function mapWithYields<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await visitWithYields(items, (item, index) =>
    results.push(mapItem(item, index)),
  );
  return results;
}
