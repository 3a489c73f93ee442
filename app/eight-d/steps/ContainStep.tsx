import { InterimReportBanner } from "@/components/eight-d/InterimReportBanner";
import { StockTable } from "@/components/eight-d/StockTable";
import { ActionList } from "@/components/records/actions/ActionList";

import { StepFields, type StepProps } from "./StepFields";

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
