import type { EightDStepKey } from "@taktwell/domain";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ComponentType, useState } from "react";
import { View } from "react-native";

import { ContainmentPill } from "@/components/eight-d/ContainmentPill";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordSections } from "@/components/records/RecordSections";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { EIGHT_D_STEPS, getStepLabel } from "@/config/tools/eightDLabels";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { RecordTree } from "@/types/records";

import { CauseStep } from "./steps/CauseStep";
import { ContainStep } from "./steps/ContainStep";
import { CorrectStep } from "./steps/CorrectStep";
import { PrepareStep } from "./steps/PrepareStep";
import { PreventStep } from "./steps/PreventStep";
import { ProblemStep } from "./steps/ProblemStep";
import { RecogniseStep } from "./steps/RecogniseStep";
import type { StepProps } from "./steps/StepFields";
import { TeamStep } from "./steps/TeamStep";
import { ValidateStep } from "./steps/ValidateStep";

const STEP_COMPONENTS: Record<EightDStepKey, ComponentType<StepProps>> = {
  D0: PrepareStep,
  D1: TeamStep,
  D2: ProblemStep,
  D3: ContainStep,
  D4: CauseStep,
  D5: CorrectStep,
  D6: ValidateStep,
  D7: PreventStep,
  D8: RecogniseStep,
};

interface StepPageProps {
  tree: RecordTree<"report_8d">;
  detail: EightDDetail;
  stepKey: EightDStepKey;
}

export function StepPage({ tree, detail, stepKey }: StepPageProps) {
  const { isEditable, isLocked } = useRecordAccess(tree, stepKey);
  const [hasSections, setHasSections] = useState(false);
  const Step = STEP_COMPONENTS[stepKey];
  return (
    <>
      <RecordNotices tree={tree} section={stepKey} />
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text role="heading" variant="heading" className="grow">
            {getStepLabel(stepKey)}
          </Text>
          <ContainmentPill detail={detail} />
        </View>
        <Text variant="caption">{EIGHT_D_STEPS[stepKey].guidance}</Text>
      </View>
      <Step
        tree={tree}
        detail={detail}
        stepKey={stepKey}
        isEditable={isEditable}
        isLocked={isLocked}
      />
      {hasSections ? (
        <RecordSections tree={tree} />
      ) : (
        <Button
          label="Notes, signatures and links"
          icon={ChevronDown}
          variant="link"
          size="compact"
          onPress={() => setHasSections(true)}
        />
      )}
    </>
  );
}
