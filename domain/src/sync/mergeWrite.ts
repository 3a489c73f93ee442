import { isJsonEqual } from "../records";
import { findLimitViolation } from "./findLimitViolation";
import {
  mergeRecordData,
  type FieldConflict,
  type MergeResult,
  type MergeSide,
} from "./mergeRecordData";
import type {
  IncomingWrite,
  RecordContent,
  RecordWithData,
  WriteContext,
} from "./types";

type MergeContext = Pick<
  WriteContext,
  "siteId" | "member" | "serverTime" | "findSchemaViolation"
>;

export interface MergedWrite {
  merged: RecordWithData;
  winner: MergeSide;
  fieldConflicts: FieldConflict[];
}

export function hasSameContent(
  left: RecordContent,
  right: RecordContent,
): boolean {
  return (
    (left.deletedAt === null) === (right.deletedAt === null) &&
    isJsonEqual(left.data, right.data)
  );
}

function mergeData(
  { type, base, data }: IncomingWrite,
  stored: RecordWithData,
  winner: MergeSide,
  { findSchemaViolation }: MergeContext,
): MergeResult {
  if (isJsonEqual(data, stored.data)) return { data, conflicts: [] };
  if (base) {
    if (isJsonEqual(base.data, stored.data)) return { data, conflicts: [] };
    const result = mergeRecordData(base.data, data, stored.data, winner);
    const violation =
      findLimitViolation(type, result.data) ??
      findSchemaViolation(type, result.data);
    if (!violation) return result;
  }
  const [winningValue, replacedValue] =
    winner === "incoming" ? [data, stored.data] : [stored.data, data];
  return {
    data: winningValue,
    conflicts: [{ path: [], replacedValue, winningValue }],
  };
}

/** Deletion is a boolean field, so two sides that both change it agree. */
function mergeDeletedAt(
  { base, deletedAt }: IncomingWrite,
  stored: RecordWithData,
  winner: MergeSide,
  serverTime: string,
): string | null {
  const isTakenFromIncoming = base
    ? (base.deletedAt === null) !== (deletedAt === null)
    : winner === "incoming";
  if (!isTakenFromIncoming) return stored.deletedAt;
  return deletedAt === null ? null : (stored.deletedAt ?? serverTime);
}

/** Combines a write with the stored record. `merged.version` is not yet allocated. */
export function mergeWrite(
  write: IncomingWrite,
  stored: RecordWithData | undefined,
  context: MergeContext,
): MergedWrite {
  const { siteId, member, serverTime } = context;
  if (!stored) {
    const merged = {
      type: write.type,
      id: write.id,
      siteId,
      parentId: write.parentId,
      version: 0,
      createdAt: write.createdAt,
      createdBy: member.id,
      updatedAt: write.updatedAt,
      updatedBy: member.id,
      deletedAt: write.deletedAt && serverTime,
      data: write.data,
    };
    return { merged, winner: "incoming", fieldConflicts: [] };
  }

  const winner = write.updatedAt >= stored.updatedAt ? "incoming" : "stored";
  const { data, conflicts } = mergeData(write, stored, winner, context);
  const deletedAt = mergeDeletedAt(write, stored, winner, serverTime);
  const merged = {
    ...stored,
    data,
    deletedAt,
    updatedAt: winner === "incoming" ? write.updatedAt : stored.updatedAt,
    // While a record is in the trash, updatedBy is the member who deleted it.
    updatedBy: stored.deletedAt && deletedAt ? stored.updatedBy : member.id,
  };
  return { merged, winner, fieldConflicts: conflicts };
}
