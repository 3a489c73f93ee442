import {
  countGageReadings,
  GAGE_STUDY_RANGES,
  type GageStudySize,
  listIndices,
  resizeGageGrid,
} from "@taktwell/domain";

import { Card } from "@/components/ui/Card";
import { AutosaveNumberField } from "@/components/ui/fields/AutosaveNumberField";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import { SelectField } from "@/components/ui/fields/SelectField";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { getOperatorName } from "@/services/tools/msa/studyText";
import type { SiteRecord } from "@/types/records";
import { formatCount } from "@/utils/numbers";

const DIMENSIONS = [
  { name: "parts", label: "Parts" },
  { name: "operators", label: "Operators" },
  { name: "trials", label: "Trials" },
] as const;

function listCountOptions({ min, max }: { min: number; max: number }) {
  return listIndices(max - min + 1).map((index) => ({
    value: min + index,
    label: String(min + index),
  }));
}

interface StudySetupProps {
  record: SiteRecord<"msa_study">;
  isEditable: boolean;
}

export function StudySetup({ record, isEditable }: StudySetupProps) {
  const { updateRecord } = useRecordWriter();
  const requestConfirmation = useConfirmation();
  const study = record.data;

  const bindText = (field: "gauge" | "feature" | "unit") => ({
    value: study[field] ?? "",
    isEditable,
    onSave: (text: string) => updateRecord(record, { [field]: text }),
  });

  async function resizeStudy(change: Partial<GageStudySize>) {
    const readings = resizeGageGrid(study.readings, { ...study, ...change });
    const droppedCount =
      countGageReadings(study.readings) - countGageReadings(readings);
    const isConfirmed =
      droppedCount === 0 ||
      (await requestConfirmation({
        title: `Drop ${formatCount(droppedCount, "reading")}?`,
        message: "A smaller study has no room for them.",
        confirmLabel: "Drop readings",
        isDestructive: true,
      }));
    if (isConfirmed) await updateRecord(record, { ...change, readings });
  }

  function saveOperatorName(operatorIndex: number, name: string) {
    const operatorNames = listIndices(GAGE_STUDY_RANGES.operators.max).map(
      (index) =>
        index === operatorIndex ? name : (study.operatorNames?.[index] ?? ""),
    );
    return updateRecord(record, { operatorNames });
  }

  return (
    <>
      <Card>
        <AutosaveTextField
          label="Gauge"
          placeholder="Its name or number"
          {...bindText("gauge")}
        />
        <AutosaveTextField
          label="What is measured"
          placeholder="Part and feature"
          {...bindText("feature")}
        />
        <FieldRow minWidths={[160, 80]}>
          <AutosaveNumberField
            label="Tolerance"
            hint="Upper minus lower limit. Optional."
            value={study.tolerance}
            isPositive
            isEditable={isEditable}
            onSave={(tolerance) => updateRecord(record, { tolerance })}
          />
          <AutosaveTextField
            label="Unit"
            autoCapitalize="none"
            {...bindText("unit")}
          />
        </FieldRow>
      </Card>
      <Card title="Study size">
        <FieldRow minWidths={[74, 74, 74]}>
          {DIMENSIONS.map(({ name, label }) => (
            <SelectField
              key={name}
              label={label}
              options={listCountOptions(GAGE_STUDY_RANGES[name])}
              value={study[name]}
              isEditable={isEditable}
              onChange={(count) => resizeStudy({ [name]: count })}
            />
          ))}
        </FieldRow>
        {listIndices(study.operators).map((operatorIndex) => (
          <AutosaveTextField
            key={operatorIndex}
            label={getOperatorName({}, operatorIndex)}
            placeholder="Name"
            value={study.operatorNames?.[operatorIndex] ?? ""}
            isEditable={isEditable}
            onSave={(name) => saveOperatorName(operatorIndex, name)}
          />
        ))}
      </Card>
    </>
  );
}
