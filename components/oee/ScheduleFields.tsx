import { addMinutesToInstant, countMinutesBetween } from "@taktwell/domain";
import { useFormContext } from "react-hook-form";

import { DateField } from "@/components/ui/fields/DateField";
import {
  FormNumberField,
  useFormField,
} from "@/components/ui/fields/FormFields";
import { formatNumberInput } from "@/utils/numbers";
import { readNumber, type ShiftValues } from "@/utils/oee/shiftSchemas";

/** Needs a `FormProvider` of `ShiftValues`. With `isNew`, the end follows the start until it is edited. */
export function ScheduleFields({ isNew }: { isNew: boolean }) {
  const { control, getValues, setValue } = useFormContext<ShiftValues>();
  const start = useFormField({ control, name: "start" });
  const end = useFormField({ control, name: "end" });

  /** Planned minutes follow the shift's length, so that its breaks are kept. */
  function adjustPlannedMin(nextStart: string, nextEnd: string) {
    const lengthMin = countMinutesBetween(start.field.value, end.field.value);
    const breakMin = Math.max(
      0,
      lengthMin - readNumber(getValues("plannedMin")),
    );
    const plannedMin = Math.round(
      countMinutesBetween(nextStart, nextEnd) - breakMin,
    );
    if (plannedMin > 0) setValue("plannedMin", formatNumberInput(plannedMin));
  }

  function changeStart(instant: string) {
    if (isNew && !end.fieldState.isTouched) {
      const movedMin = countMinutesBetween(start.field.value, instant);
      setValue("end", addMinutesToInstant(end.field.value, movedMin));
    } else {
      adjustPlannedMin(instant, end.field.value);
    }
    start.field.onChange(instant);
  }

  function changeEnd(instant: string) {
    adjustPlannedMin(start.field.value, instant);
    end.field.onChange(instant);
    end.field.onBlur();
  }

  return (
    <>
      <DateField
        mode="datetime"
        label="Start"
        value={start.field.value}
        onChange={changeStart}
        error={start.fieldState.error?.message}
      />
      <DateField
        mode="datetime"
        label="End"
        value={end.field.value}
        onChange={changeEnd}
        error={end.fieldState.error?.message}
      />
      <FormNumberField
        control={control}
        name="plannedMin"
        label="Planned minutes"
        unit="min"
        hint="The shift without its breaks."
      />
    </>
  );
}
