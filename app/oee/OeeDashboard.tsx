import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { OeeAnalysisCards } from "@/components/oee/OeeAnalysisCards";
import {
  PeriodChip,
  type PeriodChoice,
  usePeriod,
} from "@/components/oee/PeriodChip";
import { ExportSheet } from "@/components/records/ExportSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { SelectChip } from "@/components/ui/SelectChip";
import { Skeleton } from "@/components/ui/Skeleton";
import { TOOL_ICONS } from "@/config/toolIcons";
import { OEE_TOOL } from "@/config/tools/oee";
import { useMachines } from "@/hooks/useMachines";
import { useOeeAnalysis } from "@/hooks/useOeeAnalysis";
import { useSite } from "@/hooks/useSite";
import { createPeriodExport } from "@/services/export/oee/createPeriodExport";

const SITE_SCOPE_LABEL = "All machines";

export interface DashboardFilter {
  periodChoice: PeriodChoice;
  machineId?: string;
}

interface OeeDashboardProps {
  header: ReactNode;
  filter: DashboardFilter;
  onChangeFilter(filter: DashboardFilter): void;
  onLogShift(): void;
}

export function OeeDashboard({
  header,
  filter,
  onChangeFilter,
  onLogShift,
}: OeeDashboardProps) {
  const { canEdit } = useSite();
  const { machines = [] } = useMachines();
  const scope = {
    period: usePeriod(filter.periodChoice),
    machineId: filter.machineId,
  };
  const { analysis, isError, refetch } = useOeeAnalysis(scope);
  const [isExporting, setIsExporting] = useState(false);
  const scopeLabel =
    machines.find(({ id }) => id === filter.machineId)?.data.name ??
    SITE_SCOPE_LABEL;

  function renderAnalysis() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!analysis) return <Skeleton />;
    if (analysis.shifts.length > 0)
      return <OeeAnalysisCards analysis={analysis} />;
    const hasMachines = machines.length > 0;
    return (
      <EmptyState
        icon={TOOL_ICONS.shift_log}
        tone={OEE_TOOL.tone}
        title={
          hasMachines ? "No shifts in this period" : "Start with a machine"
        }
        message={OEE_TOOL.description}
      >
        {canEdit && (
          <Button
            label={hasMachines ? "Log a shift" : "New machine"}
            icon={Plus}
            onPress={onLogShift}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen
      title="OEE"
      subtitle={scopeLabel}
      header={header}
      actions={[
        {
          icon: Share,
          label: "Export",
          isDisabled: !analysis?.shifts.length,
          onPress: () => setIsExporting(true),
        },
      ]}
    >
      {machines.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          <PeriodChip
            choice={filter.periodChoice}
            onChange={(periodChoice) =>
              onChangeFilter({ ...filter, periodChoice })
            }
          />
          {machines.length > 1 && (
            <SelectChip<string | undefined>
              title="Machine"
              value={filter.machineId}
              options={[
                { value: undefined, label: SITE_SCOPE_LABEL },
                ...machines.map(({ id, data }) => ({
                  value: id,
                  label: data.name,
                })),
              ]}
              onChange={(machineId) => onChangeFilter({ ...filter, machineId })}
            />
          )}
        </View>
      )}
      {renderAnalysis()}
      {isExporting && (
        <ExportSheet
          exportable={createPeriodExport(scopeLabel, scope)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
