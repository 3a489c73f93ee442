import { yupResolver } from "@hookform/resolvers/yup";
import {
  getElapsedInterval,
  getStateStartMs,
  type OeeShift,
  type ShiftStop,
} from "@taktwell/domain";
import Scissors from "lucide-react-native/icons/scissors";
import { Controller, useForm } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import {
  FormDateField,
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useServices } from "@/hooks/useServices";
import {
  createStopSchema,
  formatStopDuration,
  readStopValues,
  type StopData,
  type StopValues,
} from "@/utils/oee/stopSchemas";

import { ReasonPicker } from "./ReasonPicker";

type StopSheetShift = Pick<
  OeeShift,
  "start" | "end" | "plannedMin" | "isClosed" | "stops"
>;

interface StopSheetProps {
  shift: StopSheetShift;
  /** Omit it to add a stop. */
  stop?: ShiftStop;
  onSave(data: StopData): Promise<boolean>;
  onDelete?(): Promise<boolean>;
  onSplit?(): void;
  onClose(): void;
}

export function StopSheet({
  shift,
  stop,
  onSave,
  onDelete,
  onSplit,
  onClose,
}: StopSheetProps) {
  const { clock } = useServices();
  const canStayOpen = stop?.end === null;
  const schema = createStopSchema({
    schedule: shift,
    otherStops: shift.stops.filter(({ id }) => id !== stop?.id),
    canStayOpen,
    getLatestEnd: () =>
      new Date(
        getElapsedInterval(shift, clock.getTimeMs()).endMs,
      ).toISOString(),
  });
  const form = useForm<StopValues>({
    resolver: yupResolver(schema),
    defaultValues: {
      start: stop?.start ?? new Date(getStateStartMs(shift)).toISOString(),
      durationMin: stop ? formatStopDuration(stop) : "",
      reason: stop?.reason ?? undefined,
      note: stop?.note ?? "",
    },
  });

  return (
    <FormSheet
      title={stop ? "Correct stop" : "Add stop"}
      form={form}
      submitLabel="Save stop"
      onSubmit={(values) => onSave(readStopValues(values, stop))}
      onClose={onClose}
      onDelete={onDelete}
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <ReasonPicker
            label="Reason"
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormDateField
        control={form.control}
        name="start"
        mode="datetime"
        label="Stopped at"
      />
      <FormNumberField
        control={form.control}
        name="durationMin"
        label="Duration"
        unit="min"
        hint={
          canStayOpen
            ? "Leave it empty while the machine is stopped."
            : undefined
        }
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="What happened"
        multiline
      />
      {onSplit && !form.formState.isDirty && (
        <Button
          label="Split in two"
          icon={Scissors}
          variant="secondary"
          onPress={onSplit}
        />
      )}
    </FormSheet>
  );
}
