import { assessAudit } from "@taktwell/domain";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { useState } from "react";

import { AnswerEvidence } from "@/components/five-s/AnswerEvidence";
import { AnswerGrid } from "@/components/five-s/AnswerGrid";
import { CategoryProgress } from "@/components/five-s/CategoryProgress";
import { QuestionPrompt } from "@/components/five-s/QuestionPrompt";
import { ScoreBadge } from "@/components/five-s/ScoreBadge";
import { ScoreTiles } from "@/components/five-s/ScoreTiles";
import { RecordNotices } from "@/components/records/RecordNotices";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Sheet } from "@/components/ui/Sheet";
import { useRecordAccess } from "@/hooks/useRecordAccess";
import {
  describePoints,
  describeScore,
  findAnswerScore,
} from "@/services/tools/five-s/auditText";
import { fiveSDefinition } from "@/services/tools/five-s/fiveSDefinition";
import { useListEarlierAuditsQuery } from "@/store/fiveSApi";
import type { RecordTree } from "@/types/records";
import { formatPercent } from "@/utils/numbers";

import { AuditResult } from "./AuditResult";
import { useCurrentQuestion } from "./useCurrentQuestion";

interface AuditQuestionsProps {
  tree: RecordTree<"audit_5s">;
  initialId: string | undefined;
}

export function AuditQuestions({ tree, initialId }: AuditQuestionsProps) {
  const { isEditable } = useRecordAccess(tree);
  const { data: earlierAudits } = useListEarlierAuditsQuery(tree.root.id);
  const {
    answer,
    index,
    isPressBlocked,
    showQuestion,
    showResult,
    saveScore,
    saveNote,
  } = useCurrentQuestion(tree.root, initialId);
  const [isGridOpen, setIsGridOpen] = useState(false);
  if (!answer) return <AuditResult tree={tree} />;

  const answers = tree.root.data.scores;
  const assessment = assessAudit(answers);
  const [previousId, nextId] = [answers[index - 1]?.id, answers[index + 1]?.id];
  const runningTotal =
    assessment.ratio === null
      ? "Nothing scored yet"
      : `${formatPercent(assessment.ratio, 0)} · ${describePoints(assessment)}`;

  return (
    <Screen
      title={fiveSDefinition.getTitle(tree)}
      subtitle={`5S audit · ${index + 1} of ${answers.length}`}
      actions={[
        {
          icon: LayoutGrid,
          label: "All questions",
          onPress: () => setIsGridOpen(true),
        },
      ]}
      isScrollable={false}
      footer={
        <Footer hint={runningTotal}>
          {previousId !== undefined && (
            <Button
              label="Back"
              variant="secondary"
              onPress={() => showQuestion(previousId)}
            />
          )}
          <Button
            label={nextId === undefined ? "See result" : "Next"}
            onPress={() => showQuestion(nextId)}
            className="flex-1"
          />
        </Footer>
      }
    >
      {/* The key resets the scroll position and the note field for each question. */}
      <ScrollContent key={answer.id}>
        <RecordNotices tree={tree} />
        <CategoryProgress assessment={assessment} />
        <QuestionPrompt
          question={answer}
          previousScore={findAnswerScore(earlierAudits?.at(-1), answer.id)}
        />
        {isEditable ? (
          <ScoreTiles
            value={answer.score}
            isPressBlocked={isPressBlocked}
            onChange={saveScore}
          />
        ) : (
          <RowGroup>
            <ListRow
              title={describeScore(answer.score)}
              leading={<ScoreBadge score={answer.score} />}
            />
          </RowGroup>
        )}
        <AnswerEvidence
          tree={tree}
          answer={answer}
          isEditable={isEditable}
          onSaveNote={saveNote}
        />
      </ScrollContent>
      {isGridOpen && (
        <Sheet
          title="All questions"
          onClose={() => setIsGridOpen(false)}
          footer={
            <Button
              label="See result"
              variant="secondary"
              className="flex-1"
              onPress={() => {
                setIsGridOpen(false);
                showResult();
              }}
            />
          }
        >
          <AnswerGrid
            answers={answers}
            currentId={answer.id}
            onSelect={(questionId) => {
              setIsGridOpen(false);
              showQuestion(questionId);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
