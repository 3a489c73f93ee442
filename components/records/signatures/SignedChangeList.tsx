import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import type { SignedChange } from "@/services/signatures/describeSignedContent";

const KIND_PILLS = {
  added: { label: "Added", tone: "success" },
  removed: { label: "Removed", tone: "danger" },
  changed: { label: "Changed", tone: "warning" },
} as const;

function ChangeValue({ label, text }: { label: string; text: string }) {
  return (
    <View className="flex-row items-baseline gap-2">
      <Text variant="caption" className="min-w-14">
        {label}
      </Text>
      <Text selectable className="flex-1">
        {text || "—"}
      </Text>
    </View>
  );
}

export function SignedChangeList({ changes }: { changes: SignedChange[] }) {
  if (changes.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">
          The record reads as it did when signed, but it was opened for editing
          since. It needs a new signature.
        </Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {changes.map(({ key, label, kind, oldText, newText }) => {
        const hasText = oldText !== "" || newText !== "";
        return (
          <View key={key} className="gap-1 px-4 py-3">
            <View className="flex-row items-start gap-2">
              <Text weight="semibold" className="flex-1">
                {label}
              </Text>
              <Pill {...KIND_PILLS[kind]} />
            </View>
            {hasText && kind !== "added" && (
              <ChangeValue label="Signed" text={oldText} />
            )}
            {hasText && kind !== "removed" && (
              <ChangeValue label="Now" text={newText} />
            )}
          </View>
        );
      })}
    </RowGroup>
  );
}
