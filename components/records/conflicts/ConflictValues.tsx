import { listFieldChanges } from "@taktwell/domain";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { RootType } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import type { RecordData, SiteRecord } from "@/types/records";
import {
  formatFieldValue,
  getFieldLabel,
  listItemTexts,
} from "@/utils/fieldText";

interface ConflictValuesProps {
  data: RecordData<"conflict">;
  /** The record in which the value was replaced. */
  record: SiteRecord;
  rootType: RootType | undefined;
}

/** Both people's values, field by field. */
export function ConflictValues({
  data,
  record,
  rootType,
}: ConflictValuesProps) {
  const { site, members, getMemberName } = useSite();
  const itemTexts = new Map(listItemTexts(record.data));
  const context = { rootType, members, itemTexts, timeZone: site.timezone };

  function renderValue(prefix: string, memberId: string, value: unknown) {
    const author = memberId === site.memberId ? "you" : getMemberName(memberId);
    const text = formatFieldValue(value, context);
    return (
      <View>
        <Text
          variant="small"
          weight="regular"
        >{`${prefix} · from ${author}`}</Text>
        <Text selectable color={text ? "textPrimary" : "textSecondary"}>
          {text || "Empty"}
        </Text>
      </View>
    );
  }

  return listFieldChanges(data.replacedValue, data.winningValue, data.path).map(
    ({ path, oldValue, newValue }) => (
      <View
        key={JSON.stringify(path)}
        className="gap-2 rounded-xl bg-surface p-3"
      >
        <Text variant="label" weight="semibold">
          {getFieldLabel(path, context)}
        </Text>
        {renderValue("Replaced", data.replacedMemberId, oldValue)}
        {renderValue("Kept", data.winningMemberId, newValue)}
      </View>
    ),
  );
}
