import Eye from "lucide-react-native/icons/eye";

import { RecordLoader } from "@/components/records/RecordLoader";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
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
        <EmptyState
          icon={Eye}
          tone="neutral"
          title="View only"
          message="Ask the site's owner to make you an editor."
        />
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
