import {
  checkChange,
  checkIdentity,
  checkMutability,
  checkRole,
  requireAncestors,
  requireData,
} from "./checkWrite";
import { createLogEntry } from "./createLogEntry";
import { findConflicts } from "./findConflicts";
import { hasSameContent, mergeWrite } from "./mergeWrite";
import { normalizeWrite } from "./normalizeWrite";
import { restoreRecords } from "./restoreRecords";
import { getTypeRules } from "./typeRules";
import type {
  IncomingWrite,
  RecordWithData,
  WriteContext,
  WriteDecision,
  WriteResult,
} from "./types";
import { WriteRejection } from "./WriteRejection";

/** Applies the sync rules to one write. It stores nothing. */
export async function decideWrite(
  write: IncomingWrite,
  context: WriteContext,
): Promise<WriteDecision> {
  const { reader } = context;
  const record = await reader.getRecord(write.id);
  // A resend is answered first, because its author may have been demoted since.
  const status =
    record && (await reader.getWriteStatus(write.id, write.writeId));
  if (status) return createEmptyDecision({ status, record });

  try {
    checkRole(context);
    const stored = record && requireData(record);
    if (stored) checkIdentity(write, stored);
    return await acceptWrite(normalizeWrite(write, context), stored, context);
  } catch (error) {
    if (!(error instanceof WriteRejection)) throw error;
    const { code, message } = error;
    return createEmptyDecision({
      status: error.status,
      error: { code, message },
    });
  }
}

function createEmptyDecision(result: WriteResult): WriteDecision {
  return { result, changedRecords: [], logEntries: [] };
}

async function acceptWrite(
  write: IncomingWrite,
  stored: RecordWithData | undefined,
  context: WriteContext,
): Promise<WriteDecision> {
  checkMutability(write, stored);
  const ancestors = await requireAncestors(write, context);
  const { merged, winner, fieldConflicts } = mergeWrite(write, stored, context);
  const isUnchanged = stored !== undefined && hasSameContent(merged, stored);
  const isDeletion = stored?.deletedAt === null && merged.deletedAt !== null;
  const descendants = isDeletion
    ? await context.reader.getDescendants(write.id)
    : [];
  if (!isUnchanged) {
    await checkChange({ stored, merged, isDeletion }, descendants, context);
  }
  const record = isUnchanged
    ? stored
    : { ...merged, version: context.allocateVersion() };

  const deletedAncestors = isUnchanged
    ? []
    : ancestors.filter(({ deletedAt }) => deletedAt);
  const isRestoring = getTypeRules(write.type).shouldRestoreAncestors?.(merged);
  const restoration = restoreRecords(
    isRestoring ? deletedAncestors : [],
    context,
  );
  const { conflicts, hasIncomingLost } = await findConflicts(
    {
      merged,
      winner,
      fieldConflicts,
      write,
      stored,
      isDeletion,
      descendants,
      deletedAncestors: isRestoring ? [] : deletedAncestors,
    },
    context,
  );

  const status = hasIncomingLost ? 409 : 200;
  const { writeId, updatedAt } = write;
  const logEntry = createLogEntry(
    { writeId, updatedAt, memberId: context.member.id, status },
    stored,
    record,
  );
  return {
    result: { status, record },
    changedRecords: [
      ...(isUnchanged ? [] : [record]),
      ...restoration.changedRecords,
      ...conflicts,
    ],
    logEntries: [logEntry, ...restoration.logEntries],
  };
}
