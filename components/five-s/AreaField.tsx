import { getAreaKey, MAX_NAME_LENGTH } from "@taktwell/domain";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { TextField } from "@/components/ui/fields/TextField";

const MAX_SUGGESTION_COUNT = 12;

interface AreaFieldProps {
  value: string;
  knownAreas: string[];
  error: string | undefined;
  onChange(area: string): void;
}

/** Offers earlier areas, narrowed by the typed text. */
export function AreaField({
  value,
  knownAreas,
  error,
  onChange,
}: AreaFieldProps) {
  const typedKey = getAreaKey(value);
  const suggestions = knownAreas
    .filter((area) => getAreaKey(area).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View className="gap-1">
      <TextField
        label="Area"
        placeholder={
          knownAreas.length > 0
            ? "Pick one below, or name a new one"
            : "Such as Line 1 or Goods in"
        }
        maxLength={MAX_NAME_LENGTH}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((area) => (
          <Chip
            key={area}
            label={area}
            isSelected={getAreaKey(area) === typedKey}
            onPress={() => onChange(area)}
          />
        ))}
      </View>
    </View>
  );
}
