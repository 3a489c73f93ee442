import { isJsonEqual } from "../records";
import {
  createDeletionConflicts,
  createFieldConflicts,
} from "./createConflicts";
import { hasSameContent, type MergedWrite } from "./mergeWrite";
import { getTypeRules } from "./typeRules";
import type {
  IncomingWrite,
  RecordChange,
  StoredRecord,
  WriteContext,
} from "./types";

interface WriteOutcome extends MergedWrite, RecordChange {
  write: IncomingWrite;
  /** Loaded only for a deletion. */
  descendants: StoredRecord[];
  deletedAncestors: StoredRecord[];
}

/** The edit arrived first: returns the members whose edits the deleter had not seen. */
function findUnseenEditors(
  { write, stored, isDeletion, descendants }: WriteOutcome,
  deleterId: string,
): string[] {
  if (!stored || !isDeletion) return [];
  const isUnseen = (record: StoredRecord) =>
    write.seenVersion === undefined
      ? record.updatedAt > write.updatedAt
      : record.version > write.seenVersion;
  const editorIds = descendants
    .filter(
      ({ type, deletedAt }) => !deletedAt && !getTypeRules(type).isBookkeeping,
    )
    .filter((record) => record.updatedBy !== deleterId && isUnseen(record))
    .map(({ updatedBy }) => updatedBy);
  const hasSeenRecord =
    isJsonEqual(stored.data, write.base?.data) ||
    isJsonEqual(stored.data, write.data);
  return hasSeenRecord ? editorIds : [stored.updatedBy, ...editorIds];
}

/** The deletion arrived first: returns the deleted records that hide the incoming edit. */
function findHidingRecords(
  { write, merged, deletedAncestors }: WriteOutcome,
  editorId: string,
): StoredRecord[] {
  if (write.deletedAt || (write.base && hasSameContent(write, write.base))) {
    return [];
  }
  // A device's queue can deliver its own deletion of a parent before its edit of the child.
  const ancestors = deletedAncestors.filter(
    ({ updatedBy }) => updatedBy !== editorId,
  );
  return merged.deletedAt ? [merged, ...ancestors] : ancestors;
}

function hasLostMerge({
  write,
  merged,
  winner,
  fieldConflicts,
}: WriteOutcome): boolean {
  const hasLostDeletion =
    write.deletedAt !== null && merged.deletedAt === null && !write.base;
  return winner === "stored" && (fieldConflicts.length > 0 || hasLostDeletion);
}

/** Creates the conflict records for everything that the write replaced, hid or lost. */
export async function findConflicts(
  outcome: WriteOutcome,
  context: WriteContext,
): Promise<{ conflicts: StoredRecord[]; hasIncomingLost: boolean }> {
  const { stored, merged } = outcome;
  if (getTypeRules(merged.type).isBookkeeping) {
    return { conflicts: [], hasIncomingLost: false };
  }
  const memberId = context.member.id;
  const conflicts = stored
    ? createFieldConflicts(outcome, stored, context)
    : [];
  const editorIds = findUnseenEditors(outcome, memberId);
  conflicts.push(
    ...(await createDeletionConflicts(merged, editorIds, context)),
  );
  const hidingRecords = findHidingRecords(outcome, memberId);
  for (const record of hidingRecords) {
    conflicts.push(
      ...(await createDeletionConflicts(record, [memberId], context)),
    );
  }
  return {
    conflicts,
    hasIncomingLost: hidingRecords.length > 0 || hasLostMerge(outcome),
  };
}
