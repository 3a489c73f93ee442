import { type FieldChange, LIST_ORDER_KEY } from "@taktwell/domain";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { RootType } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import {
  formatFieldValue,
  getFieldLabel,
  isShownPath,
} from "@/utils/fieldText";

interface FieldChangesProps {
  changes: FieldChange[];
  rootType: RootType | undefined;
  /** The text of the items and records that a field can refer to, by id. */
  itemTexts?: Map<string, string>;
}

/** Each changed field, with its old value struck through above the new one. */
export function FieldChanges({
  changes,
  rootType,
  itemTexts,
}: FieldChangesProps) {
  const { site, members } = useSite();
  const context = { rootType, members, itemTexts, timeZone: site.timezone };

  return changes.map(({ path, oldValue, newValue }) => {
    const isReorder = path.at(-1) === LIST_ORDER_KEY;
    const oldText = isReorder ? "" : formatFieldValue(oldValue, context);
    const newText = isReorder ? "Changed" : formatFieldValue(newValue, context);
    if (!isShownPath(path) || (!oldText && !newText)) return null;
    return (
      <View
        key={JSON.stringify(path)}
        className="gap-0.5 rounded-xl bg-surface-muted px-3 py-2"
      >
        <Text variant="small">{getFieldLabel(path, context)}</Text>
        {!!oldText && (
          <Text
            selectable
            accessibilityLabel={`Was ${oldText}`}
            color="textSecondary"
            style={{ textDecorationLine: "line-through" }}
          >
            {oldText}
          </Text>
        )}
        <Text selectable color={newText ? "textPrimary" : "textSecondary"}>
          {newText || "Cleared"}
        </Text>
      </View>
    );
  });
}
