import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import {
  FormDateField,
  FormMemberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";

import { AttachmentStrip } from "../attachments/AttachmentStrip";
import { FindingPhotos } from "../links/FindingPhotos";

const actionSchema = object({
  text: string().trim().required("Say what needs doing."),
  ownerId: string().nullable().defined(),
  due: string().nullable().defined(),
  doneNote: string().trim(),
});

interface ActionSheetProps {
  part: { parentId: string; fieldKey?: string };
  /** The action as it was when the sheet opened. Omit it to create one. */
  action?: SiteRecord<"action">;
  initialText?: string;
  onClose(): void;
}

export function ActionSheet({
  part,
  action,
  initialText = "",
  onClose,
}: ActionSheetProps) {
  const { site } = useSite();
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(actionSchema),
    defaultValues: {
      text: action?.data.text ?? initialText,
      ownerId: action ? (action.data.ownerId ?? null) : site.memberId,
      due: action?.data.due ?? null,
      doneNote: action?.data.doneNote,
    },
  });

  async function saveAction(values: InferType<typeof actionSchema>) {
    if (action) return updateRecord(action, values);
    const data = {
      ...values,
      fieldKey: part.fieldKey ?? null,
      status: "open" as const,
    };
    return (
      (await createRecord({
        type: "action",
        parentId: part.parentId,
        data,
      })) !== null
    );
  }

  return (
    <FormSheet
      title={action ? "Edit action" : "New action"}
      form={form}
      submitLabel="Save action"
      onSubmit={saveAction}
      onClose={onClose}
      onDelete={action && (() => deleteRecord(action.id, "Action deleted"))}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="What needs doing"
        autoFocus={!action && initialText === ""}
        multiline
      />
      <FindingPhotos {...part} />
      <FormMemberField control={form.control} name="ownerId" label="Owner" />
      <FormDateField
        control={form.control}
        name="due"
        label="Due date"
        isClearable
      />
      {action && (
        <>
          <FormTextField
            control={form.control}
            name="doneNote"
            label="Note"
            placeholder="What was done"
            multiline
          />
          <AttachmentStrip parentId={action.id} label="Photos" isEditable />
        </>
      )}
    </FormSheet>
  );
}
