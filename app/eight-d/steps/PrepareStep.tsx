import { HeaderCard } from "@/components/eight-d/HeaderCard";

import { StepFields, type StepProps } from "./StepFields";

export function PrepareStep(props: StepProps) {
  return (
    <>
      <HeaderCard report={props.tree.root} isEditable={props.isEditable} />
      <StepFields {...props} />
    </>
  );
}
