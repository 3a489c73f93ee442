import { HeaderCard } from "@/components/eight-d/HeaderCard";
import { OriginCard } from "@/components/records/links/OriginCard";

import { StepFields, type StepProps } from "./StepFields";

export function PrepareStep(props: StepProps) {
  return (
    <>
      <OriginCard rootId={props.tree.root.id} />
      <HeaderCard report={props.tree.root} isEditable={props.isEditable} />
      <StepFields {...props} />
    </>
  );
}
