import type { KeyValueStore } from "@/services/types";

/** Android cannot read a value over about 2 MB; 500 ids are 20 kB. */
const IDS_PER_KEY = 500;

/**
 * Android allows 6 MB in all; 20,000 ids are 780 kB. Further pending writes
 * wait in SQLite and are queued when the queue has drained.
 */
export const MAX_QUEUE_LENGTH = 20_000;

/**
 * The ordered ids of one site's unsent records. Call `appendIds` and
 * `removeIds` only inside a database operation, whose mutex serializes them.
 */
export interface WriteQueue {
  /** Returns the first `limit` ids that are not in `excludedIds`. */
  peekIds(limit: number, excludedIds?: Set<string>): string[];
  /** An id that is already queued keeps its position. */
  appendIds(ids: string[]): Promise<void>;
  removeIds(ids: string[]): Promise<void>;
}

export async function openWriteQueue(
  keyValueStore: KeyValueStore,
  keyPrefix: string,
): Promise<WriteQueue> {
  const chunks = new Map<number, string[]>();
  const chunkIndexById = new Map<string, number>();
  let lastChunkIndex = 0;

  function cacheChunk(chunkIndex: number, ids: string[]) {
    for (const id of chunks.get(chunkIndex) ?? []) chunkIndexById.delete(id);
    for (const id of ids) chunkIndexById.set(id, chunkIndex);
    if (ids.length > 0) chunks.set(chunkIndex, ids);
    else chunks.delete(chunkIndex);
  }

  async function storeChunk(chunkIndex: number, ids: string[]) {
    const key = `${keyPrefix}${chunkIndex}`;
    if (ids.length > 0) await keyValueStore.setItem(key, JSON.stringify(ids));
    else await keyValueStore.removeItem(key);
    cacheChunk(chunkIndex, ids);
  }

  const storedIndices = (await keyValueStore.getAllKeys())
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => Number(key.slice(keyPrefix.length)))
    .sort((left, right) => left - right);
  for (const chunkIndex of storedIndices) {
    const text = await keyValueStore.getItem(`${keyPrefix}${chunkIndex}`);
    cacheChunk(chunkIndex, JSON.parse(text ?? "[]") as string[]);
    lastChunkIndex = chunkIndex;
  }

  return {
    peekIds(limit, excludedIds) {
      const ids: string[] = [];
      for (const chunk of chunks.values()) {
        ids.push(...chunk.filter((id) => !excludedIds?.has(id)));
        if (ids.length >= limit) break;
      }
      return ids.slice(0, limit);
    },

    async appendIds(ids) {
      const newIds = ids
        .filter((id) => !chunkIndexById.has(id))
        .slice(0, MAX_QUEUE_LENGTH - chunkIndexById.size);
      while (newIds.length > 0) {
        if (chunks.get(lastChunkIndex)?.length === IDS_PER_KEY)
          lastChunkIndex++;
        const chunk = chunks.get(lastChunkIndex) ?? [];
        const addedIds = newIds.splice(0, IDS_PER_KEY - chunk.length);
        await storeChunk(lastChunkIndex, [...chunk, ...addedIds]);
      }
    },

    async removeIds(ids) {
      const removedIds = new Set(ids);
      const chunkIndices = ids.flatMap((id) => chunkIndexById.get(id) ?? []);
      for (const chunkIndex of new Set(chunkIndices)) {
        const chunk = chunks.get(chunkIndex) ?? [];
        await storeChunk(
          chunkIndex,
          chunk.filter((id) => !removedIds.has(id)),
        );
      }
    },
  };
}
