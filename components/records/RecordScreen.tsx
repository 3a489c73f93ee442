import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";

import type { MenuItem } from "@/components/ui/MenuSheet";
import { Screen, type ScreenLayoutProps } from "@/components/ui/Screen";
import type { RootType } from "@/config/tools";
import { createRecordExport } from "@/services/export/createRecordExport";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree } from "@/types/records";

import { ExportSheet } from "./ExportSheet";
import { RecordMenu } from "./RecordMenu";

interface RecordScreenProps extends Omit<
  ScreenLayoutProps,
  "title" | "actions"
> {
  tree: RecordTree<RootType>;
  /** The tool's own items, listed before the shared ones. */
  menuItems?: (MenuItem | false)[];
  /** False while a rule of the tool forbids deletion. */
  isDeletable?: boolean;
}

/** The frame of every record's main screen: title, export and menu. */
export function RecordScreen({
  tree,
  menuItems = [],
  isDeletable = true,
  children,
  ...layoutProps
}: RecordScreenProps) {
  const [openSheet, setOpenSheet] = useState<"menu" | "export" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const title = getToolDefinition(tree.root.type).getTitle(tree);
  return (
    <Screen
      {...layoutProps}
      title={title}
      actions={[
        { icon: Share, label: "Export", onPress: () => setOpenSheet("export") },
        {
          icon: EllipsisVertical,
          label: "More",
          onPress: () => setOpenSheet("menu"),
        },
      ]}
    >
      {children}
      {openSheet === "export" && (
        <ExportSheet
          exportable={createRecordExport(tree)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "menu" && (
        <RecordMenu
          tree={tree}
          toolItems={menuItems}
          isDeletable={isDeletable}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
