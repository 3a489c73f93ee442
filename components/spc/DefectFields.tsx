import { FormNumberField } from "@/components/ui/fields/FormFields";
import { getChartConfig } from "@/services/tools/spc/spcText";

import type { EntryFieldsProps } from "./ReadingFields";

export function DefectFields({
  characteristic,
  form,
  isNew,
}: EntryFieldsProps) {
  const { countLabel = "", sizeLabel } = getChartConfig(characteristic);
  return (
    <>
      <FormNumberField
        control={form.control}
        name="defectCount"
        label={countLabel}
        isLarge
        isInteger
        autoFocus={isNew}
        returnKeyType={sizeLabel ? "next" : "done"}
        submitBehavior={sizeLabel ? "submit" : "blurAndSubmit"}
        onSubmitEditing={
          sizeLabel ? () => form.setFocus("sampleSize") : undefined
        }
      />
      {!!sizeLabel && (
        <FormNumberField
          control={form.control}
          name="sampleSize"
          label={sizeLabel}
          isLarge
          isInteger={characteristic.chartType === "p"}
        />
      )}
    </>
  );
}
