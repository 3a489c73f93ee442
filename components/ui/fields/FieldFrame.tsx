import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../Text";

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** False shows the value as plain text, for viewers and signed records. */
  isEditable?: boolean;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export const INPUT_BOX_CLASS_NAME =
  "min-h-12 flex-row items-center gap-2 rounded-xl border bg-surface";

export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  className = "",
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

export function ReadOnlyField({
  label,
  isLabelHidden,
  className = "",
  text,
}: FieldProps & { text: string }) {
  return (
    <View className={`gap-0.5 ${className}`}>
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      <Text selectable color={text ? "textPrimary" : "textSecondary"}>
        {text || "—"}
      </Text>
    </View>
  );
}
