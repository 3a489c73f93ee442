import { MAX_NAME_LENGTH, STANDARD_CHECKLIST } from "@taktwell/domain";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { ChecklistQuestions } from "@/components/five-s/ChecklistQuestions";
import {
  ChecklistQuestionSheet,
  type QuestionEdit,
} from "@/components/five-s/ChecklistQuestionSheet";
import { ConflictCard } from "@/components/records/conflicts/ConflictCard";
import { useOpenConflicts } from "@/components/records/conflicts/useOpenConflicts";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { AutosaveTextField } from "@/components/ui/fields/AutosaveTextField";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import { getChecklistTitle } from "@/services/tools/five-s/auditText";
import { useListRecordsQuery } from "@/store/recordsApi";
import type { ScreenProps } from "@/types/navigation";
import type { RecordData, SiteRecord } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { isRecordOfType } from "@/utils/recordTree";

function CopyFooter({
  label,
  copy,
}: {
  label: string;
  copy: RecordData<"five_s_checklist">;
}) {
  const navigation = useAppNavigation();
  const { createRecord } = useRecordWriter();
  async function copyChecklist() {
    const id = await createRecord({ type: "five_s_checklist", data: copy });
    if (id) navigation.replace("FiveSChecklist", { id });
  }
  return (
    <Footer>
      <Button
        label={label}
        icon={Copy}
        variant="secondary"
        onPress={copyChecklist}
        className="flex-1"
      />
    </Footer>
  );
}

function StandardChecklist() {
  const { site, canEdit } = useSite();
  const { name, questions } = STANDARD_CHECKLIST;
  return (
    <Screen
      title={name}
      subtitle={formatCount(questions.length, "question")}
      footer={
        canEdit && (
          <CopyFooter
            label="Copy and edit"
            copy={{ name: `${site.name} checklist`, questions }}
          />
        )
      }
    >
      <ChecklistQuestions questions={questions} />
    </Screen>
  );
}

function SiteChecklist({
  checklist,
}: {
  checklist: SiteRecord<"five_s_checklist">;
}) {
  const navigation = useAppNavigation();
  const { canEdit } = useSite();
  const { updateRecord, deleteRecord } = useRecordWriter();
  const [questionEdit, setQuestionEdit] = useState<QuestionEdit | null>(null);
  const conflicts = useOpenConflicts().filter(
    ({ record }) => record.id === checklist.id,
  );
  const { name, questions } = checklist.data;

  async function deleteChecklist() {
    if (await deleteRecord(checklist.id, "Checklist deleted"))
      navigation.goBack();
  }

  return (
    <Screen
      title={getChecklistTitle(checklist.data)}
      subtitle={formatCount(questions.length, "question")}
      actions={
        canEdit
          ? [
              {
                icon: Trash,
                label: "Delete checklist",
                onPress: deleteChecklist,
              },
            ]
          : []
      }
      footer={
        canEdit && (
          <CopyFooter
            label="Make a copy"
            copy={{ name: `Copy of ${name}`, questions }}
          />
        )
      }
    >
      {conflicts.map((openConflict) => (
        <ConflictCard
          key={openConflict.conflict.id}
          openConflict={openConflict}
          isOnRecord
        />
      ))}
      {canEdit && (
        <AutosaveTextField
          label="Name"
          value={name}
          maxLength={MAX_NAME_LENGTH}
          onSave={(text) => updateRecord(checklist, { name: text })}
        />
      )}
      <ChecklistQuestions
        questions={questions}
        onEdit={
          canEdit
            ? (category, question) =>
                setQuestionEdit({ checklist, category, question })
            : undefined
        }
      />
      {questionEdit && (
        <ChecklistQuestionSheet
          {...questionEdit}
          onClose={() => setQuestionEdit(null)}
        />
      )}
    </Screen>
  );
}

/** Without an `id`, shows the built-in checklist. */
export function ChecklistScreen({ route }: ScreenProps<"FiveSChecklist">) {
  const id = route.params?.id;
  const { data: records = [], isFetching } = useListRecordsQuery({
    type: "five_s_checklist",
    order: "descending",
  });
  const checklist = records.find((record) => record.id === id);
  if (id === undefined) return <StandardChecklist />;
  if (checklist && isRecordOfType(checklist, "five_s_checklist"))
    return <SiteChecklist checklist={checklist} />;
  return (
    <Screen title="Checklist">
      {isFetching ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon={Trash}
          tone="neutral"
          title="This checklist was deleted"
          message="It can be restored from the trash in Settings."
        />
      )}
    </Screen>
  );
}
