import { useState } from "react";
import { View } from "react-native";

import { EquipmentSheet } from "@/components/loto/EquipmentSheet";
import { LockoutCard, ProcedureCard } from "@/components/loto/LotoCards";
import { ProcedurePickerSheet } from "@/components/loto/ProcedurePickerSheet";
import { ToolListScreen } from "@/components/records/list/ToolListScreen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { ProcedureDetail } from "@/services/tools/loto/lotoProcedureDefinition";
import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";
import { useListSummariesQuery } from "@/store/recordsApi";
import type { ScreenProps } from "@/types/navigation";

const LIST_OPTIONS = [
  { value: "loto_run", label: "Lockouts" },
  { value: "loto_procedure", label: "Procedures" },
] as const;

type ListType = (typeof LIST_OPTIONS)[number]["value"];

function LotoList(props: { initialType: ListType; initialStatus?: string }) {
  const [type, setType] = useState(props.initialType);
  const [isCreating, setIsCreating] = useState(false);
  const { data: procedures = [], isSuccess } = useListSummariesQuery({
    types: ["loto_procedure"],
  });
  const needsProcedure = isSuccess && procedures.length === 0;
  const closeSheet = () => setIsCreating(false);
  const listProps = {
    type,
    initialStatus: type === props.initialType ? props.initialStatus : undefined,
    onCreate: () => setIsCreating(true),
    header: (
      <View className="w-full max-w-[720px] self-center px-4 pt-4">
        <SegmentedControl<ListType>
          options={LIST_OPTIONS}
          value={type}
          onChange={setType}
        />
      </View>
    ),
  };

  if (type === "loto_procedure") {
    return (
      <ToolListScreen<ProcedureDetail>
        key={type}
        {...listProps}
        renderCard={(summary) => <ProcedureCard summary={summary} />}
      >
        {isCreating && <EquipmentSheet onClose={closeSheet} />}
      </ToolListScreen>
    );
  }
  return (
    <ToolListScreen<LockoutDetail>
      key={type}
      {...listProps}
      createLabel={needsProcedure ? "Write a procedure" : "New lockout"}
      renderCard={(summary) => <LockoutCard summary={summary} />}
    >
      {isCreating && needsProcedure && <EquipmentSheet onClose={closeSheet} />}
      {isCreating && !needsProcedure && (
        <ProcedurePickerSheet procedures={procedures} onClose={closeSheet} />
      )}
    </ToolListScreen>
  );
}

export function LotoRunListScreen({ route }: ScreenProps<"LotoRunList">) {
  return (
    <LotoList initialType="loto_run" initialStatus={route.params?.status} />
  );
}

export function LotoProcedureListScreen({
  route,
}: ScreenProps<"LotoProcedureList">) {
  return (
    <LotoList
      initialType="loto_procedure"
      initialStatus={route.params?.status}
    />
  );
}
