import { useIsFocused } from "@react-navigation/native";
import { calculateOee, measureShift } from "@taktwell/domain";
import Factory from "lucide-react-native/icons/factory";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";
import { View } from "react-native";

import { LockoutBanner } from "@/components/machines/LockoutBanner";
import { CountsSheet } from "@/components/oee/CountsSheet";
import { DowntimeCard } from "@/components/oee/DowntimeCard";
import { EditShiftSheet } from "@/components/oee/EditShiftSheet";
import { KeepAwake } from "@/components/oee/KeepAwake";
import { OeeGaugeCard } from "@/components/oee/OeeGaugeCard";
import { OeeWarnings } from "@/components/oee/OeeWarnings";
import { OverlapNotice } from "@/components/oee/OverlapNotice";
import { ProductChangeSheet } from "@/components/oee/ProductChangeSheet";
import { RunStopFooter } from "@/components/oee/RunStopFooter";
import { ShiftStateCard } from "@/components/oee/ShiftStateCard";
import { ShiftStops } from "@/components/oee/ShiftStops";
import { TimeSplitCard } from "@/components/oee/TimeSplitCard";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useNow } from "@/hooks/useNow";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useSite } from "@/hooks/useSite";
import {
  findShiftMachine,
  readShiftTree,
} from "@/services/tools/oee/readShiftTree";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree } from "@/types/records";
import { formatDatedTimeRange } from "@/utils/oee/formatOee";

const FIGURES_INTERVAL_MS = 10_000;

function ShiftOverview({ tree }: { tree: RecordTree<"shift_log"> }) {
  const openRecord = useOpenRecord();
  const { timezone } = useSite().site;
  const { isEditable } = useRecordAccess(tree);
  const isFocused = useIsFocused();
  const nowMs = useNow(FIGURES_INTERVAL_MS);
  const [sheet, setSheet] = useState<
    "counts" | "end" | "product" | "edit" | null
  >(null);
  const closeSheet = () => setSheet(null);

  const machine = findShiftMachine(tree);
  const shift = readShiftTree(tree);
  const measuredShift = measureShift(shift, nowMs);
  const result = calculateOee([measuredShift]);
  const isLive = !shift.isClosed;
  const isOverdue = nowMs >= Date.parse(shift.end);
  const canOperate = isEditable && isLive && !isOverdue;

  const overdueFooter = (
    <Footer hint="The planned end has passed. For overtime, move the end.">
      <Button
        label="Move end"
        variant="secondary"
        onPress={() => setSheet("edit")}
      />
      <Button
        label="End shift"
        icon={Flag}
        onPress={() => setSheet("end")}
        className="flex-1"
      />
    </Footer>
  );

  return (
    <RecordScreen
      tree={tree}
      subtitle={`OEE · ${formatDatedTimeRange(shift, timezone)}`}
      menuItems={[
        canOperate && {
          label: "Change product",
          icon: Repeat,
          onPress: () => setSheet("product"),
        },
        canOperate && {
          label: "End shift",
          icon: Flag,
          onPress: () => setSheet("end"),
        },
        isEditable && {
          label: "Edit shift",
          icon: Pencil,
          onPress: () => setSheet("edit"),
        },
        !!machine && {
          label: "Open machine",
          icon: Factory,
          onPress: () => openRecord(machine),
        },
      ]}
      footer={
        canOperate ? (
          <RunStopFooter tree={tree} />
        ) : (
          isEditable && isLive && overdueFooter
        )
      }
    >
      <RecordNotices tree={tree} />
      {isLive && <LockoutBanner machineId={shift.machineId} />}
      <OverlapNotice tree={tree} shift={shift} />
      <ShiftStateCard
        measuredShift={measuredShift}
        nowMs={nowMs}
        onEditCounts={isEditable ? () => setSheet("counts") : undefined}
      />
      <OeeGaugeCard result={result} target={machine?.data.oeeTarget ?? null} />
      <OeeWarnings result={result} />
      <DowntimeCard measuredShift={measuredShift} />
      {!isLive && <TimeSplitCard result={result} />}
      <ShiftStops
        tree={tree}
        measuredShift={measuredShift}
        isEditable={isEditable}
      />
      {canOperate && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Change product"
            icon={Repeat}
            variant="secondary"
            onPress={() => setSheet("product")}
            className="grow"
          />
          <Button
            label="End shift"
            icon={Flag}
            variant="secondary"
            onPress={() => setSheet("end")}
            className="grow"
          />
        </View>
      )}
      <RecordSections tree={tree} isSignable={!isLive} />
      {isLive && isFocused && <KeepAwake />}
      {(sheet === "counts" || sheet === "end") && (
        <CountsSheet
          tree={tree}
          isFinal={sheet === "end"}
          onClose={closeSheet}
        />
      )}
      {sheet === "product" && (
        <ProductChangeSheet tree={tree} onClose={closeSheet} />
      )}
      {sheet === "edit" && <EditShiftSheet tree={tree} onClose={closeSheet} />}
    </RecordScreen>
  );
}

export function ShiftScreen({ route }: ScreenProps<"Shift">) {
  return (
    <RecordLoader type="shift_log" id={route.params.id}>
      {(tree) => <ShiftOverview tree={tree} />}
    </RecordLoader>
  );
}
