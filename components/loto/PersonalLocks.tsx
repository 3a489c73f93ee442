import { canManageSite, type LotoEvent } from "@taktwell/domain";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useSite } from "@/hooks/useSite";
import { formatDateTime } from "@/utils/dates";

import { useEventWriter } from "./useEventWriter";
import type { LockoutView } from "./useLockout";

function LockRow({ lock, runId }: { lock: LotoEvent; runId: string }) {
  const navigation = useAppNavigation();
  const { site, getMemberName } = useSite();
  const isOwn = lock.data.memberId === site.memberId;
  const name = getMemberName(lock.data.memberId);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <IconTile icon={Lock} tone="danger" size="small" />
      <View className="min-w-28 flex-1">
        <Text weight="semibold">{isOwn ? `${name} (you)` : name}</Text>
        <Text variant="caption">
          {`Since ${formatDateTime(lock.createdAt, site.timezone)}`}
        </Text>
      </View>
      {!isOwn && canManageSite(site.role) && (
        <Button
          label="Worker absent"
          accessibilityLabel={`Worker absent: remove the lock of ${name}`}
          variant="link"
          size="compact"
          onPress={() =>
            navigation.navigate("LotoLockRemoval", {
              id: runId,
              lockId: lock.id,
            })
          }
          className="-mr-3 !min-h-14"
        />
      )}
    </View>
  );
}

export function PersonalLocks({ view }: { view: LockoutView }) {
  const { tree, lockout } = view;
  const { site, canEdit } = useSite();
  const requestConfirmation = useConfirmation();
  const { addEvent } = useEventWriter(tree);
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const locks = lockout.activeLocks;
  const ownLock = locks.find(({ data }) => data.memberId === site.memberId);

  function addLock() {
    blockPresses();
    return addEvent({ kind: "lock_added" });
  }

  async function removeLock(lockId: string) {
    const shouldRemove = await requestConfirmation({
      title: "Take your lock off?",
      message:
        locks.length === 1
          ? "Yours is the only lock. At a handover, the next person puts theirs on first. The equipment stays locked out until the lockout ends."
          : "Do this only when you have finished and are clear of the equipment.",
      confirmLabel: "My lock is off",
      isDestructive: true,
    });
    if (shouldRemove) await addEvent({ kind: "lock_removed", lockId });
  }

  return (
    <Card
      title="Personal locks"
      accessory={<Pill tone="danger" label={`${locks.length} on`} />}
    >
      {locks.map((lock) => (
        <LockRow key={lock.id} lock={lock} runId={tree.root.id} />
      ))}
      {canEdit && ownLock && (
        <Button
          label="Remove my lock"
          icon={LockOpen}
          variant="secondary"
          isPressBlocked={isPressBlocked}
          onPress={() => removeLock(ownLock.id)}
          className="!min-h-14"
        />
      )}
      {canEdit && !ownLock && (
        <Button
          label="Add my lock"
          icon={Lock}
          variant="danger"
          onPress={addLock}
          className="!min-h-14"
        />
      )}
    </Card>
  );
}
