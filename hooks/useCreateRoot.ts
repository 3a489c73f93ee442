import type { RootType } from "@/config/tools";
import type { NewRecord } from "@/types/records";

import { useAppNavigation, useOpenRecord } from "./useAppNavigation";
import { useRecordWriter } from "./useRecordWriter";

/** Returns a function that stores a new root, opens its screen, and resolves to whether it was stored. */
export function useCreateRoot() {
  const navigation = useAppNavigation();
  const { createRecord } = useRecordWriter();
  const openRecord = useOpenRecord();
  return async (root: NewRecord<RootType>): Promise<boolean> => {
    // The second tap of a double tap finds the screen covered by the first record.
    if (!navigation.isFocused()) return false;
    const id = await createRecord(root);
    if (id) openRecord({ type: root.type, id });
    return id !== null;
  };
}
