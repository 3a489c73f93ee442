import { isLockoutActive } from "@taktwell/domain";

import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";
import { useListLockoutsQuery } from "@/store/lotoApi";
import { useGetSyncStatesQuery } from "@/store/syncApi";

/**
 * Returns the site's active lockouts, newest first. A released or cancelled run
 * is included until a sync has confirmed that no other lock is on.
 */
export function useActiveLockouts(): LockoutDetail[] {
  const { data: lockouts = [], isLoading } = useListLockoutsQuery();
  const endedRecordIds = lockouts.flatMap(({ state, stateRecordIds }) =>
    isLockoutActive(state) ? [] : stateRecordIds,
  );
  const { data: syncStates } = useGetSyncStatesQuery(endedRecordIds, {
    skip: isLoading,
  });
  // While the ids change, `data` is the previous result, so a new release stays listed.
  const isUnconfirmed = (id: string) =>
    syncStates !== undefined && syncStates[id] !== "confirmed";
  return lockouts.filter(
    ({ state, stateRecordIds }) =>
      isLockoutActive(state) || stateRecordIds.some(isUnconfirmed),
  );
}
