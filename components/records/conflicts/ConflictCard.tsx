import GitMerge from "lucide-react-native/icons/git-merge";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { getRecordLabel } from "@/components/sync/getRecordLabel";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useSite } from "@/hooks/useSite";
import type { OpenConflict } from "@/services/sync/syncOverview";
import { capitalizeText, getRecordNoun } from "@/utils/fieldText";

import { ConflictValues } from "./ConflictValues";
import { useConflictActions } from "./useConflictActions";

interface ConflictCardProps {
  openConflict: OpenConflict;
  /** Elsewhere, a replaced value leads to its record, which knows whether it is signed. */
  isOnRecord: boolean;
  /** Names the part of the record, such as a row. */
  partLabel?: string | null;
  isLocked?: boolean;
}

export function ConflictCard({
  openConflict,
  isOnRecord,
  partLabel,
  isLocked = false,
}: ConflictCardProps) {
  const openRecord = useOpenRecord();
  const { site, canEdit, getMemberName } = useSite();
  const { restoreValue, dismissConflict } = useConflictActions(openConflict);
  const { conflict, record, root } = openConflict;
  const { kind, replacedMemberId, winningMemberId } = conflict.data;
  const isDeletion = kind === "deleted_after_edit";
  const linkedRoot = !isOnRecord && !isDeletion && root;

  const getName = (memberId: string) =>
    memberId === site.memberId ? "you" : getMemberName(memberId);
  const title = isDeletion
    ? `${capitalizeText(getName(winningMemberId))} deleted this ${getRecordNoun(record.type)} while ${getName(replacedMemberId)} worked on it`
    : "Two people changed this at once";
  const messageLines = [
    isOnRecord ? partLabel : getRecordLabel(record, root),
    isDeletion && "It is in the trash, with the latest changes.",
    isLocked && canEdit && "Unlock the signed record to restore it.",
  ];

  return (
    <Banner
      tone="warning"
      icon={isDeletion ? Trash : GitMerge}
      title={title}
      message={messageLines.filter(Boolean).join("\n")}
    >
      {!isDeletion && (
        <ConflictValues
          data={conflict.data}
          record={record}
          rootType={root?.type}
        />
      )}
      {(canEdit || linkedRoot) && (
        <View className="flex-row flex-wrap gap-2">
          {linkedRoot && (
            <Button
              label="Open record"
              size="compact"
              className="grow"
              onPress={() => openRecord(linkedRoot)}
            />
          )}
          {!linkedRoot && !isLocked && (
            <Button
              label="Restore"
              size="compact"
              className="grow"
              onPress={restoreValue}
            />
          )}
          {canEdit && (
            <Button
              label="Dismiss"
              variant="secondary"
              size="compact"
              className="grow"
              onPress={dismissConflict}
            />
          )}
        </View>
      )}
    </Banner>
  );
}
