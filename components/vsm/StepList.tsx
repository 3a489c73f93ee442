import type { AnalyzedVsmStep } from "@taktwell/domain";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import { useState } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { CARD_CLASS_NAME, CARD_STYLE } from "@/components/ui/Card";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";

import { DraggableRow, type RowDrag } from "./DraggableRow";
import { StepRow } from "./StepRow";

interface StepListProps {
  map: SiteRecord<"vsm">;
  steps: AnalyzedVsmStep[];
  /** Omit it for a read-only list. */
  onEditStep?(step: AnalyzedVsmStep): void;
}

export function StepList({ map, steps, onEditStep }: StepListProps) {
  const { updateRecord } = useRecordWriter();
  const drag = useSharedValue<RowDrag | null>(null);
  const [menuStepId, setMenuStepId] = useState<string | null>(null);
  const menuStep = steps.find(({ id }) => id === menuStepId);
  const lastIndex = steps.length - 1;

  function moveStep(fromIndex: number, toIndex: number) {
    return updateRecord(map, (draft) => {
      draft.steps.splice(toIndex, 0, ...draft.steps.splice(fromIndex, 1));
    });
  }

  function listMoves(index: number): (MenuItem | false)[] {
    return [
      index > 1 && {
        label: "Move to the start",
        icon: ArrowUpToLine,
        onPress: () => moveStep(index, 0),
      },
      index > 0 && {
        label: "Move up",
        icon: ArrowUp,
        onPress: () => moveStep(index, index - 1),
      },
      index < lastIndex && {
        label: "Move down",
        icon: ArrowDown,
        onPress: () => moveStep(index, index + 1),
      },
      index < lastIndex - 1 && {
        label: "Move to the end",
        icon: ArrowDownToLine,
        onPress: () => moveStep(index, lastIndex),
      },
    ];
  }

  const renderRow = (step: AnalyzedVsmStep) => (
    <StepRow
      key={step.id}
      step={step}
      onPress={onEditStep && (() => onEditStep(step))}
    />
  );
  if (!onEditStep || steps.length < 2)
    return <RowGroup>{steps.map(renderRow)}</RowGroup>;

  return (
    <View className={`overflow-hidden ${CARD_CLASS_NAME}`} style={CARD_STYLE}>
      {steps.map((step, index) => (
        <DraggableRow
          key={step.id}
          index={index}
          rowCount={steps.length}
          drag={drag}
          handleLabel={`Move ${step.name}`}
          onPressHandle={() => setMenuStepId(step.id)}
          onMove={(toIndex) => moveStep(index, toIndex)}
        >
          {renderRow(step)}
        </DraggableRow>
      ))}
      {menuStep && (
        <MenuSheet
          title={menuStep.name}
          items={listMoves(steps.indexOf(menuStep))}
          onClose={() => setMenuStepId(null)}
        />
      )}
    </View>
  );
}
