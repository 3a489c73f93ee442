import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { View } from "react-native";

import { ExportSheet } from "@/components/records/ExportSheet";
import { DueAudits } from "@/components/reminders/DueAudits";
import { TabScreen } from "@/components/shell/TabScreen";
import { Chip } from "@/components/ui/Chip";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ActionTiles } from "@/components/work/ActionTiles";
import { ApprovalList } from "@/components/work/ApprovalList";
import { WorkActionList } from "@/components/work/WorkActionList";
import { ACTION_STATE_LABELS } from "@/config/actions";
import { useSite } from "@/hooks/useSite";
import { useToday } from "@/hooks/useToday";
import type { ActionFilter } from "@/services/actions/actionQueries";
import { createActionsExport } from "@/services/export/createActionsExport";
import { useCountPendingApprovalsQuery } from "@/store/workApi";
import type { TabParamList } from "@/types/navigation";
import { joinDetails } from "@/utils/text";

const STATE_PARAMS = ["overdue", "due_today", "done"] as const;

export function WorkScreen({
  route: { params = {} },
  navigation,
}: BottomTabScreenProps<TabParamList, "Work">) {
  const { site, getMemberName } = useSite();
  const today = useToday();
  const { data: approvalCount = 0 } = useCountPendingApprovalsQuery();
  const [isExporting, setIsExporting] = useState(false);

  // A link can hold any text, so unknown values fall back to the defaults.
  const view = params.view === "approvals" ? "approvals" : "actions";
  const isOwnScope = params.scope === "mine";
  const filter: ActionFilter = {
    today,
    state: STATE_PARAMS.find((state) => state === params.filter) ?? "open",
    ownerId: isOwnScope ? site.memberId : undefined,
  };
  const filterText = joinDetails(
    ACTION_STATE_LABELS[filter.state],
    isOwnScope && getMemberName(site.memberId),
  );

  const actionsHeader = (
    <View className="gap-2">
      <ActionTiles
        filter={filter}
        onChangeState={(state) =>
          navigation.setParams({ filter: state === "open" ? undefined : state })
        }
      />
      <View className="-mb-1 flex-row flex-wrap gap-x-2">
        <Chip
          label="Everyone’s"
          isSelected={!isOwnScope}
          onPress={() => navigation.setParams({ scope: "everyone" })}
        />
        <Chip
          label="Mine"
          isSelected={isOwnScope}
          onPress={() => navigation.setParams({ scope: "mine" })}
        />
      </View>
      <DueAudits filter={filter} />
    </View>
  );

  return (
    <TabScreen
      title="Work"
      action={
        view === "actions"
          ? {
              icon: Share,
              label: "Export",
              onPress: () => setIsExporting(true),
            }
          : undefined
      }
    >
      <View className="w-full max-w-[720px] self-center px-4 pb-3 pt-4">
        <SegmentedControl<typeof view>
          options={[
            { value: "actions", label: "Actions" },
            {
              value: "approvals",
              label: joinDetails(
                "Approvals",
                approvalCount > 0 && String(approvalCount),
              ),
            },
          ]}
          value={view}
          onChange={(nextView) => navigation.setParams({ view: nextView })}
        />
      </View>
      {view === "approvals" ? (
        <ApprovalList />
      ) : (
        <WorkActionList
          filter={filter}
          header={actionsHeader}
          onClearFilters={() =>
            navigation.setParams({ filter: undefined, scope: "everyone" })
          }
        />
      )}
      {isExporting && (
        <ExportSheet
          exportable={createActionsExport(filter, filterText)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </TabScreen>
  );
}
