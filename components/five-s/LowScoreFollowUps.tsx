import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { TOOL_ICONS } from "@/config/toolIcons";
import { useFollowUp } from "@/hooks/useFollowUp";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { buildScoreFollowUp } from "@/services/links/findingFollowUps";
import { copyAttachments } from "@/store/linkThunks";
import type { RecordData, RecordTree } from "@/types/records";
import { listPartChildren } from "@/utils/recordTree";

/** The part of each follow-up that receives copies of the finding's photos, so that its PDF shows them. */
const PHOTO_FIELD_KEYS = { kaizen: "before", report_8d: "D2" };

interface LowScoreFollowUpsProps {
  tree: RecordTree<"audit_5s">;
  answer: RecordData<"audit_5s">["scores"][number];
}

function FollowUpButton({
  type,
  tree,
  answer,
}: LowScoreFollowUpsProps & { type: "kaizen" | "report_8d" }) {
  const runThunk = useThunkRunner();
  const { id, data } = tree.root;
  const photos = listPartChildren(tree, "attachment", {
    parentId: id,
    fieldKey: answer.id,
  });
  const followUp = useFollowUp({
    type,
    sources: [{ id, partId: answer.id }],
    buildRoot: () => buildScoreFollowUp(type, data, answer),
    onCreated: (parentId) =>
      runThunk(
        copyAttachments(photos, { parentId, fieldKey: PHOTO_FIELD_KEYS[type] }),
      ),
  });
  return (
    followUp && (
      <Button
        {...followUp}
        icon={TOOL_ICONS[type]}
        variant="link"
        size="compact"
      />
    )
  );
}

export function LowScoreFollowUps(props: LowScoreFollowUpsProps) {
  return (
    <View
      role="group"
      aria-label={`Follow up: ${props.answer.question}`}
      className="flex-row flex-wrap justify-end px-1"
    >
      <FollowUpButton type="kaizen" {...props} />
      <FollowUpButton type="report_8d" {...props} />
    </View>
  );
}
