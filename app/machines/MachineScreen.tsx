import { canManageSite } from "@taktwell/domain";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Pencil from "lucide-react-native/icons/pencil";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";

import { LockoutBanner } from "@/components/machines/LockoutBanner";
import { MachineLabelSheet } from "@/components/machines/MachineLabelSheet";
import { MachineRecords } from "@/components/machines/MachineRecords";
import { MachineSheet } from "@/components/machines/MachineSheet";
import { MachineTimeline } from "@/components/machines/MachineTimeline";
import { useMachineOverview } from "@/components/machines/useMachineOverview";
import { LiveShiftCard } from "@/components/oee/LiveShiftCard";
import { MachineShiftFooter } from "@/components/oee/MachineShiftFooter";
import { RecentShifts } from "@/components/oee/RecentShifts";
import { TodayOeeCard } from "@/components/oee/TodayOeeCard";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { ErrorState } from "@/components/ui/ErrorState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useActiveLockouts } from "@/hooks/useActiveLockouts";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import {
  useListLiveShiftsQuery,
  useListRecentShiftsQuery,
} from "@/store/oeeApi";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { formatMachineDetails } from "@/utils/oee/formatOee";

const RECENT_SHIFT_COUNT = 6;

function MachineContent({ tree }: { tree: RecordTree<"machine"> }) {
  const navigation = useAppNavigation();
  const { site, canEdit } = useSite();
  const machine = tree.root;
  const machineId = machine.id;
  const { data: liveShifts } = useListLiveShiftsQuery({ machineId });
  const { data: recentShifts } = useListRecentShiftsQuery({
    machineId,
    limit: RECENT_SHIFT_COUNT,
  });
  const { lockouts, isLoading: isLoadingLockouts } = useActiveLockouts();
  const isLockedOut = lockouts.some(
    (lockout) => lockout.machineId === machineId,
  );
  const { overview, isError, refetch } = useMachineOverview(machineId);
  const [isLabelOpen, setIsLabelOpen] = useState(false);
  const [editedMachine, setEditedMachine] =
    useState<SiteRecord<"machine"> | null>(null);
  // Deleting a machine deletes its shifts, and only an owner may delete signed ones.
  const canDeleteShifts =
    canManageSite(site.role) || recentShifts?.length === 0;

  return (
    <RecordScreen
      tree={tree}
      subtitle={formatMachineDetails(machine.data)}
      isDeletable={canDeleteShifts && !isLockedOut && !isLoadingLockouts}
      menuItems={[
        canEdit && {
          label: "Edit machine",
          icon: Pencil,
          onPress: () => setEditedMachine(machine),
        },
      ]}
      footer={
        canEdit &&
        !isLoadingLockouts &&
        liveShifts &&
        recentShifts && (
          <MachineShiftFooter
            machine={machine}
            liveShift={liveShifts[0]}
            lastShift={recentShifts[0]}
          />
        )
      }
    >
      <RecordNotices tree={tree} />
      <LockoutBanner machineId={machineId} />
      {liveShifts?.map((shift) => (
        <LiveShiftCard key={shift.id} shift={shift} />
      ))}
      <TodayOeeCard machineId={machineId} />
      {isError && <ErrorState onRetry={refetch} />}
      {overview && <MachineRecords overview={overview} />}
      <MachineTimeline events={overview?.timeline ?? []} />
      <RecentShifts shifts={recentShifts ?? []} />
      <RowGroup>
        <ListRow
          icon={ChartColumn}
          tone="violet"
          title="Dashboard"
          subtitle="Trend, losses and stops"
          onPress={() => navigation.navigate("Oee", { machineId })}
        />
        <ListRow
          icon={QrCode}
          tone="neutral"
          title="QR label"
          subtitle="Print it and fix it to the machine"
          onPress={() => setIsLabelOpen(true)}
        />
      </RowGroup>
      <RecordSections tree={tree} />
      {isLabelOpen && (
        <MachineLabelSheet
          machine={machine}
          onClose={() => setIsLabelOpen(false)}
        />
      )}
      {editedMachine && (
        <MachineSheet
          machine={editedMachine}
          onClose={() => setEditedMachine(null)}
        />
      )}
    </RecordScreen>
  );
}

export function MachineScreen({ route }: ScreenProps<"Machine">) {
  return (
    <RecordLoader type="machine" id={route.params.id}>
      {(tree) => <MachineContent tree={tree} />}
    </RecordLoader>
  );
}
