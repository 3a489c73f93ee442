import Diff from "lucide-react-native/icons/diff";
import { View } from "react-native";

import { joinUnit } from "@/utils/numbers";

import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { TextField, type TextFieldProps } from "./TextField";

const MAX_NUMBER_LENGTH = 24;

export interface NumberFieldProps extends TextFieldProps {
  unit?: string;
  isInteger?: boolean;
  /** Adds a sign key, which the phone's number pad lacks. */
  canBeNegative?: boolean;
}

/** Holds the text as typed; `parseDecimal` reads it with a comma or a point. */
export function NumberField({
  unit,
  isInteger,
  canBeNegative,
  ...props
}: NumberFieldProps) {
  const { value, onChangeText, label, isEditable = true } = props;
  const toggleSign = () =>
    onChangeText(value.startsWith("-") ? value.slice(1) : `-${value}`);
  return (
    <TextField
      keyboardType={isInteger ? "number-pad" : "decimal-pad"}
      returnKeyType="done"
      maxLength={MAX_NUMBER_LENGTH}
      accessory={
        (!!unit || canBeNegative) && (
          <View
            className={`flex-row items-center ${canBeNegative ? "" : "pr-3"}`}
          >
            {!!unit && <Text color="textSecondary">{unit}</Text>}
            {canBeNegative && (
              <IconButton
                icon={Diff}
                label={`Change sign of ${label}`}
                onPress={toggleSign}
              />
            )}
          </View>
        )
      }
      {...props}
      value={isEditable || value === "" ? value : joinUnit(value, unit)}
    />
  );
}
