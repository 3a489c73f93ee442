import { MAX_TEXT_LENGTH } from "@taktwell/domain";
import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { FONT_FAMILIES } from "@/config/theme";
import { useThemeColors } from "@/hooks/useThemeColors";
import { formatNumber } from "@/utils/numbers";

import {
  FieldFrame,
  type FieldProps,
  INPUT_BOX_CLASS_NAME,
  ReadOnlyField,
} from "./FieldFrame";
import { Icon } from "../Icon";

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, "className" | "style" | "editable" | "maxLength"> {
  value: string;
  onChangeText(text: string): void;
  /** Longer input is refused whole, with a message; it is never truncated. */
  maxLength?: number;
  icon?: LucideIcon;
  /** A unit or a button at the end of the box. */
  accessory?: ReactNode;
  /** Large figures, for measurements. */
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isEditable = true,
  className,
  icon,
  accessory,
  isLarge = false,
  maxLength = MAX_TEXT_LENGTH,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isTooLong, setIsTooLong] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const frameProps = { label, isLabelHidden, hint, className };

  if (!isEditable)
    return <ReadOnlyField {...frameProps} text={inputProps.value} />;

  const shownError = isTooLong
    ? `This field holds at most ${formatNumber(maxLength)} characters.`
    : error;
  const idleBorder = isFocused ? "border-accent" : "border-border-strong";
  return (
    <FieldFrame {...frameProps} error={shownError}>
      <View
        className={`${INPUT_BOX_CLASS_NAME} pl-3 ${accessory ? "" : "pr-3"} ${shownError ? "border-danger" : idleBorder}`}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          scrollEnabled={inputProps.multiline ? false : undefined}
          onChangeText={(text) => {
            setIsTooLong(text.length > maxLength);
            if (text.length <= maxLength) onChangeText(text);
          }}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: inputProps.multiline ? Math.max(72, contentHeight) : 48,
            paddingVertical: 12,
            paddingHorizontal: 0,
            outlineWidth: 0,
            outlineStyle: "solid",
            color: colors.textPrimary,
            fontFamily: FONT_FAMILIES[isLarge ? "semibold" : "regular"],
            fontSize: isLarge ? 24 : 16,
          }}
          {...inputProps}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}
