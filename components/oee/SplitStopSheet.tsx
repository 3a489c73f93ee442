import { yupResolver } from "@hookform/resolvers/yup";
import { addMinutesToInstant, countMinutesBetween } from "@taktwell/domain";
import { Controller, useForm } from "react-hook-form";
import type { InferType } from "yup";

import { FormNumberField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { getReasonLabel } from "@/config/tools/oee";
import { buildUpdate, useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import type { SiteRecord } from "@/types/records";
import { getCurrentInstant } from "@/utils/dates";
import { formatMinutes } from "@/utils/oee/formatOee";
import { readNumber } from "@/utils/oee/shiftSchemas";
import { createSplitSchema } from "@/utils/oee/stopSchemas";

import { ReasonPicker } from "./ReasonPicker";

interface SplitStopSheetProps {
  stop: SiteRecord<"downtime">;
  onClose(): void;
}

/** Shortens a stop and gives the rest of its time to a second stop with its own reason. */
export function SplitStopSheet({ stop, onClose }: SplitStopSheetProps) {
  const { clock, hashing } = useServices();
  const { writeEdits } = useRecordWriter();
  const { start, end = null } = stop.data;
  const stopMin = countMinutesBetween(start, end ?? getCurrentInstant(clock));
  const schema = createSplitSchema(stopMin);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { firstPartMin: "" },
  });

  function splitStop({ firstPartMin, reason }: InferType<typeof schema>) {
    const splitInstant = addMinutesToInstant(start, readNumber(firstPartMin));
    return writeEdits([
      buildUpdate(stop, { end: splitInstant }),
      {
        kind: "create",
        record: {
          type: "downtime",
          id: hashing.createUuid(),
          parentId: stop.parentId,
          data: { start: splitInstant, end, reason, note: "" },
        },
      },
    ]);
  }

  return (
    <FormSheet
      title="Split stop"
      form={form}
      submitLabel="Split"
      onSubmit={splitStop}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="firstPartMin"
        label="First part"
        unit="min"
        hint={`Of ${formatMinutes(stopMin)}. It stays under ${getReasonLabel(stop.data.reason)}.`}
      />
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ReasonPicker
            label="Reason for the rest"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormSheet>
  );
}
