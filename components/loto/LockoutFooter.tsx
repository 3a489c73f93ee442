import Gauge from "lucide-react-native/icons/gauge";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Signature from "lucide-react-native/icons/signature";

import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import {
  getLockBlocker,
  getReleaseBlocker,
  getReleaseSigningBlocker,
  getVerificationBlocker,
} from "@/services/tools/loto/lockoutBlockers";

import { useEventWriter } from "./useEventWriter";
import type { LockoutView } from "./useLockout";

interface LockoutFooterProps {
  view: LockoutView;
  onStartRelease(): void;
}

/** The action that completes the current stage, or what it is waiting for. */
export function LockoutFooter({ view, onStartRelease }: LockoutFooterProps) {
  const { tree, lockout, releaseContext } = view;
  const navigation = useAppNavigation();
  const { addEvent } = useEventWriter(tree);
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const { id } = tree.root;

  function addLock() {
    blockPresses();
    return addEvent({ kind: "lock_added" });
  }

  function getStageAction() {
    if (lockout.isReleasing) {
      return {
        label: "Finish release",
        icon: Signature,
        blocker: getReleaseSigningBlocker(lockout, releaseContext),
        onPress: () => navigation.navigate("LotoRelease", { id }),
      };
    }
    if (lockout.state === "verified") {
      return {
        label: "Start release",
        icon: LockOpen,
        blocker: getReleaseBlocker(lockout, releaseContext),
        onPress: onStartRelease,
      };
    }
    if (lockout.state === "locked") {
      return {
        label: "Verify zero energy",
        icon: Gauge,
        blocker: getVerificationBlocker(lockout),
        onPress: () => navigation.navigate("LotoVerification", { id }),
      };
    }
    return {
      label: "Lock",
      icon: Lock,
      blocker: getLockBlocker(lockout),
      onPress: addLock,
    };
  }

  const { blocker, ...buttonProps } = getStageAction();
  return (
    <Footer hint={blocker}>
      <Button
        {...buttonProps}
        variant={lockout.state === "started" ? "danger" : "primary"}
        isDisabled={blocker !== null}
        isPressBlocked={isPressBlocked}
        className="!min-h-14 flex-1"
      />
    </Footer>
  );
}
