import type { JsonObject } from "../records";
import type { MergedWrite } from "./mergeWrite";
import type { StoredRecord, WriteContext } from "./types";

function createConflict(
  parentId: string,
  data: JsonObject,
  { siteId, member, serverTime, createUuid, allocateVersion }: WriteContext,
): StoredRecord {
  return {
    type: "conflict",
    id: createUuid(),
    siteId,
    parentId,
    version: allocateVersion(),
    createdAt: serverTime,
    createdBy: member.id,
    updatedAt: serverTime,
    updatedBy: member.id,
    deletedAt: null,
    data: { ...data, resolvedAt: null },
  };
}

export function createFieldConflicts(
  { winner, fieldConflicts }: MergedWrite,
  stored: StoredRecord,
  context: WriteContext,
): StoredRecord[] {
  const [winningMemberId, replacedMemberId] =
    winner === "incoming"
      ? [context.member.id, stored.updatedBy]
      : [stored.updatedBy, context.member.id];
  return fieldConflicts.map((conflict) =>
    createConflict(
      stored.id,
      {
        kind: "replaced_value",
        ...conflict,
        replacedMemberId,
        winningMemberId,
      },
      context,
    ),
  );
}

/** Creates one conflict on `deletedRecord` per editor who has no open one. */
export async function createDeletionConflicts(
  deletedRecord: StoredRecord,
  editorIds: string[],
  context: WriteContext,
): Promise<StoredRecord[]> {
  if (editorIds.length === 0) return [];
  const kind = "deleted_after_edit";
  const conflicts = await context.reader.getChildren(
    deletedRecord.id,
    "conflict",
  );
  const notifiedIds = conflicts
    .filter(({ data }) => data?.kind === kind && data.resolvedAt === null)
    .map(({ data }) => data?.replacedMemberId);
  return [...new Set(editorIds)]
    .filter((editorId) => !notifiedIds.includes(editorId))
    .map((replacedMemberId) =>
      createConflict(
        deletedRecord.id,
        {
          kind,
          path: [],
          replacedMemberId,
          winningMemberId: deletedRecord.updatedBy,
        },
        context,
      ),
    );
}
