import { RecordLoader } from "@/components/records/RecordLoader";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { ViewOnlyState } from "@/components/ui/ViewOnlyState";
import { useSite } from "@/hooks/useSite";
import { useListRecentShiftsQuery } from "@/store/oeeApi";
import type { ScreenProps } from "@/types/navigation";

import { LogShiftForm } from "./LogShiftForm";

export function LogShiftScreen({ route }: ScreenProps<"LogShift">) {
  const { machineId } = route.params;
  const { canEdit } = useSite();
  const {
    data: shifts,
    isError,
    refetch,
  } = useListRecentShiftsQuery({ machineId, limit: 2 });

  if (!canEdit) {
    return (
      <Screen title="Log a shift">
        <ViewOnlyState />
      </Screen>
    );
  }
  if (!shifts) {
    return (
      <Screen title="Log a shift">
        {isError ? <ErrorState onRetry={refetch} /> : <Skeleton />}
      </Screen>
    );
  }
  // The latest shift may be live, and nothing can be logged after that one.
  const lastShift = shifts.find(({ isClosed }) => isClosed);
  return (
    <RecordLoader type="machine" id={machineId}>
      {({ root }) => <LogShiftForm machine={root} lastShift={lastShift} />}
    </RecordLoader>
  );
}
