import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState } from "react";

import { FmeaDetailsSheet } from "@/components/fmea/FmeaDetailsSheet";
import { FmeaRowList } from "@/components/fmea/FmeaRowList";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordScreen } from "@/components/records/RecordScreen";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree, SiteRecord } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { listDescendants } from "@/utils/recordTree";

import { FmeaRowEditor } from "./FmeaRowEditor";

function FmeaOverview({ tree }: { tree: RecordTree<"fmea"> }) {
  const openRecord = useOpenRecord();
  const { isEditable } = useRecordAccess(tree);
  const { createRecord } = useRecordWriter();
  const [editedFmea, setEditedFmea] = useState<SiteRecord<"fmea"> | null>(null);
  const { id } = tree.root;
  const rowCount = listDescendants(tree, "fmea_row").length;

  const openRow = useCallback(
    (rowId: string) => openRecord({ type: "fmea", id }, rowId),
    [openRecord, id],
  );

  async function addRow() {
    const rowId = await createRecord({
      type: "fmea_row",
      parentId: id,
      data: EMPTY_FMEA_ROW,
    });
    if (rowId) openRow(rowId);
  }

  return (
    <RecordScreen
      tree={tree}
      subtitle={`FMEA · ${formatCount(rowCount, "failure mode")}`}
      isScrollable={false}
      menuItems={[
        isEditable && {
          label: "Edit title and scope",
          icon: Pencil,
          onPress: () => setEditedFmea(tree.root),
        },
      ]}
      footer={
        isEditable && (
          <Footer>
            <Button
              label="Add failure mode"
              icon={Plus}
              onPress={addRow}
              className="flex-1"
            />
          </Footer>
        )
      }
    >
      <FmeaRowList tree={tree} onOpenRow={openRow} />
      {editedFmea && (
        <FmeaDetailsSheet
          fmea={editedFmea}
          onClose={() => setEditedFmea(null)}
        />
      )}
    </RecordScreen>
  );
}

export function FmeaScreen({ route }: ScreenProps<"Fmea">) {
  const { id, partId } = route.params;
  return (
    <RecordLoader type="fmea" id={id}>
      {(tree) =>
        partId ? (
          <FmeaRowEditor tree={tree} rowId={partId} />
        ) : (
          <FmeaOverview tree={tree} />
        )
      }
    </RecordLoader>
  );
}
