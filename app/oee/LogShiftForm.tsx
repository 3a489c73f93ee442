import {
  isStopWithinShift,
  MS_PER_MINUTE,
  type OeeShift,
  planLoggedShift,
  planProduct,
  planShiftFrom,
  type ShiftStop,
} from "@taktwell/domain";
import { useState } from "react";
import { FormProvider } from "react-hook-form";

import { CountFields } from "@/components/oee/CountFields";
import { DraftStops } from "@/components/oee/DraftStops";
import { ProductFields } from "@/components/oee/ProductFields";
import { ScheduleFields } from "@/components/oee/ScheduleFields";
import { useShiftForm } from "@/components/oee/useShiftForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { buildLoggedShiftEdits } from "@/services/tools/oee/shiftEdits";
import type { SiteRecord } from "@/types/records";
import {
  readShiftValues,
  type ShiftFields,
  type ShiftValues,
  toShiftValues,
} from "@/utils/oee/shiftSchemas";

const NO_COUNTS = { totalCount: 0, goodCount: 0 };

interface LogShiftFormProps {
  machine: SiteRecord<"machine">;
  lastShift: OeeShift | undefined;
}

export function LogShiftForm({ machine, lastShift }: LogShiftFormProps) {
  const navigation = useAppNavigation();
  const { clock, hashing } = useServices();
  const { writeEdits } = useRecordWriter();
  const showToast = useToast();
  const [stops, setStops] = useState<ShiftStop[]>([]);
  const currentMinute = new Date(
    Math.floor(clock.getTimeMs() / MS_PER_MINUTE) * MS_PER_MINUTE,
  ).toISOString();
  const { form, validateSchedule } = useShiftForm({
    machineId: machine.id,
    stops,
    initialFields: {
      ...planLoggedShift(currentMinute, lastShift),
      ...planProduct(machine.data, lastShift),
      ...NO_COUNTS,
    },
  });
  const { isDirty, errors } = form.formState;

  const markSaved = useDiscardGuard(isDirty || stops.length > 0);

  function getStartError(fields: ShiftFields): string | undefined {
    if (Date.parse(fields.start) > clock.getTimeMs())
      return "This shift has not started yet.";
    return stops.every((stop) => isStopWithinShift(stop, fields))
      ? undefined
      : "A stop lies outside these times. Correct it or the shift.";
  }

  /** Resolves to the id of the stored shift, or null. */
  async function saveShift(values: ShiftValues): Promise<string | null> {
    const fields = readShiftValues(values);
    const message = getStartError(fields);
    if (message) form.setError("start", { message });
    if (message || !(await validateSchedule(fields))) return null;
    const id = hashing.createUuid();
    const isSaved = await writeEdits(
      buildLoggedShiftEdits({ id, machineId: machine.id, fields, stops }),
    );
    return isSaved ? id : null;
  }

  const saveAndOpen = form.handleSubmit(async (values) => {
    const id = await saveShift(values);
    if (!id) return;
    markSaved();
    navigation.replace("Shift", { id });
  });

  const saveAndContinue = form.handleSubmit(async (values) => {
    if (!(await saveShift(values))) return;
    const fields = readShiftValues(values);
    setStops([]);
    form.reset(
      toShiftValues({
        ...fields,
        ...planShiftFrom(fields.end, fields),
        ...NO_COUNTS,
      }),
    );
    showToast({ message: "Saved. The next log starts where it ended." });
  });

  return (
    <Screen
      title="Log a shift"
      subtitle={machine.data.name}
      footer={
        <Footer
          hint={
            Object.keys(errors).length > 0
              ? "Not saved. Check the marked fields."
              : null
          }
        >
          <Button
            label="Save and next"
            variant="secondary"
            onPress={saveAndContinue}
            className="shrink"
          />
          <Button label="Save shift" onPress={saveAndOpen} className="flex-1" />
        </Footer>
      }
    >
      <FormProvider {...form}>
        <Card>
          <ScheduleFields isNew />
        </Card>
        <Card>
          <ProductFields />
          <CountFields />
        </Card>
        <DraftStops stops={stops} onChange={setStops} />
      </FormProvider>
    </Screen>
  );
}
