import { LOTO_CHECKS } from "@taktwell/domain";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { getReleaseBlocker } from "@/services/tools/loto/lockoutBlockers";

import { Checklist, toChecklistItems, useChecklist } from "./Checklist";
import { useEventWriter } from "./useEventWriter";
import type { LockoutView } from "./useLockout";

interface ReleaseStartSheetProps {
  view: LockoutView;
  onClose(): void;
}

export function ReleaseStartSheet({ view, onClose }: ReleaseStartSheetProps) {
  const { addEvent } = useEventWriter(view.tree);
  const checklist = useChecklist(toChecklistItems(LOTO_CHECKS.release_started));
  const blocker =
    getReleaseBlocker(view.lockout, view.releaseContext) ?? checklist.blocker;

  async function startRelease() {
    const checks = checklist.checkedIds;
    if (await addEvent({ kind: "release_started", checks })) onClose();
  }

  return (
    <Sheet
      title="Walk round the equipment"
      onClose={onClose}
      footer={
        <Button
          label="Continue"
          isDisabled={blocker !== null}
          onPress={startRelease}
          className="!min-h-14 flex-1"
        />
      }
    >
      <Checklist {...checklist} />
      <Text variant="caption" className="text-center">
        {blocker ?? "Next, undo the steps from last to first"}
      </Text>
    </Sheet>
  );
}
