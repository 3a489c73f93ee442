import { canManageSite, LOTO_CHECKS } from "@taktwell/domain";

import { toChecklistItems } from "@/components/loto/Checklist";
import { SignedEventFlow } from "@/components/loto/SignedEventFlow";
import { useLockout } from "@/components/loto/useLockout";
import { RecordLoader } from "@/components/records/RecordLoader";
import { useSite } from "@/hooks/useSite";
import {
  getLockoutState,
  type RunTree,
} from "@/services/tools/loto/getLockoutState";
import {
  getReleaseSigningBlocker,
  getVerificationBlocker,
} from "@/services/tools/loto/lockoutBlockers";
import { formatEnergy } from "@/services/tools/loto/procedureText";
import type { ScreenProps } from "@/types/navigation";

function Verification({ tree }: { tree: RunTree }) {
  const items = tree.root.data.procedure.energySources.map((source) => ({
    id: source.id,
    title: `Zero energy: ${formatEnergy(source)}`,
    subtitle: source.isolationPoint,
  }));
  return (
    <SignedEventFlow
      tree={tree}
      title="Verify zero energy"
      instruction="Test each source at the equipment and try to start it. Tick a source only when you find no energy, stored energy included."
      items={items}
      statement="I tested every energy source and found zero energy."
      fields={{ kind: "verified" }}
      signatureType="verified"
      blocker={getVerificationBlocker(getLockoutState(tree))}
    />
  );
}

function Release({ tree }: { tree: RunTree }) {
  const { lockout, releaseContext } = useLockout(tree);
  return (
    <SignedEventFlow
      tree={tree}
      title="Finish release"
      instruction="Tell the operators and everyone nearby before the equipment starts."
      items={toChecklistItems(LOTO_CHECKS.released)}
      statement="My lock is off, every step is undone and I release this equipment."
      fields={{ kind: "released" }}
      signatureType="released"
      blocker={getReleaseSigningBlocker(lockout, releaseContext)}
    />
  );
}

function LockRemoval({ tree, lockId }: { tree: RunTree; lockId: string }) {
  const { site, getMemberName } = useSite();
  const lock = getLockoutState(tree).activeLocks.find(
    ({ id }) => id === lockId,
  );
  const name = getMemberName(lock?.data.memberId);
  const lockBlocker = lock ? null : "This lock is already off";
  return (
    <SignedEventFlow
      tree={tree}
      title="Remove an absent worker's lock"
      instruction={`Only ${name} should remove this lock. Go on only under your site's written procedure for an absent worker.`}
      items={toChecklistItems(LOTO_CHECKS.lock_force_removed)}
      needsReason
      statement={`I made these checks and directed the removal of the lock of ${name}.`}
      fields={{ kind: "lock_force_removed", lockId }}
      signatureType="approved"
      blocker={
        canManageSite(site.role) ? lockBlocker : "Only a site owner can do this"
      }
    />
  );
}

export function LotoVerificationScreen({
  route,
}: ScreenProps<"LotoVerification">) {
  return (
    <RecordLoader type="loto_run" id={route.params.id}>
      {(tree) => <Verification tree={tree} />}
    </RecordLoader>
  );
}

export function LotoReleaseScreen({ route }: ScreenProps<"LotoRelease">) {
  return (
    <RecordLoader type="loto_run" id={route.params.id}>
      {(tree) => <Release tree={tree} />}
    </RecordLoader>
  );
}

export function LotoLockRemovalScreen({
  route,
}: ScreenProps<"LotoLockRemoval">) {
  return (
    <RecordLoader type="loto_run" id={route.params.id}>
      {(tree) => <LockRemoval tree={tree} lockId={route.params.lockId} />}
    </RecordLoader>
  );
}
