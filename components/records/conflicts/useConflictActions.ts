import { DomainError, setValueAtPath } from "@taktwell/domain";

import { buildUpdate, useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import type { RecordEdit } from "@/services/database/writeRecords";
import type { OpenConflict } from "@/services/sync/syncOverview";
import { getCurrentInstant } from "@/utils/dates";

/** Returns null when the item or cell that held the value no longer exists. */
function buildRestoration({
  conflict,
  record,
}: OpenConflict): RecordEdit | null {
  const { id, data } = record;
  const { kind, path, replacedValue } = conflict.data;
  if (kind === "deleted_after_edit") return { kind: "restore", id };
  try {
    const editedData = setValueAtPath(data, path, replacedValue);
    return { kind: "update", id, seenData: data, editedData };
  } catch (error) {
    if (error instanceof DomainError) return null;
    throw error;
  }
}

/** Either action settles the conflict for everyone. */
export function useConflictActions(openConflict: OpenConflict) {
  const { clock } = useServices();
  const { writeEdits } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const showToast = useToast();
  const { conflict } = openConflict;

  const getResolution = () => ({ resolvedAt: getCurrentInstant(clock) });

  return {
    async restoreValue(): Promise<void> {
      const restoration = buildRestoration(openConflict);
      if (!restoration) {
        const message =
          "The part that held this value was removed. Copy the text to keep it.";
        showToast({ message, isError: true });
      } else if (
        await writeEdits([restoration, buildUpdate(conflict, getResolution())])
      ) {
        showToast({ message: "Restored" });
      }
    },

    dismissConflict: () =>
      updateWithUndo(conflict, getResolution(), "Dismissed"),
  };
}
