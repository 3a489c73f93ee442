import { StepFields, type StepProps } from "./StepFields";

import { TeamList } from "@/components/eight-d/TeamList";

export function TeamStep(props: StepProps) {
  return (
    <>
      <TeamList report={props.tree.root} isEditable={props.isEditable} />
      <StepFields {...props} />
    </>
  );
}
