import { MAX_UNIT_LENGTH } from "@taktwell/domain";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import {
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { SPC_UNIT_PRESETS } from "@/config/tools/spc";
import { useSite } from "@/hooks/useSite";

import type { CharacteristicValues } from "./characteristicForm";

/** The unit and specification of a measured characteristic. */
export function MeasurementFields({
  control,
}: {
  control: Control<CharacteristicValues>;
}) {
  const { site } = useSite();
  const { field: unitField } = useController({ control, name: "unit" });
  return (
    <>
      <View className="gap-1">
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          maxLength={MAX_UNIT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <View className="flex-row flex-wrap gap-x-2">
          {SPC_UNIT_PRESETS[site.units].map((unit) => (
            <Chip
              key={unit}
              label={unit}
              isSelected={unit === unitField.value}
              onPress={() => unitField.onChange(unit)}
            />
          ))}
        </View>
      </View>
      <FieldRow minWidths={[144, 144]}>
        <FormNumberField
          control={control}
          name="lsl"
          label="Lower limit (LSL)"
          placeholder="None"
          canBeNegative
        />
        <FormNumberField
          control={control}
          name="usl"
          label="Upper limit (USL)"
          placeholder="None"
          canBeNegative
        />
      </FieldRow>
    </>
  );
}
