import { Pressable, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { CheckMark } from "@/components/ui/CheckRow";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";

import { DuePill } from "./DuePill";

interface ActionRowProps {
  action: SiteRecord<"action">;
  /** Where the action comes from. */
  caption?: string;
  onPress?(): void;
}

export function ActionRow({ action, caption, onPress }: ActionRowProps) {
  const { canEdit, getMemberName } = useSite();
  const { clock } = useServices();
  const { updateRecord } = useRecordWriter();
  const { text, status, ownerId } = action.data;
  const isDone = status === "done";

  const toggleDone = () =>
    updateRecord(
      action,
      isDone
        ? { status: "open", doneAt: null }
        : { status: "done", doneAt: new Date(clock.getTimeMs()).toISOString() },
    );

  return (
    <View className="flex-row items-start">
      <Pressable
        role="checkbox"
        aria-label={text}
        aria-checked={isDone}
        disabled={!canEdit}
        onPress={toggleDone}
        className="h-12 w-[52px] items-center justify-center pl-1 active:opacity-60"
      >
        <CheckMark isChecked={isDone} />
      </Pressable>
      <Pressable
        role={onPress ? "button" : undefined}
        disabled={!onPress}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row gap-3 py-3 pr-4 active:opacity-60"
      >
        <View className="flex-1 items-start gap-1">
          <Text
            weight="semibold"
            color={isDone ? "textSecondary" : "textPrimary"}
          >
            {text}
          </Text>
          {!!caption && <Text variant="caption">{caption}</Text>}
          <DuePill action={action.data} />
        </View>
        {!!ownerId && <Avatar name={getMemberName(ownerId)} />}
      </Pressable>
    </View>
  );
}
