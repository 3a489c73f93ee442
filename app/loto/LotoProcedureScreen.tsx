import { canManageSite, isLockoutActive } from "@taktwell/domain";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";

import { EquipmentSheet } from "@/components/loto/EquipmentSheet";
import {
  EnergySourceList,
  ProcedureStepList,
} from "@/components/loto/ProcedureItems";
import { ReviewPill } from "@/components/loto/ReviewPill";
import { useEquipmentLockouts } from "@/components/loto/useLockout";
import { useStartLockout } from "@/components/loto/useStartLockout";
import { ActiveLockoutBanner } from "@/components/machines/LockoutBanner";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { StatusPill } from "@/components/records/StatusPill";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useAppNavigation, useOpenRecord } from "@/hooks/useAppNavigation";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import {
  getProcedureApproval,
  getProcedureBlocker,
  getReviewDate,
  type ProcedureTree,
} from "@/services/tools/loto/lotoProcedureDefinition";
import { useCountSummariesQuery } from "@/store/recordsApi";
import type { ScreenProps } from "@/types/navigation";
import { formatCount } from "@/utils/numbers";

/** Workers join the procedure's active run, so that all their locks are counted together. */
function ProcedureFooter(props: { tree: ProcedureTree; activeRunId?: string }) {
  const { tree, activeRunId } = props;
  const openRecord = useOpenRecord();
  const startLockout = useStartLockout(tree);
  const blocker = activeRunId ? null : getProcedureBlocker(tree);
  return (
    <Footer hint={blocker}>
      <Button
        label={activeRunId ? "Open the active lockout" : "Start lockout"}
        icon={Lock}
        isDisabled={blocker !== null}
        onPress={() =>
          activeRunId
            ? openRecord({ type: "loto_run", id: activeRunId })
            : startLockout()
        }
        className="!min-h-14 flex-1"
      />
    </Footer>
  );
}

function ProcedureOverview({ tree }: { tree: ProcedureTree }) {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { site, canEdit } = useSite();
  const { isEditable } = useRecordAccess(tree);
  const { deleteRecord } = useRecordWriter();
  const [editedProcedure, setEditedProcedure] = useState<typeof tree.root>();
  const { id, data } = tree.root;
  const { revision, approvedBy } = getProcedureApproval(tree);
  const { lockouts, isLoading } = useEquipmentLockouts(id, data.machineId);
  const ownLockouts = lockouts.filter(({ procedureId }) => procedureId === id);
  const activeRun = ownLockouts.find(({ state }) => isLockoutActive(state));
  const { data: runCount } = useCountSummariesQuery({
    types: ["loto_run"],
    parentId: id,
  });

  async function deleteWithRuns() {
    const shouldDelete = await requestConfirmation({
      title: "Delete this procedure?",
      message: `Its record of ${formatCount(runCount ?? 0, "lockout")} goes to the trash with it.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!shouldDelete) return;
    if (await deleteRecord(id, "Moved to the trash")) navigation.goBack();
  }

  return (
    <RecordScreen
      tree={tree}
      subtitle={`Lockout procedure · revision ${revision}`}
      isDeletable={runCount === 0}
      menuItems={[
        isEditable && {
          label: "Edit equipment",
          icon: Pencil,
          onPress: () => setEditedProcedure(tree.root),
        },
        canEdit &&
          getProcedureBlocker(tree) === null && {
            label: approvedBy === null ? "Approve" : "Sign the yearly review",
            icon: CalendarCheck,
            onPress: () =>
              navigation.navigate("Sign", { id, signatureType: "approved" }),
          },
        !!runCount &&
          ownLockouts.length === 0 &&
          canManageSite(site.role) && {
            label: "Delete with its lockouts",
            icon: Trash,
            isDestructive: true,
            onPress: deleteWithRuns,
          },
      ]}
      footer={
        canEdit &&
        !isLoading && (
          <ProcedureFooter tree={tree} activeRunId={activeRun?.runId} />
        )
      }
    >
      {lockouts.map((lockout) => (
        <ActiveLockoutBanner key={lockout.runId} lockout={lockout} />
      ))}
      <RecordNotices tree={tree} />
      <View className="flex-row flex-wrap gap-2">
        <StatusPill
          type="loto_procedure"
          status={approvedBy === null ? "draft" : "approved"}
        />
        <ReviewPill reviewDate={getReviewDate(tree, site.timezone)} />
      </View>
      <EnergySourceList tree={tree} />
      <ProcedureStepList tree={tree} />
      <RecordSections tree={tree} />
      {editedProcedure && (
        <EquipmentSheet
          procedure={editedProcedure}
          onClose={() => setEditedProcedure(undefined)}
        />
      )}
    </RecordScreen>
  );
}

export function LotoProcedureScreen({ route }: ScreenProps<"LotoProcedure">) {
  return (
    <RecordLoader type="loto_procedure" id={route.params.id}>
      {(tree) => <ProcedureOverview tree={tree} />}
    </RecordLoader>
  );
}
