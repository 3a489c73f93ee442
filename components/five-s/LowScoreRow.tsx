import { ListRow } from "@/components/ui/ListRow";
import type { RecordData, RecordTree } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { listPartChildren } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { LowScoreFollowUps } from "./LowScoreFollowUps";
import { ScoreBadge } from "./ScoreBadge";

interface LowScoreRowProps {
  tree: RecordTree<"audit_5s">;
  answer: RecordData<"audit_5s">["scores"][number];
  onPress(): void;
}

export function LowScoreRow({ tree, answer, onPress }: LowScoreRowProps) {
  const part = { parentId: tree.root.id, fieldKey: answer.id };
  const actionCount = listPartChildren(tree, "action", part).length;
  const photoCount = listPartChildren(tree, "attachment", part).length;
  return (
    <>
      <ListRow
        title={answer.question}
        subtitle={joinDetails(
          actionCount > 0
            ? formatCount(actionCount, "action")
            : "No action yet",
          photoCount > 0 && formatCount(photoCount, "photo"),
          answer.note,
        )}
        leading={<ScoreBadge score={answer.score} />}
        onPress={onPress}
      />
      <LowScoreFollowUps tree={tree} answer={answer} />
    </>
  );
}
