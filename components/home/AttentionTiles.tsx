import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";

import { CountTile } from "@/components/ui/CountTile";
import { ErrorState } from "@/components/ui/ErrorState";
import { useAppNavigation, useOpenRecord } from "@/hooks/useAppNavigation";
import { useToday } from "@/hooks/useToday";
import {
  ALERT_STATUS,
  type HomeOverview,
} from "@/services/home/loadHomeOverview";
import {
  useCountActionsQuery,
  useCountPendingApprovalsQuery,
} from "@/store/workApi";
import type { WorkParams } from "@/types/navigation";

export function AttentionTiles({ overview }: { overview: HomeOverview }) {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const options = { skip: !useIsFocused() };
  const overdueQuery = useCountActionsQuery(
    { state: "overdue", today: useToday() },
    options,
  );
  const approvalQuery = useCountPendingApprovalsQuery(undefined, options);
  const { alertCount, onlyAlertId } = overview;
  const overdueCount = overdueQuery.data;
  const approvalCount = approvalQuery.data;

  const failedQueries = [overdueQuery, approvalQuery].filter(
    ({ isError }) => isError,
  );
  if (failedQueries.length > 0) {
    return (
      <ErrorState
        onRetry={() => failedQueries.forEach((query) => query.refetch())}
      />
    );
  }
  if (overdueCount === undefined || approvalCount === undefined) {
    // Reserves the row's height, so that the tool tiles do not shift during a tap.
    return <View className="h-16 rounded-2xl bg-neutral-soft" />;
  }

  const openWork = (params: WorkParams) =>
    navigation.navigate("Tabs", { screen: "Work", params });

  function openAlerts() {
    if (onlyAlertId) openRecord({ type: "characteristic", id: onlyAlertId });
    else navigation.navigate("SpcList", { status: ALERT_STATUS });
  }

  return (
    <View className="flex-row gap-2">
      <CountTile
        count={alertCount}
        label={alertCount === 1 ? "SPC alert" : "SPC alerts"}
        tone="danger"
        onPress={openAlerts}
      />
      <CountTile
        count={overdueCount}
        label="Overdue"
        tone="danger"
        onPress={() =>
          openWork({ view: "actions", filter: "overdue", scope: "everyone" })
        }
      />
      <CountTile
        count={approvalCount}
        label="To sign"
        tone="info"
        onPress={() => openWork({ view: "approvals" })}
      />
    </View>
  );
}
