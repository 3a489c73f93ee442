import Check from "lucide-react-native/icons/check";
import Trash from "lucide-react-native/icons/trash";

import { FailureModeFields } from "@/components/fmea/FailureModeFields";
import { RevisedRatingsCard } from "@/components/fmea/RevisedRatingsCard";
import { RiskHeader } from "@/components/fmea/RiskHeader";
import { ActionList } from "@/components/records/actions/ActionList";
import { AttachmentStrip } from "@/components/records/attachments/AttachmentStrip";
import { RecordNotices } from "@/components/records/RecordNotices";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { listFmeaEntries } from "@/services/tools/fmea/listFmeaEntries";
import { useGetTreeQuery } from "@/store/recordsApi";
import type { RecordTree } from "@/types/records";

interface FmeaRowEditorProps {
  tree: RecordTree<"fmea">;
  rowId: string;
}

function MissingRow({ fmeaId }: { fmeaId: string }) {
  // A row that was just added is absent until the tree has reloaded.
  const { isFetching } = useGetTreeQuery(fmeaId);
  if (isFetching) return <Skeleton />;
  return (
    <EmptyState
      icon={Trash}
      tone="neutral"
      title="This failure mode was deleted"
      message="It can be restored from the trash in Settings."
    />
  );
}

export function FmeaRowEditor({ tree, rowId }: FmeaRowEditorProps) {
  const navigation = useAppNavigation();
  const { site } = useSite();
  const { isEditable } = useRecordAccess(tree);
  const { deleteRecord } = useRecordWriter();
  const entry = listFmeaEntries(tree, site).find(({ row }) => row.id === rowId);
  const titles = { title: "Failure mode", subtitle: tree.root.data.title };

  if (!entry) {
    return (
      <Screen {...titles}>
        <MissingRow fmeaId={tree.root.id} />
      </Screen>
    );
  }

  async function deleteRow() {
    if (await deleteRecord(rowId, "Failure mode deleted")) navigation.goBack();
  }

  return (
    <Screen
      {...titles}
      actions={
        isEditable
          ? [{ icon: Trash, label: "Delete failure mode", onPress: deleteRow }]
          : []
      }
      header={<RiskHeader entry={entry} />}
      footer={
        isEditable && (
          <Footer>
            <Button
              label="Done"
              icon={Check}
              onPress={navigation.goBack}
              className="flex-1"
            />
          </Footer>
        )
      }
    >
      <RecordNotices tree={tree} />
      <FailureModeFields row={entry.row} isEditable={isEditable} />
      <AttachmentStrip
        parentId={rowId}
        label="Photos"
        isEditable={isEditable}
      />
      <SectionLabel>Actions</SectionLabel>
      <ActionList tree={tree} parentId={rowId} />
      <RevisedRatingsCard entry={entry} isEditable={isEditable} />
    </Screen>
  );
}
