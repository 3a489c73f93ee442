import { normalizeAreaName } from "@taktwell/domain";
import { Controller, useForm } from "react-hook-form";

import { MemberField } from "@/components/ui/fields/MemberField";
import { SelectField } from "@/components/ui/fields/SelectField";
import { FormSheet } from "@/components/ui/FormSheet";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";

import { INTERVAL_OPTIONS } from "./auditIntervals";

const DEFAULT_INTERVAL_DAYS = 7;

interface ScheduleValues {
  intervalDays: number | null;
  ownerId: string | null;
}

interface AuditScheduleSheetProps {
  area: string;
  /** Omit it to create the area's schedule. */
  schedule?: SiteRecord<"five_s_schedule">;
  onClose(): void;
}

export function AuditScheduleSheet({
  area,
  schedule,
  onClose,
}: AuditScheduleSheetProps) {
  const { site } = useSite();
  const { createRecord, updateRecord } = useRecordWriter();
  const form = useForm<ScheduleValues>({
    defaultValues: {
      intervalDays: schedule?.data.intervalDays ?? DEFAULT_INTERVAL_DAYS,
      ownerId: schedule ? (schedule.data.ownerId ?? null) : site.memberId,
    },
  });

  async function saveSchedule(values: ScheduleValues) {
    if (schedule) return updateRecord(schedule, values);
    const data = { area: normalizeAreaName(area), ...values };
    return (await createRecord({ type: "five_s_schedule", data })) !== null;
  }

  return (
    <FormSheet
      title="Repeat this audit"
      form={form}
      submitLabel="Save"
      onSubmit={saveSchedule}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="intervalDays"
        render={({ field }) => (
          <SelectField
            label="How often"
            hint="Counted from the area's last finished audit."
            options={INTERVAL_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="ownerId"
        render={({ field }) => (
          <MemberField
            label="Who is reminded"
            hint="Everyone sees a due audit under Work."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
