import { isLockoutActive } from "@taktwell/domain";

import { useListLockoutsQuery } from "@/store/lotoApi";
import { useGetSyncStatesQuery } from "@/store/syncApi";

/**
 * Returns the site's active lockouts, newest first. A released or cancelled run
 * is included until a sync has confirmed that no other lock is on. While
 * `isLoading` or `isError`, the list does not prove that equipment is free.
 * With `isPaused`, nothing is queried and the last list is kept.
 */
export function useActiveLockouts({ isPaused = false } = {}) {
  const lockoutsQuery = useListLockoutsQuery(undefined, { skip: isPaused });
  const { data: lockouts = [], isError, refetch } = lockoutsQuery;
  const endedRecordIds = lockouts.flatMap(({ state, stateRecordIds }) =>
    isLockoutActive(state) ? [] : stateRecordIds,
  );
  const syncQuery = useGetSyncStatesQuery(endedRecordIds, {
    skip: lockoutsQuery.currentData === undefined,
  });
  // While the ids change, `data` is the previous result, so a new release stays listed.
  const isUnconfirmed = (id: string) =>
    syncQuery.data !== undefined && syncQuery.data[id] !== "confirmed";
  return {
    lockouts: lockouts.filter(
      ({ state, stateRecordIds }) =>
        isLockoutActive(state) || stateRecordIds.some(isUnconfirmed),
    ),
    isLoading:
      !isError && !syncQuery.isError && syncQuery.currentData === undefined,
    isError,
    refetch,
  };
}
