import { TRASH_RETENTION_DAYS } from "@taktwell/domain";
import Trash from "lucide-react-native/icons/trash";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";

export function DeletedState({ record }: { record: SiteRecord }) {
  const { canEdit } = useSite();
  const { writeEdits } = useRecordWriter();
  return (
    <EmptyState
      icon={Trash}
      tone="neutral"
      title="This was deleted"
      message={`Deleted records stay in the trash for ${TRASH_RETENTION_DAYS} days.`}
    >
      {canEdit && (
        <Button
          label="Restore"
          onPress={() => writeEdits([{ kind: "restore", id: record.id }])}
        />
      )}
    </EmptyState>
  );
}
