import { selectIsSignInRequired, selectSyncStatus } from "@/store/syncSlice";

import { useSite } from "./useSite";
import { useAppSelector } from "./useStore";

/** The sync state of the active site. `status` is undefined for a local-only site. */
export function useSyncState() {
  const { id, isShared } = useSite().site;
  const status = useAppSelector((state) => selectSyncStatus(state, id));
  const isSignInRequired = useAppSelector(selectIsSignInRequired);
  return { isShared, isSignInRequired, status };
}
