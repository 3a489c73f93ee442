import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { Characteristic } from "@/services/tools/spc/types";
import { useGetSubgroupQuery } from "@/store/spcApi";
import { formatDateTime } from "@/utils/dates";

import { AlertFollowUpButtons } from "./AlertFollowUpButtons";
import { ExclusionSheet } from "./ExclusionSheet";
import { SubgroupDetails } from "./SubgroupDetails";

interface SubgroupSheetProps {
  characteristic: Characteristic;
  subgroupId: string;
  onClose(): void;
}

export function SubgroupSheet({
  characteristic,
  subgroupId,
  onClose,
}: SubgroupSheetProps) {
  const navigation = useAppNavigation();
  const { site, canEdit } = useSite();
  const { updateRecord, deleteRecord } = useRecordWriter();
  const [isExcluding, setIsExcluding] = useState(false);
  const { data: result } = useGetSubgroupQuery({ characteristic, subgroupId });
  if (!result) return null;
  const { subgroup, point } = result;
  if (isExcluding)
    return (
      <ExclusionSheet
        subgroup={subgroup}
        onClose={() => setIsExcluding(false)}
      />
    );

  function openEditor() {
    onClose();
    navigation.navigate("SubgroupEntry", { id: characteristic.id, subgroupId });
  }

  async function deleteSubgroup() {
    if (await deleteRecord(subgroupId, "Moved to the trash")) onClose();
  }

  return (
    <Sheet
      title={formatDateTime(subgroup.data.takenAt, site.timezone)}
      onClose={onClose}
      footer={
        canEdit && (
          <>
            <Button
              label="Delete"
              icon={Trash}
              variant="dangerLink"
              onPress={deleteSubgroup}
            />
            <Button
              label="Correct"
              icon={Pencil}
              onPress={openEditor}
              className="flex-1"
            />
          </>
        )
      }
    >
      <SubgroupDetails
        characteristic={characteristic}
        subgroup={subgroup}
        point={point}
      />
      {!!point?.violations.length && (
        <AlertFollowUpButtons
          characteristicId={characteristic.id}
          subgroup={subgroup}
          onOpen={onClose}
        />
      )}
      {canEdit &&
        (subgroup.data.exclusionReason ? (
          <Button
            label="Include in limits"
            icon={Eye}
            variant="secondary"
            onPress={() => updateRecord(subgroup, { exclusionReason: null })}
          />
        ) : (
          <Button
            label="Exclude from limits"
            icon={EyeOff}
            variant="secondary"
            onPress={() => setIsExcluding(true)}
          />
        ))}
    </Sheet>
  );
}
