import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, useWatch } from "react-hook-form";

import { FieldRow } from "@/components/ui/fields/FieldRow";
import {
  FormDateField,
  FormMemberField,
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import type { SiteRecord } from "@/types/records";
import { getCurrentInstant } from "@/utils/dates";

import {
  detailsSchema,
  type DetailsValues,
  parseDetailsValues,
  toDetailsValues,
} from "./eightDDetailsForm";

const SOURCE_OPTIONS = [
  { value: "customer", label: "Customer complaint" },
  { value: "internal", label: "Internal" },
] as const;

interface EightDDetailsSheetProps {
  /** The report as it was when the sheet opened. Omit it to create one and open it. */
  report?: SiteRecord<"report_8d">;
  onClose(): void;
}

export function EightDDetailsSheet({
  report,
  onClose,
}: EightDDetailsSheetProps) {
  const { site } = useSite();
  const { clock } = useServices();
  const createRoot = useCreateRoot();
  const { updateRecord } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: toDetailsValues(
      report?.data ??
        buildEightD({
          source: "customer",
          receivedAt: getCurrentInstant(clock),
          ownerId: site.memberId,
        }),
    ),
  });
  const { control } = form;
  const source = useWatch({ control, name: "source" });
  const isComplaint = source === "customer";

  async function saveDetails(values: DetailsValues) {
    const fields = parseDetailsValues(values);
    if (report) return updateRecord(report, fields);
    return createRoot({
      type: "report_8d",
      data: buildEightD(fields),
    });
  }

  function changeSource(nextSource: DetailsValues["source"]) {
    // An invalid value in a hidden field would block the form without a visible error.
    if (!detailsSchema.pick(["containmentHours"]).isValidSync(form.getValues()))
      form.resetField("containmentHours");
    form.setValue("source", nextSource, { shouldDirty: true });
  }

  return (
    <FormSheet
      title={report ? "Report details" : "New 8D"}
      form={form}
      submitLabel={report ? "Save" : "Create 8D"}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <SegmentedControl
        options={SOURCE_OPTIONS}
        value={source}
        onChange={changeSource}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="The defect and the part"
      />
      {isComplaint && (
        <FieldRow minWidths={[160, 160]}>
          <FormTextField control={control} name="customer" label="Customer" />
          <FormTextField
            control={control}
            name="complaintReference"
            label="Complaint reference"
            autoCapitalize="characters"
          />
        </FieldRow>
      )}
      <FormTextField
        control={control}
        name="part"
        label="Part"
        placeholder="Name or number"
      />
      <FieldRow>
        <FormTextField control={control} name="lots" label="Lots" />
        <FormNumberField
          control={control}
          name="quantity"
          label="Quantity"
          isInteger
        />
      </FieldRow>
      <FormDateField
        control={control}
        name="receivedAt"
        label="Received"
        mode="datetime"
      />
      {isComplaint && (
        <FormNumberField
          control={control}
          name="containmentHours"
          label="Time for containment"
          unit="hours"
          hint="Counted from the time received."
          isInteger
        />
      )}
      <FormMemberField control={control} name="ownerId" label="Owner" />
    </FormSheet>
  );
}
