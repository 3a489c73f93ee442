import { StepFields, type StepProps } from "./StepFields";

export function RecogniseStep(props: StepProps) {
  return <StepFields {...props} />;
}
