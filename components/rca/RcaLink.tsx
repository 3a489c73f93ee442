import { findRootCause } from "@taktwell/domain";
import Link from "lucide-react-native/icons/link-2";
import Plus from "lucide-react-native/icons/plus";
import Unlink from "lucide-react-native/icons/unlink";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Text } from "@/components/ui/Text";
import { TOOL_ICONS } from "@/config/toolIcons";
import { TOOLS } from "@/config/tools";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import { buildUpdate, useRecordWriter } from "@/hooks/useRecordWriter";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import {
  describeRcaMethod,
  rcaDefinition,
} from "@/services/tools/rca/rcaDefinition";
import { useListSummariesQuery } from "@/store/recordsApi";
import type { RecordTree } from "@/types/records";
import { findLinkedTree } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { NewRcaSheet } from "./NewRcaSheet";
import { RootCauseText } from "./RootCauseText";

function RcaPickerSheet(props: {
  onSelect(rcaId: string): void;
  onClose(): void;
}) {
  const { data: summaries } = useListSummariesQuery({ types: ["rca"] });
  if (!summaries) return null;
  return (
    <OptionSheet
      title="Link an analysis"
      options={summaries.map(({ id, title, number }) => ({
        value: id,
        label: title,
        description: number,
      }))}
      value={undefined}
      {...props}
    />
  );
}

function LinkedAnalysis({
  tree,
  onUnlink,
}: {
  tree: RecordTree<"rca">;
  onUnlink?(): void;
}) {
  const openRecord = useOpenRecord();
  const { data } = tree.root;
  const rootCause = findRootCause(data);
  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        <Pressable
          role="button"
          onPress={() => openRecord(tree.root)}
          className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <IconTile icon={TOOL_ICONS.rca} tone={TOOLS.rca.tone} size="small" />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold" color="accent" numberOfLines={3}>
              {rcaDefinition.getTitle(tree)}
            </Text>
            <Text variant="caption">
              {joinDetails(
                describeRcaMethod(data),
                !rootCause && "No root cause yet",
              )}
            </Text>
          </View>
        </Pressable>
        {onUnlink && (
          <IconButton
            icon={Unlink}
            label="Unlink analysis"
            onPress={onUnlink}
          />
        )}
      </View>
      {rootCause && <RootCauseText text={rootCause.text} />}
    </View>
  );
}

interface RcaLinkProps {
  tree: RecordTree<"report_8d" | "report_a3">;
  /** The field of the report that holds `rcaId`. */
  field: "linkedRcaId" | "escapeRcaId";
  rcaId: string | null | undefined;
  /** Distinguishes the buttons of several links for a screen reader. */
  label: string;
  initialProblem: string;
  isEditable: boolean;
}

/** The content of a card: the linked analysis, or the ways to add one. */
export function RcaLink({
  tree,
  field,
  rcaId,
  label,
  initialProblem,
  isEditable,
}: RcaLinkProps) {
  const { writeEdits } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const [openSheet, setOpenSheet] = useState<"create" | "pick" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const buildLinkEdit = (id: string) => buildUpdate(tree.root, { [field]: id });
  const unlinkAnalysis = () =>
    updateWithUndo(tree.root, { [field]: null }, "Analysis unlinked");
  const analysisTree = findLinkedTree(tree, "rca", rcaId);

  return (
    <>
      {analysisTree && (
        <LinkedAnalysis
          tree={analysisTree}
          onUnlink={isEditable ? unlinkAnalysis : undefined}
        />
      )}
      {!analysisTree && (!!rcaId || !isEditable) && (
        <Text variant="caption">
          {rcaId
            ? "The linked analysis was deleted or has not synced yet."
            : "No analysis linked."}
        </Text>
      )}
      {!analysisTree && isEditable && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="New analysis"
            accessibilityLabel={`New analysis: ${label}`}
            icon={Plus}
            variant="secondary"
            size="compact"
            onPress={() => setOpenSheet("create")}
            className="grow"
          />
          <Button
            label="Link existing"
            accessibilityLabel={`Link existing: ${label}`}
            icon={Link}
            variant="secondary"
            size="compact"
            onPress={() => setOpenSheet("pick")}
            className="grow"
          />
        </View>
      )}
      {openSheet === "create" && (
        <NewRcaSheet
          initialProblem={initialProblem}
          buildLinkEdit={buildLinkEdit}
          onClose={closeSheet}
        />
      )}
      {openSheet === "pick" && (
        <RcaPickerSheet
          onSelect={(id) => writeEdits([buildLinkEdit(id)])}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
