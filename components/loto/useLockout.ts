import { type LockoutState, sumValues } from "@taktwell/domain";
import { useMemo } from "react";

import { useActiveLockouts } from "@/hooks/useActiveLockouts";
import { useSite } from "@/hooks/useSite";
import type { RecordSyncState } from "@/services/sync/syncQueries";
import {
  getLockoutState,
  listStateRecords,
  type RunTree,
} from "@/services/tools/loto/getLockoutState";
import type { ReleaseContext } from "@/services/tools/loto/lockoutBlockers";
import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";
import { useGetSyncStatesQuery } from "@/store/syncApi";

export interface LockoutView {
  tree: RunTree;
  lockout: LockoutState;
  /** Of the run and its state records. An id is absent while its state loads. */
  syncStates: Record<string, RecordSyncState>;
  /** The server has every state record, and a full pull has followed. */
  isConfirmed: boolean;
  otherLockouts: LockoutDetail[];
  releaseContext: ReleaseContext;
}

/** Returns the active lockouts of a procedure or of its machine. */
export function useEquipmentLockouts(
  procedureId: string,
  machineId: string | null | undefined,
) {
  const { lockouts, isLoading } = useActiveLockouts();
  return {
    isLoading,
    lockouts: lockouts.filter(
      (lockout) =>
        lockout.procedureId === procedureId ||
        (!!machineId && lockout.machineId === machineId),
    ),
  };
}

export function useLockout(tree: RunTree): LockoutView {
  const { site, getMemberName } = useSite();
  const { id, data } = tree.root;
  const lockout = useMemo(() => getLockoutState(tree), [tree]);
  const stateIds = listStateRecords(tree).map((record) => record.id);
  const { data: syncStates = {} } = useGetSyncStatesQuery([id, ...stateIds]);
  const otherLockouts = useEquipmentLockouts(
    data.procedureId,
    data.procedure.machineId,
  ).lockouts.filter(({ runId }) => runId !== id);
  return {
    tree,
    lockout,
    syncStates,
    isConfirmed:
      !site.isShared ||
      stateIds.every((stateId) => syncStates[stateId] === "confirmed"),
    otherLockouts,
    releaseContext: {
      memberId: site.memberId,
      otherLockCount: sumValues(
        otherLockouts.map(({ lockCount }) => lockCount),
      ),
      getMemberName,
    },
  };
}
