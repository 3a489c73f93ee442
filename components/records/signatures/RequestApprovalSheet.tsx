import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import {
  FormSelectField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { toMemberOption } from "@/components/ui/toMemberOption";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import {
  listApprovers,
  listPendingApprovals,
} from "@/services/signatures/approvals";
import type { RecordTree } from "@/types/records";

const requestSchema = object({
  approverId: string().required("Choose who should approve."),
  message: string().trim().defined(),
});

interface RequestApprovalSheetProps {
  tree: RecordTree;
  /** The sections to approve. Defaults to the whole record. */
  sections?: string[] | null;
  onClose(): void;
}

export function RequestApprovalSheet({
  tree,
  sections = null,
  onClose,
}: RequestApprovalSheetProps) {
  const { site, members } = useSite();
  const { createRecord } = useRecordWriter();
  const approvers = listApprovers(members, site.memberId);
  const form = useForm({
    resolver: yupResolver(requestSchema),
    defaultValues: {
      approverId: approvers.length === 1 ? (approvers[0]?.id ?? "") : "",
      message: "",
    },
  });

  async function sendRequest(values: InferType<typeof requestSchema>) {
    if (listPendingApprovals(tree, values.approverId, sections).length > 0) {
      form.setError("approverId", { message: "They have been asked already." });
      return false;
    }
    const id = await createRecord({
      type: "approval",
      parentId: tree.root.id,
      data: { ...values, signedSections: sections, status: "pending" },
    });
    return id !== null;
  }

  return (
    <FormSheet
      title="Request approval"
      form={form}
      submitLabel="Send request"
      onSubmit={sendRequest}
      onClose={onClose}
    >
      <FormSelectField
        control={form.control}
        name="approverId"
        label="Approver"

        options={approvers.map(toMemberOption)}
      />
      <FormTextField
        control={form.control}
        name="message"
        label="Message (optional)"
        multiline
      />
    </FormSheet>
  );
}
