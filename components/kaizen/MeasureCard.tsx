import {
  DEFAULT_KAIZEN_DIRECTION,
  KAIZEN_DIRECTIONS,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
} from "@taktwell/domain";

import { Card } from "@/components/ui/Card";
import { AutosaveNumberField } from "@/components/ui/fields/AutosaveNumberField";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { ReadOnlyField } from "@/components/ui/fields/FieldFrame";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { DIRECTION_LABELS } from "@/services/tools/kaizen/kaizenText";
import type { SiteRecord } from "@/types/records";

const DIRECTION_OPTIONS = KAIZEN_DIRECTIONS.map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
}));
const VALUE_FIELDS = [
  { name: "beforeValue", label: "Before value" },
  { name: "targetValue", label: "Target value" },
  { name: "afterValue", label: "After value" },
] as const;

interface MeasureCardProps {
  kaizen: SiteRecord<"kaizen">;
  isEditable: boolean;
}

export function MeasureCard({ kaizen, isEditable }: MeasureCardProps) {
  const { updateRecord } = useRecordWriter();
  const { data } = kaizen;
  const direction = data.betterDirection ?? DEFAULT_KAIZEN_DIRECTION;
  return (
    <Card title="Measure">
      <FieldRow minWidths={[168, 72]}>
        <AutosaveTextField
          label="What you measure"
          placeholder="Changeover time"
          value={data.metricName}
          maxLength={MAX_NAME_LENGTH}
          isEditable={isEditable}
          onSave={(metricName) => updateRecord(kaizen, { metricName })}
        />
        <AutosaveTextField
          label="Unit"
          placeholder="min"
          autoCapitalize="none"
          value={data.unit ?? ""}
          maxLength={MAX_UNIT_LENGTH}
          isEditable={isEditable}
          onSave={(unit) => updateRecord(kaizen, { unit })}
        />
      </FieldRow>
      {isEditable ? (
        <SegmentedControl
          options={DIRECTION_OPTIONS}
          value={direction}
          onChange={(betterDirection) =>
            updateRecord(kaizen, { betterDirection })
          }
        />
      ) : (
        <ReadOnlyField label="Direction" text={DIRECTION_LABELS[direction]} />
      )}
      {VALUE_FIELDS.map(({ name, label }) => (
        <AutosaveNumberField
          key={name}
          label={label}
          unit={data.unit}
          canBeNegative
          value={data[name]}
          isEditable={isEditable}
          onSave={(value) => updateRecord(kaizen, { [name]: value })}
        />
      ))}
      <AutosaveNumberField
        label="Saving a year"
        hint="Optional. Whole amounts in your site's currency."
        isInteger
        min={0}
        value={data.yearlySaving}
        isEditable={isEditable}
        onSave={(yearlySaving) => updateRecord(kaizen, { yearlySaving })}
      />
    </Card>
  );
}
