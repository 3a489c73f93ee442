import {
  type ChecklistQuestion,
  FIVE_S_CATEGORIES,
  FIVE_S_CATEGORY_LABELS,
  type FiveSCategory,
  MAX_CHECKLIST_QUESTION_COUNT,
} from "@taktwell/domain";
import { Fragment } from "react";

import { AddRow } from "@/components/ui/AddRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Text } from "@/components/ui/Text";

interface ChecklistQuestionsProps {
  questions: ChecklistQuestion[];
  /** Called without `question` to add one. Omit it for a read-only list. */
  onEdit?(category: FiveSCategory, question?: ChecklistQuestion): void;
}

export function ChecklistQuestions({
  questions,
  onEdit,
}: ChecklistQuestionsProps) {
  const isFull = questions.length >= MAX_CHECKLIST_QUESTION_COUNT;
  return (
    <>
      {onEdit && isFull && (
        <Text variant="caption">{`A checklist holds at most ${MAX_CHECKLIST_QUESTION_COUNT} questions.`}</Text>
      )}
      {FIVE_S_CATEGORIES.map((category) => (
        <Fragment key={category}>
          <SectionLabel>{FIVE_S_CATEGORY_LABELS[category]}</SectionLabel>
          <RowGroup>
            {questions
              .filter((item) => item.category === category)
              .map((item) => (
                <ListRow
                  key={item.id}
                  title={item.question}
                  subtitle={item.hint}
                  onPress={onEdit && (() => onEdit(category, item))}
                />
              ))}
            {onEdit && !isFull && (
              <AddRow
                label={`Add to ${FIVE_S_CATEGORY_LABELS[category]}`}
                onPress={() => onEdit(category)}
              />
            )}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
