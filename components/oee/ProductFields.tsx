import { MAX_NAME_LENGTH } from "@taktwell/domain";
import { useFormContext } from "react-hook-form";

import { FieldRow } from "@/components/ui/fields/FieldRow";
import {
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import type { ShiftValues } from "@/utils/oee/shiftSchemas";

/** Needs a `FormProvider` whose schema includes `productSchema`. */
export function ProductFields() {
  const { control } =
    useFormContext<Pick<ShiftValues, "product" | "idealCycleSec">>();
  return (
    <FieldRow minWidths={[144, 96]}>
      <FormTextField
        control={control}
        name="product"
        label="Product"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormNumberField
        control={control}
        name="idealCycleSec"
        label="Ideal cycle"
        unit="s"
      />
    </FieldRow>
  );
}
