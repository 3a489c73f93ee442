import type { EightDStepKey } from "@taktwell/domain";
import Check from "lucide-react-native/icons/check";

import { EIGHT_D_PAGES, type EightDPage } from "@/components/eight-d/StepRail";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { RecordTree } from "@/types/records";
import { playHapticTick } from "@/utils/playHapticTick";

interface StepFooterProps {
  tree: RecordTree<"report_8d">;
  stepKey: EightDStepKey;
  onSelectPage(page: EightDPage): void;
}

export function StepFooter({ tree, stepKey, onSelectPage }: StepFooterProps) {
  const { isEditable } = useRecordAccess(tree, stepKey);
  const { updateRecord } = useRecordWriter();
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const isDone = tree.root.data.steps[stepKey].done;
  const pageIndex = EIGHT_D_PAGES.indexOf(stepKey);
  const previousPage = EIGHT_D_PAGES[pageIndex - 1];
  const nextPage = EIGHT_D_PAGES[pageIndex + 1] ?? "closure";

  const saveDone = (done: boolean) =>
    updateRecord(tree.root, (draft) => {
      draft.steps[stepKey].done = done;
    });

  async function completeStep() {
    blockPresses();
    if (!(await saveDone(true))) return;
    playHapticTick();
    // D3 stays on screen, because it offers the interim report next.
    if (stepKey !== "D3") onSelectPage(nextPage);
  }

  function showNextPage() {
    // Only an open step has "Mark done" in the position of "Next".
    if (nextPage !== "closure" && !tree.root.data.steps[nextPage].done)
      blockPresses();
    onSelectPage(nextPage);
  }

  function reopenStep() {
    blockPresses();
    return saveDone(false);
  }

  return (
    <Footer>
      {previousPage && (
        <Button
          label="Back"
          variant="secondary"
          onPress={() => onSelectPage(previousPage)}
        />
      )}
      {isEditable && isDone && (
        <Button
          label="Reopen"
          accessibilityLabel={`Reopen ${stepKey}`}
          variant="secondary"
          isPressBlocked={isPressBlocked}
          onPress={reopenStep}
        />
      )}
      {isEditable && !isDone ? (
        <Button
          label={`Mark ${stepKey} done`}
          icon={Check}
          isPressBlocked={isPressBlocked}
          onPress={completeStep}
          className="flex-1"
        />
      ) : (
        <Button
          label="Next"
          isPressBlocked={isPressBlocked}
          onPress={showNextPage}
          className="flex-1"
        />
      )}
    </Footer>
  );
}
