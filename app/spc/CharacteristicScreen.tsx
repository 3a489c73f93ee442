import FileInput from "lucide-react-native/icons/file-input";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { ActionList } from "@/components/records/actions/ActionList";
import { RecordLoader } from "@/components/records/RecordLoader";
import { RecordNotices } from "@/components/records/RecordNotices";
import { RecordScreen } from "@/components/records/RecordScreen";
import { RecordSections } from "@/components/records/RecordSections";
import { CharacteristicSheet } from "@/components/spc/CharacteristicSheet";
import { useAlertFollowUps } from "@/components/spc/useAlertFollowUps";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { TOOL_ICONS } from "@/config/toolIcons";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useRecords } from "@/hooks/useRecords";
import { useSite } from "@/hooks/useSite";
import { getMachineName } from "@/services/tools/spc/spcDefinition";
import { getChartConfig } from "@/services/tools/spc/spcText";
import type { Characteristic } from "@/services/tools/spc/types";
import { useGetSpcDetailQuery } from "@/store/spcApi";
import type { ScreenProps } from "@/types/navigation";
import type { RecordTree } from "@/types/records";
import { joinDetails } from "@/utils/text";

import { CharacteristicContent } from "./CharacteristicContent";

interface CharacteristicViewProps {
  tree: RecordTree<"characteristic">;
  partId?: string;
}

function CharacteristicView({ tree, partId }: CharacteristicViewProps) {
  const navigation = useAppNavigation();
  const { canEdit } = useSite();
  const { isEditable } = useRecordAccess(tree);
  const [editedCharacteristic, setEditedCharacteristic] =
    useState<Characteristic | null>(null);
  const { id, data } = tree.root;
  const firstSubgroups = useRecords({
    type: "subgroup",
    parentIds: [id],
    limit: 1,
  });
  const { data: detail } = useGetSpcDetailQuery({ characteristic: tree.root });
  const { eightD, analysis } = useAlertFollowUps(id, detail?.latestAlert);
  const hasData =
    firstSubgroups?.length !== 0 || Boolean(data.frozenLimits?.length);

  return (
    <RecordScreen
      tree={tree}
      subtitle={joinDetails("SPC", getMachineName(tree), data.unit)}
      menuItems={[
        analysis !== null && { ...analysis, icon: TOOL_ICONS.rca },
        isEditable && {
          label: "Edit characteristic",
          icon: Pencil,
          onPress: () => setEditedCharacteristic(tree.root),
        },
        canEdit && {
          label: "Import readings",
          icon: FileInput,
          onPress: () =>
            navigation.navigate("Import", {
              type: "characteristic",
              targetId: tree.root.id,
            }),
        },
      ]}
      // A signature does not cover subgroups, so entry depends on the role alone.
      footer={
        canEdit && (
          <Footer>
            {eightD && <Button {...eightD} variant="secondary" />}
            <Button
              label={`Add ${getChartConfig(data).entryNoun}`}
              icon={Plus}
              onPress={() => navigation.navigate("SubgroupEntry", { id })}
              className="flex-1"
            />
          </Footer>
        )
      }
    >
      <RecordNotices tree={tree} />
      <CharacteristicContent tree={tree} initialSubgroupId={partId} />
      <SectionLabel>Actions</SectionLabel>
      <ActionList tree={tree} />
      <RecordSections tree={tree} />
      {editedCharacteristic && (
        <CharacteristicSheet
          characteristic={editedCharacteristic}
          hasData={hasData}
          onClose={() => setEditedCharacteristic(null)}
        />
      )}
    </RecordScreen>
  );
}

export function CharacteristicScreen({ route }: ScreenProps<"Characteristic">) {
  const { id, partId } = route.params;
  return (
    <RecordLoader type="characteristic" id={id}>
      {(tree) => <CharacteristicView tree={tree} partId={partId} />}
    </RecordLoader>
  );
}
