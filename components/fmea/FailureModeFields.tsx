import { Card } from "@/components/ui/Card";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";

import { RatingField } from "./RatingField";
import { RATING_SCALES } from "./ratingScales";

interface FailureModeFieldsProps {
  row: SiteRecord<"fmea_row">;
  isEditable: boolean;
}

export function FailureModeFields({ row, isEditable }: FailureModeFieldsProps) {
  const { updateRecord } = useRecordWriter();

  const bindText = (
    field: "item" | "failureMode" | "effect" | "cause" | "control",
  ) => ({
    value: row.data[field],
    isEditable,
    onSave: (text: string) => updateRecord(row, { [field]: text }),
  });
  const bindRating = (field: keyof typeof RATING_SCALES) => ({
    scale: RATING_SCALES[field],
    value: row.data[field],
    isEditable,
    onChange: (rating: number) => updateRecord(row, { [field]: rating }),
  });

  return (
    <>
      <Card>
        <AutosaveTextField
          label="Item or function"
          placeholder="The step or part"
          {...bindText("item")}
        />
        <AutosaveTextField
          label="Failure mode"
          placeholder="What could go wrong"
          {...bindText("failureMode")}
        />
      </Card>
      <Card>
        <AutosaveTextField
          label="Effect"
          placeholder="What the customer would see"
          multiline
          {...bindText("effect")}
        />
        <RatingField {...bindRating("severity")} />
      </Card>
      <Card>
        <AutosaveTextField
          label="Cause"
          placeholder="Why it would happen"
          multiline
          {...bindText("cause")}
        />
        <RatingField {...bindRating("occurrence")} />
      </Card>
      <Card>
        <AutosaveTextField
          label="Current control"
          placeholder="What catches it today"
          multiline
          {...bindText("control")}
        />
        <RatingField {...bindRating("detection")} />
      </Card>
    </>
  );
}
