import { Pressable, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { CheckMark } from "@/components/ui/CheckRow";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { useToast } from "@/hooks/useToast";
import type { SiteRecord } from "@/types/records";
import { formatDateTime, getCurrentInstant } from "@/utils/dates";

import { DuePill } from "./DuePill";

interface ActionRowProps {
  action: SiteRecord<"action">;
  /** Where the action comes from. */
  caption?: string;
  onPress?(): void;
}

export function ActionRow({ action, caption, onPress }: ActionRowProps) {
  const { site, canEdit, getMemberName } = useSite();
  const { clock } = useServices();
  const { updateRecord } = useRecordWriter();
  const showToast = useToast();
  const { text, status, ownerId, doneAt = null, doneNote } = action.data;
  const isDone = status === "done";

  async function toggleDone() {
    const completion = isDone
      ? { status: "open" as const, doneAt: null }
      : {
          status: "done" as const,
          doneAt: getCurrentInstant(clock),
        };
    if (!(await updateRecord(action, completion))) return;
    const toggledAction: SiteRecord<"action"> = {
      ...action,
      data: { ...action.data, ...completion },
    };
    showToast({
      message: isDone ? "Action reopened" : "Action done",
      action: {
        label: "Undo",
        onPress: () => void updateRecord(toggledAction, { status, doneAt }),
      },
    });
  }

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
          {!!doneNote && (
            <Text variant="caption" color="textLabel" numberOfLines={2}>
              {doneNote}
            </Text>
          )}
          {isDone && !!doneAt && (
            <Pill
              tone="success"
              label={`Done ${formatDateTime(doneAt, site.timezone)}`}
            />
          )}
          <DuePill action={action.data} />
        </View>
        {!!ownerId && <Avatar name={getMemberName(ownerId)} />}
      </Pressable>
    </View>
  );
}
