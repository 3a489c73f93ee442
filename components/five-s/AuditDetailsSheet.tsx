import { yupResolver } from "@hookform/resolvers/yup";
import {
  buildAuditAnswers,
  normalizeAreaName,
  STANDARD_CHECKLIST,
} from "@taktwell/domain";
import { Controller, useForm, useWatch } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { FormDateField } from "@/components/ui/fields/FormFields";
import { SelectField } from "@/components/ui/fields/SelectField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecords } from "@/hooks/useRecords";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useToday } from "@/hooks/useToday";
import { getChecklistTitle } from "@/services/tools/five-s/auditText";
import type { SiteRecord } from "@/types/records";
import { formatCount } from "@/utils/numbers";

import { AreaField } from "./AreaField";
import { useKnownAreas } from "./useKnownAreas";

const detailsSchema = object({
  area: string().trim().required("Say which area you are auditing."),
  date: string().required(),
  /** Null is the standard checklist; undefined follows the area's last audit. */
  checklistId: string().nullable(),
});

interface AuditDetailsSheetProps {
  /** The audit as it was when the sheet opened. Omit it to start one. */
  audit?: SiteRecord<"audit_5s">;
  onClose(): void;
}

export function AuditDetailsSheet({ audit, onClose }: AuditDetailsSheetProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { createRecord, updateRecord } = useRecordWriter();
  const { knownAreas, findLatestAudit } = useKnownAreas();
  const siteChecklists =
    useRecords({ type: "five_s_checklist", order: "descending" }) ?? [];
  const form = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: {
      area: audit?.data.area ?? "",
      date: audit?.data.date ?? today,
      checklistId: undefined,
    },
  });
  const [typedArea, pickedId] = useWatch({
    control: form.control,
    name: ["area", "checklistId"],
  });

  const latestAudit = findLatestAudit(typedArea);
  const standardChecklist = { id: null, data: STANDARD_CHECKLIST };
  const checklists = [
    ...siteChecklists.filter(({ data }) => data.questions.length > 0),
    standardChecklist,
  ];
  const preferredId =
    pickedId === undefined
      ? latestAudit && (latestAudit.data.checklistId ?? null)
      : pickedId;
  const checklist =
    checklists.find(({ id }) => id === preferredId) ??
    checklists[0] ??
    standardChecklist;

  async function saveDetails({ area, date }: InferType<typeof detailsSchema>) {
    if (audit)
      return updateRecord(audit, { area: normalizeAreaName(area), date });
    const id = await createRecord({
      type: "audit_5s",
      data: {
        area: normalizeAreaName(latestAudit?.data.area ?? area),
        date,
        checklistId: checklist.id,
        scores: buildAuditAnswers(checklist.data.questions),
      },
    });
    if (id) navigation.push("FiveSQuestion", { id });
    return id !== null;
  }

  return (
    <FormSheet
      title={audit ? "Area and date" : "New 5S audit"}
      form={form}
      submitLabel={audit ? "Save" : "Start audit"}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="area"
        render={({ field, fieldState }) => (
          <AreaField
            value={field.value}
            knownAreas={knownAreas}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormDateField control={form.control} name="date" label="Date" />
      {!audit && checklists.length > 1 && (
        <SelectField
          label="Checklist"
          options={checklists.map(({ id, data }) => ({
            value: id,
            label: getChecklistTitle(data),
            description: formatCount(data.questions.length, "question"),
          }))}
          value={checklist.id}
          onChange={(id) => form.setValue("checklistId", id)}
        />
      )}
    </FormSheet>
  );
}
