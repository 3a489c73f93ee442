import { useIsFocused } from "@react-navigation/native";

import { useToday } from "@/hooks/useToday";
import { useGetMachineOverviewQuery } from "@/store/machinesApi";

/** Keeps the overview current while the screen is focused. */
export function useMachineOverview(machineId: string) {
  const { data, isError, refetch } = useGetMachineOverviewQuery(
    { machineId, today: useToday() },
    { skip: !useIsFocused() },
  );
  return { overview: data, isError, refetch };
}
