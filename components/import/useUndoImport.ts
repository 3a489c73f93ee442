import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useAppDispatch } from "@/hooks/useStore";
import { useToast } from "@/hooks/useToast";
import { buildUndoEdits } from "@/services/import/importEdits";
import { openActiveSite } from "@/store/openActiveSite";

/** Returns a function that moves an import to the trash, and resolves to whether it did. */
export function useUndoImport() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { writeEdits } = useRecordWriter();

  return async (importId: string): Promise<boolean> => {
    const { records } = await dispatch(openActiveSite());
    const [batch] = await records.getRecords([importId]);
    const isUndone =
      batch?.type === "import_batch" &&
      (await writeEdits(await buildUndoEdits(records, batch)));
    if (isUndone) showToast({ message: "The import was moved to the trash" });
    return isUndone;
  };
}
