import Ban from "lucide-react-native/icons/ban";
import ListChecks from "lucide-react-native/icons/list-checks";
import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";

import { CancelLockoutSheet } from "@/components/loto/CancelLockoutSheet";
import { EnergyPills } from "@/components/loto/EnergyPills";
import { IsolationSteps } from "@/components/loto/IsolationSteps";
import { LockoutFooter } from "@/components/loto/LockoutFooter";
import { LockoutNotices } from "@/components/loto/LockoutNotices";
import { LockoutTimeline } from "@/components/loto/LockoutTimeline";
import { PersonalLocks } from "@/components/loto/PersonalLocks";
import { ReleaseStartSheet } from "@/components/loto/ReleaseStartSheet";
import { ReleaseSteps } from "@/components/loto/ReleaseSteps";
import { StageRail } from "@/components/loto/StageRail";
import { useEventWriter } from "@/components/loto/useEventWriter";
import { type LockoutView, useLockout } from "@/components/loto/useLockout";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import type { RunTree } from "@/services/tools/loto/getLockoutState";
import type { ScreenProps } from "@/types/navigation";

function ActiveStage({ view }: { view: LockoutView }) {
  const { state, isReleasing } = view.lockout;
  if (isReleasing) {
    return (
      <>
        <ReleaseSteps view={view} />
        <PersonalLocks view={view} />
      </>
    );
  }
  return (
    <>
      {state !== "started" && <PersonalLocks view={view} />}
      {state !== "verified" && <IsolationSteps view={view} />}
    </>
  );
}

function LockoutOverview({ tree }: { tree: RunTree }) {
  const openRecord = useOpenRecord();
  const { canEdit } = useSite();
  const view = useLockout(tree);
  const { addEvent } = useEventWriter(tree);
  const [openSheet, setOpenSheet] = useState<"cancel" | "release" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { lockout, isConfirmed } = view;
  const { state, closure, isReleasing, hasBeenVerified } = lockout;
  const { procedure, procedureId } = tree.root.data;
  const canAct = canEdit && !closure;
  // A run whose verification fails is cancelled too, once every lock is off.
  const canCancel =
    canAct && !hasBeenVerified && lockout.activeLocks.length === 0;
  const canReleaseUnverified =
    canAct && hasBeenVerified && state === "locked" && !isReleasing;

  return (
    <RecordScreen
      tree={tree}
      subtitle={`Lockout · procedure revision ${procedure.revision}`}
      isDeletable={closure !== null && isConfirmed}
      menuItems={[
        {
          label: "Open the procedure",
          icon: ListChecks,
          onPress: () =>
            openRecord({ type: "loto_procedure", id: procedureId }),
        },
        canReleaseUnverified && {
          label: "Start release",
          icon: LockOpen,
          onPress: () => setOpenSheet("release"),
        },
        canAct &&
          isReleasing && {
            label: "Stop the release",
            icon: Ban,
            onPress: () => void addEvent({ kind: "release_stopped" }),
          },
        canCancel && {
          label: "Cancel lockout",
          icon: Ban,
          isDestructive: true,
          onPress: () => setOpenSheet("cancel"),
        },
      ]}
      footer={
        canAct && (
          <LockoutFooter
            view={view}
            onStartRelease={() => setOpenSheet("release")}
          />
        )
      }
    >
      {state !== "cancelled" && <StageRail lockout={lockout} />}
      <LockoutNotices view={view} />
      <RecordNotices tree={tree} />
      <EnergyPills sources={procedure.energySources} />
      {!closure && <ActiveStage view={view} />}
      {state !== "started" && <LockoutTimeline tree={tree} />}
      <RecordSections tree={tree} />
      {openSheet === "cancel" && canCancel && (
        <CancelLockoutSheet tree={tree} onClose={closeSheet} />
      )}
      {openSheet === "release" && (
        <ReleaseStartSheet view={view} onClose={closeSheet} />
      )}
    </RecordScreen>
  );
}

export function LotoRunScreen({ route }: ScreenProps<"LotoRun">) {
  return (
    <RecordLoader type="loto_run" id={route.params.id}>
      {(tree) => <LockoutOverview tree={tree} />}
    </RecordLoader>
  );
}
