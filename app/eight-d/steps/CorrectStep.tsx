import { ActionList } from "@/components/records/actions/ActionList";

import { StepFields, type StepProps } from "./StepFields";

export function CorrectStep(props: StepProps) {
  const { tree, stepKey, isLocked } = props;
  return (
    <StepFields {...props}>
      <ActionList tree={tree} fieldKey={stepKey} isLocked={isLocked} />
    </StepFields>
  );
}
