import { ProofSection } from "./ProofSection";
import { StepFields, type StepProps } from "./StepFields";

export function ValidateStep(props: StepProps) {
  return (
    <>
      <ProofSection report={props.tree.root} isEditable={props.isEditable} />
      <StepFields {...props} />
    </>
  );
}
