import { useFormContext } from "react-hook-form";

import { FieldRow } from "@/components/ui/fields/FieldRow";
import { FormNumberField } from "@/components/ui/fields/FormFields";
import type { CountsValues } from "@/utils/oee/shiftSchemas";

/** Needs a `FormProvider` whose schema includes `countsSchema`. */
export function CountFields() {
  const { control, setFocus } = useFormContext<CountsValues>();
  const fieldProps = {
    control,
    isInteger: true,
    isLarge: true,
    selectTextOnFocus: true,
  };
  return (
    <FieldRow>
      <FormNumberField
        {...fieldProps}
        name="totalCount"
        label="Total count"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("goodCount")}
      />
      <FormNumberField {...fieldProps} name="goodCount" label="Good count" />
    </FieldRow>
  );
}
