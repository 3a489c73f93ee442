import { MAX_NAME_LENGTH } from "@taktwell/domain";
import { useFormContext } from "react-hook-form";
import { View } from "react-native";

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
    <View className="flex-row gap-3">
      <FormTextField
        control={control}
        name="product"
        label="Product"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
        className="flex-[3]"
      />
      <FormNumberField
        control={control}
        name="idealCycleSec"
        label="Ideal cycle"
        unit="s"
        className="flex-[2]"
      />
    </View>
  );
}
