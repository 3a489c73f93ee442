import { StepFields, type StepProps } from "./StepFields";

export function ValidateStep(props: StepProps) {
  return <StepFields {...props} />;
}
