import { createLogEntry } from "./createLogEntry";
import type { StoredRecord, WriteContext, WriteDecision } from "./types";

/** Takes `deletedRecords` out of the trash in the caller's name. */
export function restoreRecords(
  deletedRecords: StoredRecord[],
  { member, serverTime, allocateVersion, createUuid }: WriteContext,
): Omit<WriteDecision, "result"> {
  const restorations = deletedRecords.map((previous) => {
    const record = {
      ...previous,
      version: allocateVersion(),
      updatedAt: serverTime,
      updatedBy: member.id,
      deletedAt: null,
    };
    const logEntry = createLogEntry(
      {
        writeId: createUuid(),
        memberId: member.id,
        updatedAt: serverTime,
        status: 200,
      },
      previous,
      record,
    );
    return { record, logEntry };
  });
  return {
    changedRecords: restorations.map(({ record }) => record),
    logEntries: restorations.map(({ logEntry }) => logEntry),
  };
}
