import type { SiteRecord } from "@/types/records";

import {
  buildUpdate,
  type DataChange,
  useRecordWriter,
} from "./useRecordWriter";
import { useToast } from "./useToast";

/** Returns an `updateRecord` that shows `message` with Undo, for removing a list item. */
export function useUndoableUpdate() {
  const { writeEdits } = useRecordWriter();
  const showToast = useToast();
  return async <Target extends SiteRecord>(
    record: Target,
    change: DataChange<Target["data"]>,
    message: string,
  ): Promise<boolean> => {
    const edit = buildUpdate(record, change);
    const isSaved = await writeEdits([edit]);
    if (isSaved && edit.kind === "update") {
      const inverseEdit = {
        ...edit,
        seenData: edit.editedData,
        editedData: edit.seenData,
      };
      showToast({
        message,
        action: {
          label: "Undo",
          onPress: () => void writeEdits([inverseEdit]),
        },
      });
    }
    return isSaved;
  };
}
