import { useIsFocused } from "@react-navigation/native";
import { getShiftState } from "@taktwell/domain";

import { useActiveLockouts } from "@/hooks/useActiveLockouts";
import { useMachines } from "@/hooks/useMachines";
import { useTodayOee } from "@/hooks/useOeeAnalysis";
import { useListLiveShiftsQuery } from "@/store/oeeApi";

import type { MachineEntry } from "./MachineRow";

/** Joins each machine with its state and today's OEE; `entries` is undefined while loading. */
export function useMachineEntries() {
  const machinesQuery = useMachines();
  const isPaused = !useIsFocused();
  const liveQuery = useListLiveShiftsQuery({}, { skip: isPaused });
  const todayQuery = useTodayOee();
  const lockoutsQuery = useActiveLockouts({ isPaused });
  const failedQueries = [
    machinesQuery,
    liveQuery,
    todayQuery,
    lockoutsQuery,
  ].filter(({ isError }) => isError);
  const liveShifts = liveQuery.data;

  const entries =
    liveShifts &&
    machinesQuery.machines?.map((machine): MachineEntry => {
      const liveShift = liveShifts.find(
        ({ machineId }) => machineId === machine.id,
      );
      const today = todayQuery.analysis?.machines.find(
        (entry) => entry.machine.id === machine.id,
      );
      return {
        machine,
        state: liveShift ? getShiftState(liveShift) : "idle",
        isLockedOut: lockoutsQuery.lockouts.some(
          ({ machineId }) => machineId === machine.id,
        ),
        isLockoutKnown: !lockoutsQuery.isLoading,
        todayOee: today?.result.oee ?? null,
      };
    });

  return {
    entries,
    isError: failedQueries.length > 0,
    refetch: () => failedQueries.forEach((query) => query.refetch()),
  };
}
