import { StepFields, type StepProps } from "./StepFields";

import { OriginCard } from "@/components/records/links/OriginCard";
import { HeaderCard } from "@/components/eight-d/HeaderCard";

export function PrepareStep(props: StepProps) {
  return (
    <>
      <OriginCard rootId={props.tree.root.id} />
      <HeaderCard report={props.tree.root} isEditable={props.isEditable} />
      <StepFields {...props} />
    </>
  );
}
