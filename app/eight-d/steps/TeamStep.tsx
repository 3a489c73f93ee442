import { TeamList } from "@/components/eight-d/TeamList";

import { StepFields, type StepProps } from "./StepFields";

export function TeamStep(props: StepProps) {
  return (
    <>
      <TeamList report={props.tree.root} isEditable={props.isEditable} />
      <StepFields {...props} />
    </>
  );
}
