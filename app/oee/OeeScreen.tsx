import { useState } from "react";
import { View } from "react-native";

import { MachineSheet } from "@/components/machines/MachineSheet";
import { ShiftSummaryCard } from "@/components/oee/ShiftSummaryCard";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useMachines } from "@/hooks/useMachines";
import type { ShiftDetail } from "@/services/tools/oee/shiftDefinition";
import type { ScreenProps } from "@/types/navigation";

import { type DashboardFilter, OeeDashboard } from "./OeeDashboard";

const DEFAULT_DAY_COUNT = 7;
const VIEWS = [
  { value: "dashboard", label: "Dashboard" },
  { value: "shifts", label: "Shifts" },
] as const;
type OeeView = (typeof VIEWS)[number]["value"];

export function OeeScreen({
  route: { params },
  navigation,
}: ScreenProps<"Oee">) {
  const { machines = [] } = useMachines();
  const [view, setView] = useState<OeeView>(
    params?.status ? "shifts" : "dashboard",
  );
  const [filter, setFilter] = useState<DashboardFilter>({
    periodChoice: params?.period === "today" ? 1 : DEFAULT_DAY_COUNT,
    machineId: params?.machineId,
  });
  const [sheet, setSheet] = useState<"pick_machine" | "new_machine" | null>(
    null,
  );
  const closeSheet = () => setSheet(null);
  const logShift = (machineId: string) =>
    navigation.navigate("LogShift", { machineId });
  const chooseMachine = () =>
    setSheet(machines.length > 0 ? "pick_machine" : "new_machine");

  const header = (
    <View className="w-full max-w-[720px] self-center px-4 pt-4">
      <SegmentedControl<OeeView>
        options={VIEWS}
        value={view}
        onChange={setView}
      />
    </View>
  );

  return (
    <>
      {view === "dashboard" ? (
        <OeeDashboard
          header={header}
          filter={filter}
          onChangeFilter={setFilter}
          onLogShift={() =>
            filter.machineId ? logShift(filter.machineId) : chooseMachine()
          }
        />
      ) : (
        <ToolListScreen<ShiftDetail>
          type="shift_log"
          header={header}
          initialStatus={params?.status}
          createLabel="Log a shift"
          renderCard={(summary) => <ShiftSummaryCard summary={summary} />}
          onCreate={chooseMachine}
        />
      )}
      {sheet === "new_machine" && <MachineSheet onClose={closeSheet} />}
      {sheet === "pick_machine" && (
        <OptionSheet
          title="Which machine?"
          value={undefined}
          options={machines.map(({ id, data }) => ({
            value: id,
            label: data.name,
            description: data.area,
          }))}
          onSelect={logShift}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
