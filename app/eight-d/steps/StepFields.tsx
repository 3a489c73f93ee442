import type { EightDStepKey } from "@taktwell/domain";
import type { ReactNode } from "react";

import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { Card } from "@/components/ui/Card";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { DateField } from "@/components/ui/fields/DateField";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import { MemberField } from "@/components/ui/fields/MemberField";
import { EIGHT_D_STEPS } from "@/config/tools/eightDLabels";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { EightDDetail } from "@/services/tools/eight-d/eightDDefinition";
import type { RecordData, RecordTree } from "@/types/records";

export interface StepProps {
  tree: RecordTree<"report_8d">;
  detail: EightDDetail;
  stepKey: EightDStepKey;
  isEditable: boolean;
  /** A valid signature covers this step. */
  isLocked: boolean;
}

/** The text, owner, due date and attachments of every step. `children` precede the attachments. */
export function StepFields({
  tree: { root },
  stepKey,
  isEditable,
  children,
}: StepProps & { children?: ReactNode }) {
  const { updateRecord } = useRecordWriter();
  const step = root.data.steps[stepKey];
  const { textLabel } = EIGHT_D_STEPS[stepKey];
  const updateStep = (
    fields: Partial<RecordData<"report_8d">["steps"][EightDStepKey]>,
  ) =>
    updateRecord(root, (draft) => {
      Object.assign(draft.steps[stepKey], fields);
    });

  const fields = (
    <>
      <AutosaveTextField
        label={textLabel}
        multiline
        value={step.text}
        isEditable={isEditable}
        onSave={(text) => updateStep({ text })}
      />
      <FieldRow minWidths={[144, 144]}>
        <MemberField
          label="Owner"
          value={step.ownerId}
          isEditable={isEditable}
          onChange={(ownerId) => updateStep({ ownerId })}
        />
        <DateField
          label="Due date"
          value={step.due}
          isEditable={isEditable}
          onChange={(due) => updateStep({ due })}
          onClear={() => updateStep({ due: null })}
        />
      </FieldRow>
    </>
  );
  return (
    <>
      {isEditable ? fields : <Card>{fields}</Card>}
      {children}
      <AttachmentStrip
        parentId={root.id}
        fieldKey={stepKey}
        isEditable={isEditable}
      />
    </>
  );
}
