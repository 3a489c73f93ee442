import { yupResolver } from "@hookform/resolvers/yup";
import {
  type ChecklistQuestion,
  FIVE_S_CATEGORY_LABELS,
  type FiveSCategory,
  MAX_CHECKLIST_TEXT_LENGTH,
} from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import type { SiteRecord } from "@/types/records";
import { upsertItem } from "@/utils/upsertItem";

const questionSchema = object({
  question: string().trim().required("Write the question."),
  hint: string().trim().defined(),
});

export interface QuestionEdit {
  /** The checklist as it was when the sheet opened. */
  checklist: SiteRecord<"five_s_checklist">;
  category: FiveSCategory;
  /** Omit it to add a question. */
  question?: ChecklistQuestion;
}

export function ChecklistQuestionSheet({
  checklist,
  category,
  question,
  onClose,
}: QuestionEdit & { onClose(): void }) {
  const { hashing } = useServices();
  const { updateRecord } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const { questions } = checklist.data;
  const form = useForm({
    resolver: yupResolver(questionSchema),
    defaultValues: {
      question: question?.question ?? "",
      hint: question?.hint ?? "",
    },
  });

  const saveQuestion = (values: InferType<typeof questionSchema>) =>
    updateRecord(checklist, {
      questions: upsertItem(questions, {
        id: question?.id ?? hashing.createUuid(),
        category,
        ...values,
      }),
    });

  const deleteQuestion = () =>
    updateWithUndo(
      checklist,
      { questions: questions.filter(({ id }) => id !== question?.id) },
      "Question deleted",
    );

  return (
    <FormSheet
      title={`${FIVE_S_CATEGORY_LABELS[category]} question`}
      form={form}
      submitLabel="Save question"
      onSubmit={saveQuestion}
      onClose={onClose}
      onDelete={question && deleteQuestion}
    >
      <FormTextField
        control={form.control}
        name="question"
        label="Question"
        hint="Word it so that yes is good."
        maxLength={MAX_CHECKLIST_TEXT_LENGTH}
        multiline
      />
      <FormTextField
        control={form.control}
        name="hint"
        label="Where to look"
        maxLength={MAX_CHECKLIST_TEXT_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
