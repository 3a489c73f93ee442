import type { RootType } from "@/config/tools";
import type { NewRecord } from "@/types/records";

import { useOpenRecord } from "./useAppNavigation";
import { useRecordWriter } from "./useRecordWriter";

/** Returns a function that stores a new root, opens its screen, and resolves to whether it was stored. */
export function useCreateRoot() {
  const { createRecord } = useRecordWriter();
  const openRecord = useOpenRecord();
  return async (root: NewRecord<RootType>): Promise<boolean> => {
    const id = await createRecord(root);
    if (id) openRecord({ type: root.type, id });
    return id !== null;
  };
}
