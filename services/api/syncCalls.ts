import type { ApiSchemas, SiteRecord } from "@/types/records";

import { createUnexpectedResponseError } from "./ApiError";
import { type ApiClient, REQUEST_TIMEOUT_MS } from "./createApiClient";

/** Allows a full page or batch on a weak signal. */
const TRANSFER_TIMEOUT_MS = 60_000;

export interface ChangesRequest {
  /** Null pulls from the start. */
  cursor: string | null;
  /** Above 0, the server holds the request until something changes. */
  timeoutSec: number;
  signal?: AbortSignal;
}

export async function fetchChanges(
  client: ApiClient,
  siteId: string,
  { cursor, timeoutSec, signal }: ChangesRequest,
): Promise<ApiSchemas["ChangesResponse"]> {
  const { data, status } = await client.get<ApiSchemas["ChangesResponse"]>(
    `/sites/${siteId}/changes`,
    {
      params: { since: cursor, timeoutSec: timeoutSec || undefined },
      timeout:
        timeoutSec > 0
          ? timeoutSec * 1000 + REQUEST_TIMEOUT_MS
          : TRANSFER_TIMEOUT_MS,
      signal,
    },
  );
  if (!Array.isArray(data.records)) throw createUnexpectedResponseError(status);
  return data;
}

/** After `cursor_reset`: the server has lost the versions above the result. */
export async function fetchRestoredVersion(
  client: ApiClient,
  siteId: string,
  cursor: string,
): Promise<number> {
  const { data, status } = await client.get<ApiSchemas["RestorePointResponse"]>(
    `/sites/${siteId}/restore-point`,
    { params: { since: cursor } },
  );
  if (!Number.isInteger(data.restoredVersion))
    throw createUnexpectedResponseError(status);
  return data.restoredVersion;
}

/** Returns the record of a write that the server stored as sent. */
function buildStoredRecord(
  write: ApiSchemas["RecordWrite"],
  siteId: string,
  memberId: string,
  version: number,
): ApiSchemas["RecordEnvelope"] {
  return {
    type: write.type,
    id: write.id,
    siteId,
    parentId: write.parentId,
    version,
    createdAt: write.createdAt,
    createdBy: memberId,
    updatedAt: write.updatedAt,
    updatedBy: memberId,
    deletedAt: write.deletedAt,
    data: write.data,
  };
}

/** Each accepted write's result has a `record`, although the server omits those that it stored as sent. */
export async function sendWrites(
  client: ApiClient,
  siteId: string,
  writes: ApiSchemas["RecordWrite"][],
): Promise<ApiSchemas["PushResponse"]> {
  const { data, status } = await client.post<ApiSchemas["PushResponse"]>(
    `/sites/${siteId}/changes`,
    { writes },
    { timeout: TRANSFER_TIMEOUT_MS, headers: { Prefer: "return=minimal" } },
  );
  if (!Array.isArray(data.results) || data.results.length !== writes.length) {
    throw createUnexpectedResponseError(status);
  }
  const results = data.results.map(({ version, ...result }, index) => {
    const write = writes[index];
    if (!write || version === undefined) return result;
    const record = buildStoredRecord(write, siteId, data.memberId, version);
    return { ...result, record };
  });
  return { ...data, results };
}

/** Covers the record and its descendants, newest first. */
export async function fetchHistory(
  client: ApiClient,
  { type, id, siteId }: Pick<SiteRecord, "type" | "id" | "siteId">,
  cursor: string | null,
): Promise<ApiSchemas["HistoryResponse"]> {
  const { data, status } = await client.get<ApiSchemas["HistoryResponse"]>(
    `/records/${type}/${id}/history`,
    { params: { siteId, cursor, includeDescendants: true } },
  );
  if (!Array.isArray(data.entries)) throw createUnexpectedResponseError(status);
  return data;
}
