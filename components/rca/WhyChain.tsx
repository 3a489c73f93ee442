import { MAX_WHY_COUNT } from "@taktwell/domain";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import Target from "lucide-react-native/icons/target";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import type { RecordData, SiteRecord } from "@/types/records";
import { upsertItem } from "@/utils/upsertItem";

interface WhyChainProps {
  analysis: SiteRecord<"rca">;
  isEditable: boolean;
  /** The why that this phone has just added. Its field takes the focus, which scrolls it into view. */
  addedWhyId: string | null;
}

interface WhyCardProps extends WhyChainProps {
  why: RecordData<"rca">["whys"][number];
  position: number;
}

function WhyCard({
  analysis,
  why,
  position,
  isEditable,
  addedWhyId,
}: WhyCardProps) {
  const { updateRecord } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const { whys, rootWhyId } = analysis.data;
  const isRoot = why.id === rootWhyId;
  const label = `Why ${position}`;

  const saveText = (text: string) =>
    updateRecord(analysis, {
      whys: upsertItem(whys, { ...why, text }),
    });
  const deleteWhy = () =>
    updateWithUndo(
      analysis,
      { whys: whys.filter((item) => item !== why) },
      `${label} deleted`,
    );

  return (
    <Card>
      <View
        className={`flex-row flex-wrap items-center gap-x-2 ${isEditable ? "-my-2 -mr-2" : ""}`}
      >
        <View
          className={`h-7 w-7 items-center justify-center rounded-full ${isRoot ? "bg-danger-fill" : "bg-primary"}`}
        >
          <Text
            variant="label"
            weight="bold"
            color="onFill"
            maxFontSizeMultiplier={1}
          >
            {position}
          </Text>
        </View>
        <Text role="heading" variant="title" className="grow">
          Why?
        </Text>
        {!isEditable && isRoot && (
          <Pill label="Root cause" icon={Target} tone="danger" />
        )}
        {isEditable && (
          <View className="flex-row items-center">
            <Chip
              label="Root"
              accessibilityLabel={`Root cause: ${label}`}
              icon={Target}
              isSelected={isRoot}
              onPress={() =>
                updateRecord(analysis, { rootWhyId: isRoot ? null : why.id })
              }
            />
            <IconButton
              icon={Trash}
              label={`Delete ${label}`}
              onPress={deleteWhy}
            />
          </View>
        )}
      </View>
      <AutosaveTextField
        label={label}
        isLabelHidden
        placeholder="Because…"
        multiline
        autoFocus={why.id === addedWhyId && why.text === ""}
        value={why.text}
        isEditable={isEditable}
        onSave={saveText}
      />
    </Card>
  );
}

export function WhyChain({ analysis, isEditable, addedWhyId }: WhyChainProps) {
  const { whys } = analysis.data;
  if (whys.length === 0) {
    return (
      <Text color="textSecondary" className="px-6 py-4 text-center">
        {isEditable
          ? `Ask why it happened, then ask why of each answer, up to ${MAX_WHY_COUNT} times. Mark the answer that you can fix for good.`
          : "No answers yet."}
      </Text>
    );
  }
  return (
    <View className="-mt-2 gap-1">
      {whys.map((why, index) => (
        <View key={why.id} className="gap-1">
          <View className="pl-[22px]">
            <Icon icon={ArrowDown} color="accent" size={18} />
          </View>
          <WhyCard
            analysis={analysis}
            why={why}
            position={index + 1}
            isEditable={isEditable}
            addedWhyId={addedWhyId}
          />
        </View>
      ))}
    </View>
  );
}
