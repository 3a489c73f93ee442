import {
  type AssistantRecordType,
  type AssistantSubject,
  type FindingContext,
  toFindingLabel,
} from "@taktwell/domain";
import { lte, sql, type SQL } from "drizzle-orm";

import { records } from "../../database/tables/records";
import { ApiError } from "../../http/ApiError";
import type { LoadedRecord, SiteReader } from "../createSiteReader";
import type { AssistantRequest } from "../requestSchemas";
import { getRangeBounds } from "./rangeBounds";

const MAX_ROOT_COUNT = 1000;
export const MAX_HISTORY_COUNT = 1000;

export interface AnalysisScope extends AssistantRequest {
  reader: SiteReader;
  context: FindingContext;
}

/** `data` and `rows` are what a prompt quotes. */
export interface LoadedSubject extends AssistantSubject {
  data: object;
  rows?: { data: object }[];
}

/** Matches a record that existed by the range's end and that, or whose child, changed since its start. */
function matchActiveInRange({
  range,
  context,
}: AnalysisScope): SQL | undefined {
  if (!range) return undefined;
  const { startMs, endMs } = getRangeBounds(range, context.timeZone);
  const start = new Date(startMs).toISOString();
  return sql`records.created_at < ${new Date(endMs).toISOString()}
    and (records.updated_at >= ${start} or exists (
      select 1 from records as child
      where child.parent_id = records.id and child.site_id = records.site_id
        and child.type <> 'ai_note' and child.updated_at >= ${start}))`;
}

/** Returns the requested record, or for a range the records that match `rangeCondition`. */
export async function loadRoots<Type extends AssistantRecordType>(
  scope: AnalysisScope,
  type: Type,
  rangeCondition = matchActiveInRange(scope),
): Promise<LoadedRecord<Type>[]> {
  const { reader, recordId } = scope;
  const roots = await reader.listRecords(
    type,
    recordId
      ? { ids: [recordId] }
      : { condition: rangeCondition, limit: MAX_ROOT_COUNT + 1 },
  );
  if (recordId && roots.length === 0) {
    throw new ApiError("not_found", `record ${recordId} was not found`);
  }
  if (roots.length > MAX_ROOT_COUNT) {
    throw new ApiError(
      "limit_exceeded",
      `range must hold at most ${MAX_ROOT_COUNT} ${type} records`,
    );
  }
  return roots;
}

/** Adds to each root what the rules of every tool need. */
export async function completeSubjects<Root extends { id: string }>(
  { reader }: AnalysisScope,
  type: AssistantRecordType,
  roots: Root[],
  getTitle: (root: Root) => string,
) {
  const listActions = await reader.loadChildren("action", roots);
  return roots.map((root) => ({
    ...root,
    record: { type, id: root.id, title: toFindingLabel(getTitle(root)) },
    actions: listActions(root.id),
  }));
}

export async function loadSubjects<Type extends AssistantRecordType>(
  scope: AnalysisScope,
  type: Type,
  getTitle: (data: LoadedRecord<Type>["data"]) => string,
) {
  const roots = await loadRoots(scope, type);
  return completeSubjects(scope, type, roots, ({ data }) => getTitle(data));
}

/**
 * Returns a lookup of the data of the records created before a root, newest
 * first. Only trend rules read it. `roots` must be newest first.
 */
export async function loadHistory<Type extends AssistantRecordType>(
  { reader, kind }: AnalysisScope,
  type: Type,
  [newestRoot]: { createdAt: string }[],
) {
  const history =
    kind === "trend" && newestRoot
      ? await reader.listRecords(type, {
          condition: lte(records.createdAt, new Date(newestRoot.createdAt)),
          limit: MAX_HISTORY_COUNT,
        })
      : [];
  return (root: { createdAt: string }) =>
    history
      .filter(({ createdAt }) => createdAt < root.createdAt)
      .map(({ data }) => data);
}

/** Returns a lookup of the data of linked records. A trashed or unknown id gives undefined. */
export async function loadLinkedData<Type extends AssistantRecordType>(
  { reader }: AnalysisScope,
  type: Type,
  ids: (string | null | undefined)[],
) {
  const linkedRecords = await reader.listRecords(type, {
    ids: ids.flatMap((id) => id ?? []),
  });
  return (linkedId: string | null | undefined) =>
    linkedRecords.find(({ id }) => id === linkedId)?.data;
}
