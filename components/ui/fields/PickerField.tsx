import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useFontScale } from "@/hooks/useFontScale";

import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import {
  FieldFrame,
  type FieldProps,
  INPUT_BOX_CLASS_NAME,
  ReadOnlyField,
} from "./FieldFrame";

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 13;

interface PickerFieldProps extends FieldProps {
  /** Empty while nothing is picked. */
  text: string;
  placeholder: string;
  leading?: ReactNode;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is picked instead of typed. */
export function PickerField({
  text,
  placeholder,
  leading,
  onPress,
  onClear,
  ...frameProps
}: PickerFieldProps) {
  const fontScale = useFontScale();
  const { label, error, isEditable = true } = frameProps;
  if (!isEditable) return <ReadOnlyField {...frameProps} text={text} />;
  return (
    <FieldFrame {...frameProps}>
      <View
        className={`${INPUT_BOX_CLASS_NAME} ${error ? "border-danger" : "border-border-strong"}`}
      >
        <Pressable
          role="button"
          aria-label={`${label}: ${text || placeholder}`}
          onPress={() => onPress()}
          className={`flex-1 flex-row items-center gap-2 pl-3 active:opacity-60 ${onClear && text ? "-mr-3" : "pr-1"}`}
          style={{ minHeight: LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING }}
        >
          {leading}
          <Text
            variant="input"
            color={text ? "textPrimary" : "textSecondary"}
            numberOfLines={2}
            className="flex-1 py-0.5"
          >
            {text || placeholder}
          </Text>
          {!leading && (
            <View className="pr-2">
              <Icon icon={ChevronDown} size={18} />
            </View>
          )}
        </Pressable>
        {onClear && text !== "" && (
          <IconButton icon={X} label={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
    </FieldFrame>
  );
}
