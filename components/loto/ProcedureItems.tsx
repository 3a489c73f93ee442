import {
  listUnlinkedSourceIds,
  MAX_ENERGY_SOURCE_COUNT,
  MAX_LOTO_STEP_COUNT,
} from "@taktwell/domain";
import { useState } from "react";

import { AttachmentImage } from "@/components/records/attachments/AttachmentImage";
import { AddRow } from "@/components/ui/AddRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { ProcedureTree } from "@/services/tools/loto/lotoProcedureDefinition";
import {
  formatEnergy,
  formatStepSource,
} from "@/services/tools/loto/procedureText";
import { listPartChildren } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { ENERGY_ICONS } from "./EnergyPills";
import {
  EnergySourceSheet,
  type ProcedureItemSheetProps,
} from "./EnergySourceSheet";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { ProcedureStepSheet } from "./ProcedureStepSheet";
import { StepBadge } from "./StepCard";

function useItemEditor(tree: ProcedureTree, count: number, maxCount: number) {
  const { hashing } = useServices();
  const showToast = useToast();
  const { isEditable } = useRecordAccess(tree);
  const [sheetProps, setSheetProps] = useState<ProcedureItemSheetProps>();
  const onClose = () => setSheetProps(undefined);
  const openItem = (itemId: string) =>
    setSheetProps({ procedure: tree.root, itemId, onClose });

  function addItem() {
    const message = `This list holds at most ${maxCount} entries.`;
    if (count < maxCount) openItem(hashing.createUuid());
    else showToast({ message, isError: true });
  }
  return { isEditable, sheetProps, openItem, addItem };
}

export function EnergySourceList({ tree }: { tree: ProcedureTree }) {
  const { energySources, steps } = tree.root.data;
  const unlinkedIds =
    steps.length > 0 ? listUnlinkedSourceIds(tree.root.data) : [];
  const { isEditable, sheetProps, openItem, addItem } = useItemEditor(
    tree,
    energySources.length,
    MAX_ENERGY_SOURCE_COUNT,
  );
  if (!isEditable && energySources.length === 0) return null;
  return (
    <>
      <SectionLabel>Energy sources</SectionLabel>
      <RowGroup>
        {energySources.map((source) => (
          <ListRow
            key={source.id}
            icon={ENERGY_ICONS[source.type]}
            tone="warning"
            title={formatEnergy(source)}
            subtitle={joinDetails(
              source.isolationPoint,
              unlinkedIds.includes(source.id) &&
                "No step is linked to this source",
            )}
            onPress={isEditable ? () => openItem(source.id) : undefined}
          />
        ))}
        {isEditable && <AddRow label="Add energy source" onPress={addItem} />}
      </RowGroup>
      {sheetProps && <EnergySourceSheet {...sheetProps} />}
    </>
  );
}

export function ProcedureStepList({ tree }: { tree: ProcedureTree }) {
  const { id: parentId, data } = tree.root;
  const { isEditable, sheetProps, openItem, addItem } = useItemEditor(
    tree,
    data.steps.length,
    MAX_LOTO_STEP_COUNT,
  );
  if (!isEditable && data.steps.length === 0) return null;

  function renderPicture(fieldKey: string) {
    const [photo] = listPartChildren(tree, "attachment", {
      parentId,
      fieldKey,
    });
    if (!photo) return null;
    return isEditable ? (
      <AttachmentImage attachment={photo} className="h-14 w-14 rounded-xl" />
    ) : (
      <PhotoThumbnail photo={photo} label="Open reference picture" />
    );
  }

  return (
    <>
      <SectionLabel>Steps</SectionLabel>
      <RowGroup>
        {data.steps.map((step, index) => (
          <ListRow
            key={step.id}
            leading={<StepBadge position={index + 1} status="upcoming" />}
            title={step.text}
            subtitle={joinDetails(
              formatStepSource(data, step),
              step.requiresPhoto && "Photo required",
            )}
            trailing={renderPicture(step.id)}
            onPress={isEditable ? () => openItem(step.id) : undefined}
          />
        ))}
        {isEditable && <AddRow label="Add step" onPress={addItem} />}
      </RowGroup>
      {sheetProps && <ProcedureStepSheet {...sheetProps} />}
    </>
  );
}
