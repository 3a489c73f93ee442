import { RcaLink } from "@/components/rca/RcaLink";
import { Card } from "@/components/ui/Card";
import { EIGHT_D_ANALYSES } from "@/config/tools/eightDLabels";

import { StepFields, type StepProps } from "./StepFields";

export function CauseStep(props: StepProps) {
  const { tree, isEditable } = props;
  const { data } = tree.root;
  return (
    <>
      {EIGHT_D_ANALYSES.map(({ field, label }) => (
        <Card key={field} title={label}>
          <RcaLink
            tree={tree}
            field={field}
            rcaId={data[field]}
            label={label}
            initialProblem={
              field === "escapeRcaId"
                ? `Not detected: ${data.title}`
                : data.title
            }
            isEditable={isEditable}
          />
        </Card>
      ))}
      <StepFields {...props} />
    </>
  );
}
