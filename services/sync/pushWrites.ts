import { MAX_BATCH_WRITE_COUNT } from "@taktwell/domain";

import { ApiError } from "@/services/api/ApiError";
import { sendWrites } from "@/services/api/syncCalls";

import { isContentFailure } from "./isContentFailure";
import { type RecordWrite, selectPendingIds } from "./pendingWriteRows";
import { prepareBatch, prepareSingleWrite } from "./prepareBatch";
import type { WriteResult } from "./settleWrite";
import { storeResults } from "./storeResults";
import type { SiteContext } from "./types";

/** Failing writes cost several requests each, so a run isolates only this many. */
const MAX_FAILURES_PER_RUN = 3;

/** Survives between runs, so that a batch that timed out is retried smaller. */
export interface PushState {
  maxBatchCount: number;
  /** True when a write was answered since the last pull started. */
  hasUnpulledWrites: boolean;
}

/** Returns one result per write, or null when the batch must be halved. */
async function sendBatch(
  { client, siteId, clock }: SiteContext,
  state: PushState,
  writes: RecordWrite[],
): Promise<WriteResult[] | null> {
  try {
    const { results, serverTime } = await sendWrites(client, siteId, writes);
    state.hasUnpulledWrites = true;
    await clock.observeServerTime(serverTime);
    return results;
  } catch (failure) {
    if (!(failure instanceof ApiError)) throw failure;
    const { code, message, isFromServer } = failure;
    const result = {
      status: failure.status ?? 0,
      error: isFromServer ? { code, message } : undefined,
    };
    if (code === "forbidden") return writes.map(() => result);

    const isTimeout = code === "request_timeout";
    if (!isTimeout && !isContentFailure(failure)) throw failure;
    if (writes.length === 1) return [result];
    state.maxBatchCount = Math.ceil(writes.length / 2);
    if (isTimeout) throw failure;
    return null;
  }
}

/** Sends the queue in order, one request at a time. Adds the writes that fail to `skippedIds`. */
async function pushQueue(
  context: SiteContext,
  state: PushState,
  skippedIds: Set<string>,
): Promise<void> {
  const maxSkippedCount = skippedIds.size + MAX_FAILURES_PER_RUN;
  let answered: { writes: RecordWrite[]; results: WriteResult[] } | null = null;
  let writes: RecordWrite[] = [];

  /** The local work that overlaps the request for `writes`. */
  async function storeResultsAndPrepareBatch(): Promise<RecordWrite[]> {
    if (answered) {
      const { writes: answeredWrites, results } = answered;
      const failedIds = await storeResults(context, answeredWrites, results);
      for (const id of failedIds) skippedIds.add(id);
    }
    if (skippedIds.size >= maxSkippedCount) return [];
    const excludedIds = new Set([...skippedIds, ...writes.map(({ id }) => id)]);
    return prepareBatch(context, state.maxBatchCount, excludedIds);
  }

  do {
    const [results, nextWrites]: [WriteResult[] | null, RecordWrite[]] =
      await Promise.all([
        writes.length > 0 ? sendBatch(context, state, writes) : null,
        storeResultsAndPrepareBatch(),
      ]);
    answered = results && { writes, results };
    const isHalved = writes.length > 0 && !results;
    writes = isHalved ? writes.slice(0, state.maxBatchCount) : nextWrites;
    if (results?.length === 1) state.maxBatchCount = MAX_BATCH_WRITE_COUNT;
  } while (writes.length > 0 || answered);
  state.maxBatchCount = MAX_BATCH_WRITE_COUNT;
}

/**
 * Sends every pending write. Those on which the server has failed go last and
 * alone, so that they block nothing. Returns false if any of them remains.
 */
export async function pushWrites(
  context: SiteContext,
  state: PushState,
): Promise<boolean> {
  const failedIds = await context.database.read((sql) =>
    selectPendingIds(sql, context.siteId, { minFailureCount: 1 }),
  );
  const skippedIds = new Set(failedIds);
  await pushQueue(context, state, skippedIds);

  for (const id of failedIds) {
    const writes = await prepareSingleWrite(context, id);
    const results = (await sendBatch(context, state, writes)) ?? [];
    if ((await storeResults(context, writes, results)).length > 0) return false;
    skippedIds.delete(id);
  }
  // A write that has now succeeded may have a later edit behind it.
  if (failedIds.length > 0) await pushQueue(context, state, skippedIds);
  return skippedIds.size === 0;
}
