import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { ActiveLockoutBanner } from "@/components/machines/LockoutBanner";
import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useSite } from "@/hooks/useSite";
import { useAppSelector } from "@/hooks/useStore";
import { describeLockout } from "@/services/tools/loto/describeLockout";
import { selectSyncStatus } from "@/store/syncSlice";
import { formatDateTime } from "@/utils/dates";
import { listDescendants } from "@/utils/recordTree";

import type { LockoutView } from "./useLockout";

const HEADLINE_ICONS = {
  danger: Lock,
  warning: TriangleAlert,
  neutral: LockOpen,
};

function Headline({ view: { lockout, isConfirmed } }: { view: LockoutView }) {
  const { getMemberName } = useSite();
  const headline = describeLockout(lockout, isConfirmed, getMemberName);
  if (!lockout.lockConflict) {
    return <Banner {...headline} icon={HEADLINE_ICONS[headline.tone]} />;
  }
  return (
    <View role="alert" className="gap-2 rounded-2xl bg-danger-fill p-4">
      <View className="flex-row items-center gap-3">
        <Icon icon={OctagonAlert} color="onFill" size={28} />
        <Text variant="heading" color="onFill" className="flex-1">
          {headline.title}
        </Text>
      </View>
      <Text color="onFill" weight="medium">
        {headline.message}
      </Text>
    </View>
  );
}

function UnsyncedLockNotice({ view }: { view: LockoutView }) {
  const { site } = useSite();
  const { tree, lockout, syncStates } = view;
  const ownLocks = lockout.activeLocks.filter(
    ({ data }) => data.memberId === site.memberId,
  );
  const states = [tree.root, ...ownLocks].map(({ id }) => syncStates[id]);
  const isRejected = states.includes("rejected");
  if (ownLocks.length === 0) return null;
  if (!isRejected && !states.includes("waiting")) return null;
  const cause = isRejected ? "The server refused it." : "It has not synced.";
  return (
    <Banner
      tone={isRejected ? "danger" : "warning"}
      icon={CloudOff}
      title="Others cannot see your lock in the app"
      message={`${cause} Tell them in person.`}
    />
  );
}

/** Stays until the member adds a new lock. */
function ForcedRemovalNotice({ view: { tree } }: { view: LockoutView }) {
  const { site, getMemberName } = useSite();
  const events = listDescendants(tree, "loto_event");
  const ownLockIds = events
    .filter(({ data }) => data.memberId === site.memberId)
    .flatMap(({ id, data }) => (data.kind === "lock_added" ? id : []));
  const removal = events.find(
    ({ id, data }) =>
      data.kind === "lock_force_removed" &&
      ownLockIds.includes(data.lockId ?? "") &&
      !events.some(
        (lock) =>
          ownLockIds.includes(lock.id) && lock.data.seenIds.includes(id),
      ),
  );
  if (!removal) return null;
  return (
    <Banner
      tone="danger"
      icon={OctagonAlert}
      title="Your lock was removed"
      message={`${getMemberName(removal.data.memberId)} removed it while you were away. It no longer protects you. Reason: ${removal.data.reason}`}
    />
  );
}

function LastSyncNote() {
  const { site } = useSite();
  const status = useAppSelector((state) => selectSyncStatus(state, site.id));
  const syncedAt = status?.lastPullStartedAt;
  const isOnline = status?.connection === "online";
  const syncText = syncedAt
    ? `Last synced ${formatDateTime(syncedAt, site.timezone)}`
    : "Not synced yet";
  const sharedText = isOnline
    ? syncText
    : `${syncText}. Newer locks may be missing.`;
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon icon={isOnline ? RefreshCw : CloudOff} size={14} />
      <Text variant="caption" className="flex-1">
        {site.isShared
          ? sharedText
          : "Not synced: this site is on this phone only"}
      </Text>
    </View>
  );
}

/** The state of the equipment, and every reason to doubt it. */
export function LockoutNotices({ view }: { view: LockoutView }) {
  return (
    <>
      <ForcedRemovalNotice view={view} />
      <Headline view={view} />
      {view.otherLockouts.map((lockout) => (
        <ActiveLockoutBanner key={lockout.runId} lockout={lockout} />
      ))}
      <UnsyncedLockNotice view={view} />
      <LastSyncNote />
    </>
  );
}
