import { Pressable, View } from "react-native";

import { ReadOnlyField } from "@/components/ui/fields/FieldFrame";
import { Text } from "@/components/ui/Text";
import { playHapticTick } from "@/utils/playHapticTick";

import type { RatingScale } from "./ratingScales";

const RATING_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface RatingFieldProps {
  scale: RatingScale;
  label?: string;
  value: number | null;
  isEditable: boolean;
  onChange(rating: number): void;
}

export function RatingField({
  scale,
  label = scale.label,
  value,
  isEditable,
  onChange,
}: RatingFieldProps) {
  const guidance = value === null ? undefined : scale.guidance[value - 1];
  if (!isEditable) {
    return (
      <ReadOnlyField
        label={label}
        text={guidance ? `${value} · ${guidance}` : ""}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      {RATING_ROWS.map((ratings) => (
        <View key={ratings[0]} className="flex-row gap-0.5">
          {ratings.map((rating) => (
            <Pressable
              key={rating}
              role="radio"
              aria-label={`${label} ${rating}`}
              aria-checked={rating === value}
              onPress={() => {
                playHapticTick();
                onChange(rating);
              }}
              className="min-h-12 flex-1 px-0.5 active:opacity-60"
            >
              <View
                className={`grow items-center justify-center rounded-xl ${rating === value ? "bg-primary" : "bg-surface-muted"}`}
              >
                <Text
                  variant="title"
                  color={rating === value ? "onFill" : "textLabel"}
                >
                  {rating}
                </Text>
              </View>
            </Pressable>
          ))}
        </View>
      ))}
      <Text variant="caption" color={guidance ? "textLabel" : "textSecondary"}>
        {guidance ?? scale.question}
      </Text>
    </View>
  );
}
