import { isJsonEqual } from "@taktwell/domain";

import type { RecordEdit } from "@/services/database/applyEdit";
import { loadRecordTrees } from "@/services/database/recordTrees";
import { findAffectedRoots } from "@/services/database/summaries/staleSummaries";
import { getToolDefinition } from "@/services/tools";
import type { Hashing, SqlConnection } from "@/services/types";
import type { SiteRecord } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

import { buildVoidEdit } from "./buildVoidEdit";

/** Returns each signature of `rootIds` that no void record names, with the current content that it covers. */
async function loadCoveredContent(
  sql: SqlConnection,
  siteId: string,
  rootIds: string[],
) {
  const trees = await loadRecordTrees(sql, siteId, rootIds);
  return trees.flatMap((tree) => {
    const definition = getToolDefinition(tree.root.type);
    if (definition.hasOwnSigningFlow) return [];
    const voidedIds = listDescendants(tree, "signature_void").map(
      ({ data }) => data.signatureId,
    );
    return listDescendants(tree, "signature")
      .filter(({ id }) => !voidedIds.includes(id))
      .map((signature) => ({
        signature,
        content: definition.getSignedContent?.(
          tree,
          signature.data.signedSections,
        ),
      }));
  });
}

/** Filters in SQL, so that a write to an unsigned or unlocked record loads no tree. */
async function findSignedRootIds(
  sql: SqlConnection,
  rootIds: string[],
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ rootId: string }>(
    `SELECT DISTINCT signature.parent_id AS rootId
     FROM json_each(?) AS root
     CROSS JOIN records AS signature INDEXED BY records_by_parent
       ON signature.parent_id = root.value AND signature.type = 'signature'
     WHERE NOT EXISTS (
       SELECT 1 FROM records AS void INDEXED BY records_by_parent
       WHERE void.parent_id = root.value AND void.type = 'signature_void'
         AND void.data ->> 'signatureId' = signature.id
     )`,
    [JSON.stringify(rootIds)],
  );
  return rows.map(({ rootId }) => rootId);
}

/**
 * Call it before `records` are stored, and the returned function afterwards, in
 * one transaction. That function returns a void record for each signature whose
 * covered content the write changed.
 *
 * A mismatch alone never produces a void record, because the content may not
 * have synced yet. A local change always does, even one that restores the signed
 * content, so undoing a colleague's edit cannot revive the signature.
 */
export async function trackSignedContent(
  sql: SqlConnection,
  siteId: string,
  records: SiteRecord[],
  hashing: Pick<Hashing, "createUuid">,
): Promise<() => Promise<RecordEdit[]>> {
  const affectedRoots = await findAffectedRoots(sql, siteId, records);
  const rootIds = await findSignedRootIds(sql, [...affectedRoots.keys()]);
  if (rootIds.length === 0) return async () => [];

  const previousContentById = new Map(
    (await loadCoveredContent(sql, siteId, rootIds)).map(
      ({ signature, content }) => [signature.id, content],
    ),
  );
  return async () =>
    (await loadCoveredContent(sql, siteId, rootIds))
      .filter(
        ({ signature: { id }, content }) =>
          previousContentById.has(id) &&
          !isJsonEqual(previousContentById.get(id), content),
      )
      .map(({ signature }) => buildVoidEdit(signature, hashing.createUuid()));
}
