import { FmeaUpdatesCard } from "@/components/eight-d/FmeaUpdatesCard";
import { FmeaUpdateButton } from "@/components/fmea/FmeaUpdateButton";
import { ActionList } from "@/components/records/actions/ActionList";
import { Text } from "@/components/ui/Text";
import { EIGHT_D_ANALYSES } from "@/config/tools/eightDLabels";
import { getRootCause } from "@/services/tools/rca/getRootCause";
import { findLinkedTree } from "@/utils/recordTree";

import { StepFields, type StepProps } from "./StepFields";

export function PreventStep(props: StepProps) {
  const { tree, stepKey, isEditable, isLocked } = props;
  const causes = EIGHT_D_ANALYSES.flatMap(({ field, label }) => {
    const analysisTree = findLinkedTree(tree, "rca", tree.root.data[field]);
    const rootCause = analysisTree && getRootCause(analysisTree);
    return rootCause ? { label, rootCause } : [];
  });
  return (
    <>
      <FmeaUpdatesCard report={tree.root}>
        {isEditable && causes.length === 0 && (
          <Text color="textSecondary">
            Mark a root cause in D4, then take it to an FMEA from here.
          </Text>
        )}
        {isEditable &&
          causes.map(({ label, rootCause }) => (
            <FmeaUpdateButton
              key={label}
              rootCause={rootCause}
              label={causes.length > 1 ? `Update FMEA: ${label}` : undefined}
            />
          ))}
      </FmeaUpdatesCard>
      <StepFields {...props}>
        <ActionList tree={tree} fieldKey={stepKey} isLocked={isLocked} />
      </StepFields>
    </>
  );
}
