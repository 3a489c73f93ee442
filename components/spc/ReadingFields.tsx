import { getSpecificationBreach } from "@taktwell/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { View } from "react-native";

import { FormNumberField } from "@/components/ui/fields/FormFields";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { RecordData } from "@/types/records";
import { parseDecimal } from "@/utils/numbers";

import type { SubgroupValues } from "./subgroupForm";

export interface EntryFieldsProps {
  characteristic: RecordData<"characteristic">;
  form: UseFormReturn<SubgroupValues>;
  /** Opens the keyboard on the first field. */
  isNew: boolean;
}

export function ReadingFields({
  characteristic,
  form,
  isNew,
}: EntryFieldsProps) {
  const readings = useWatch({ control: form.control, name: "readings" });
  return readings.map((text, index) => {
    const value = parseDecimal(text);
    const isOutside =
      value !== null && getSpecificationBreach(value, characteristic) !== null;
    const isLast = index === readings.length - 1;
    return (
      <View key={index} className="flex-row gap-3">
        <View
          className={`mt-2 h-10 w-10 items-center justify-center rounded-full ${isOutside ? "bg-danger-soft" : "bg-surface-muted"}`}
        >
          {isOutside ? (
            <Icon icon={TriangleAlert} color="dangerText" />
          ) : (
            <Text
              weight="semibold"
              color="textLabel"
              maxFontSizeMultiplier={1.4}
            >
              {index + 1}
            </Text>
          )}
        </View>
        <FormNumberField
          control={form.control}
          name={`readings.${index}`}
          label={`Reading ${index + 1}`}
          isLabelHidden
          isLarge
          canBeNegative
          unit={characteristic.unit}
          autoFocus={isNew && index === 0}
          returnKeyType={isLast ? "done" : "next"}
          submitBehavior={isLast ? "blurAndSubmit" : "submit"}
          onSubmitEditing={
            isLast ? undefined : () => form.setFocus(`readings.${index + 1}`)
          }
          className="flex-1"
        />
      </View>
    );
  });
}
