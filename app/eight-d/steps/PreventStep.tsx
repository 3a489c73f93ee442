import { StepFields, type StepProps } from "./StepFields";

import { ActionList } from "@/components/records/actions/ActionList";

export function PreventStep(props: StepProps) {
  const { tree, stepKey, isLocked } = props;
  return (
    <StepFields {...props}>
      <ActionList tree={tree} fieldKey={stepKey} isLocked={isLocked} />
    </StepFields>
  );
}
