import { canManageSite } from "@taktwell/domain";
import History from "lucide-react-native/icons/history";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";

import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { getRecordNumber, type RootType } from "@/config/tools";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { RecordTree } from "@/types/records";
import { listDescendants } from "@/utils/recordTree";

interface RecordMenuProps {
  tree: RecordTree<RootType>;
  toolItems: (MenuItem | false)[];
  isDeletable: boolean;
  onClose(): void;
}

export function RecordMenu({
  tree,
  toolItems,
  isDeletable,
  onClose,
}: RecordMenuProps) {
  const navigation = useAppNavigation();
  const { site, canEdit } = useSite();
  const { deleteRecord } = useRecordWriter();
  const { root } = tree;
  const hasSignature = listDescendants(tree, "signature").length > 0;
  const canDelete =
    isDeletable && (hasSignature ? canManageSite(site.role) : canEdit);

  async function deleteRoot() {
    if (await deleteRecord(root.id, "Moved to the trash")) navigation.goBack();
  }

  return (
    <MenuSheet
      title={getRecordNumber(root)}
      onClose={onClose}
      items={[
        ...toolItems,
        canEdit && {
          label: "Ask the assistant",
          icon: Sparkles,
          onPress: () =>
            navigation.popTo("Tabs", {
              screen: "Assistant",
              params: { recordId: root.id },
            }),
        },
        {
          label: "History",
          icon: History,
          onPress: () => navigation.navigate("History", { id: root.id }),
        },
        canDelete && {
          label: "Delete",
          icon: Trash,
          isDestructive: true,
          onPress: deleteRoot,
        },
      ]}
    />
  );
}
