import { StepFields, type StepProps } from "./StepFields";

import { HeaderCard } from "@/components/eight-d/HeaderCard";

export function PrepareStep(props: StepProps) {
  return (
    <>
      <HeaderCard report={props.tree.root} isEditable={props.isEditable} />
      <StepFields {...props} />
    </>
  );
}
