import { useIsFocused } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";

import { Banner } from "@/components/ui/Banner";
import { useActiveLockouts } from "@/hooks/useActiveLockouts";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import { useToday } from "@/hooks/useToday";
import type { LockoutDetail } from "@/services/tools/loto/lotoRunDefinition";
import { formatDateTime, formatTime, getInstantDate } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

function getLockoutMessage(lockout: LockoutDetail, sinceText: string): string {
  const { state, lockCount, hasLockConflict } = lockout;
  if (hasLockConflict) return "Stop. Energy may be back on. Keep clear.";
  if (state === "released") return "Release not yet confirmed";
  if (state === "cancelled") return "Cancellation not yet confirmed";
  if (state === "started") return `Isolation started ${sinceText}`;
  if (lockCount === 0) return "No personal lock is on. Not released.";
  return `${formatCount(lockCount, "lock")} on since ${sinceText}`;
}

export function ActiveLockoutBanner({ lockout }: { lockout: LockoutDetail }) {
  const openRecord = useOpenRecord();
  const { timezone } = useSite().site;
  const { runId, equipment, state, since, hasLockConflict } = lockout;
  const isToday = useToday() === getInstantDate(since, timezone);
  const sinceText = (isToday ? formatTime : formatDateTime)(since, timezone);
  return (
    <Banner
      tone="danger"
      icon={hasLockConflict ? OctagonAlert : Lock}
      title={`${equipment} is ${state === "started" ? "being " : ""}locked out`}
      message={getLockoutMessage(lockout, sinceText)}
      onPress={() => openRecord({ type: "loto_run", id: runId })}
    />
  );
}

/** The active lockouts of one machine or, without `machineId`, of the whole site. */
export function LockoutBanner({ machineId }: { machineId?: string }) {
  const { lockouts, isError, refetch } = useActiveLockouts({
    isPaused: !useIsFocused(),
  });
  const shownLockouts = lockouts.filter(
    (lockout) => machineId === undefined || lockout.machineId === machineId,
  );
  return (
    <>
      {isError && (
        <Banner
          tone="danger"
          icon={OctagonAlert}
          title="Lockouts could not be checked"
          message="Look for locks at the equipment. Tap to try again."
          onPress={refetch}
        />
      )}
      {shownLockouts.map((lockout) => (
        <ActiveLockoutBanner key={lockout.runId} lockout={lockout} />
      ))}
    </>
  );
}
