import Undo from "lucide-react-native/icons/undo-2";

import { Button } from "@/components/ui/Button";
import { useDoubleTapGuard } from "@/hooks/useDoubleTapGuard";
import { useSite } from "@/hooks/useSite";
import { getReleaseBlocker } from "@/services/tools/loto/lockoutBlockers";
import { formatStepSource } from "@/services/tools/loto/procedureText";
import { formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { StepCard } from "./StepCard";
import { useEventWriter } from "./useEventWriter";
import type { LockoutView } from "./useLockout";

/** The procedure's steps from last to first. */
export function ReleaseSteps({ view }: { view: LockoutView }) {
  const { tree, lockout, releaseContext } = view;
  const { site, canEdit } = useSite();
  const { addEvent } = useEventWriter(tree);
  const { isPressBlocked, blockPresses } = useDoubleTapGuard();
  const { procedure } = tree.root.data;
  const isBlocked = getReleaseBlocker(lockout, releaseContext) !== null;
  const entries = procedure.steps
    .map((step, index) => ({
      step,
      position: index + 1,
      reversedAt: lockout.steps[index]?.reversedAt,
    }))
    .reverse();
  const current = entries.find(({ reversedAt }) => !reversedAt);

  function reverseStep(stepId: string) {
    blockPresses();
    return addEvent({ kind: "step_reversed", stepId });
  }

  return entries.map(({ step, position, reversedAt }) => {
    const isCurrent = step === current?.step;
    const openStatus = isCurrent ? "current" : "upcoming";
    return (
      <StepCard
        key={step.id}
        position={position}
        status={reversedAt ? "done" : openStatus}
        title={`Undo: ${step.text}`}
        subtitle={joinDetails(
          formatStepSource(procedure, step),
          reversedAt && `Undone ${formatTime(reversedAt, site.timezone)}`,
        )}
      >
        {isCurrent && canEdit && (
          <Button
            label="Mark as undone"
            icon={Undo}
            isDisabled={isBlocked}
            isPressBlocked={isPressBlocked}
            onPress={() => reverseStep(step.id)}
            className="!min-h-14"
          />
        )}
      </StepCard>
    );
  });
}
