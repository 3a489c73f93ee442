import { EIGHT_D_PROBLEM_KEYS } from "@taktwell/domain";

import { Card } from "@/components/ui/Card";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { PROBLEM_PROMPTS } from "@/config/tools/eightDLabels";
import { useRecordWriter } from "@/hooks/useRecordWriter";

import { StepFields, type StepProps } from "./StepFields";

export function ProblemStep(props: StepProps) {
  const { updateRecord } = useRecordWriter();
  const { root } = props.tree;
  const { problem } = root.data;
  return (
    <StepFields {...props}>
      <Card title="The facts">
        {EIGHT_D_PROBLEM_KEYS.map((key) => (
          <AutosaveTextField
            key={key}
            {...PROBLEM_PROMPTS[key]}
            multiline
            value={problem?.[key] ?? ""}
            isEditable={props.isEditable}
            onSave={(text) =>
              updateRecord(root, { problem: { ...problem, [key]: text } })
            }
          />
        ))}
      </Card>
    </StepFields>
  );
}
