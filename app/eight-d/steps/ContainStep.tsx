import { StepFields, type StepProps } from "./StepFields";

import { InterimReportBanner } from "@/components/eight-d/InterimReportBanner";
import { StockTable } from "@/components/eight-d/StockTable";
import { ActionList } from "@/components/records/actions/ActionList";

export function ContainStep(props: StepProps) {
  const { tree, detail, stepKey, isEditable, isLocked } = props;
  return (
    <>
      <InterimReportBanner tree={tree} detail={detail} />
      <StepFields {...props}>
        <StockTable report={tree.root} isEditable={isEditable} />
        <ActionList tree={tree} fieldKey={stepKey} isLocked={isLocked} />
      </StepFields>
    </>
  );
}
