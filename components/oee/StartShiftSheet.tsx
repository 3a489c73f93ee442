import { type OeeShift, planProduct, planShiftFrom } from "@taktwell/domain";
import { FormProvider } from "react-hook-form";

import { FormSheet } from "@/components/ui/FormSheet";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useServices } from "@/hooks/useServices";
import type { SiteRecord } from "@/types/records";
import { getCurrentInstant } from "@/utils/dates";
import { readShiftValues, type ShiftValues } from "@/utils/oee/shiftSchemas";

import { ProductFields } from "./ProductFields";
import { ScheduleFields } from "./ScheduleFields";
import { useShiftForm } from "./useShiftForm";

interface StartShiftSheetProps {
  machine: SiteRecord<"machine">;
  lastShift: OeeShift | undefined;
  onClose(): void;
}

export function StartShiftSheet({
  machine,
  lastShift,
  onClose,
}: StartShiftSheetProps) {
  const { clock } = useServices();
  const createRoot = useCreateRoot();
  const { form, validateSchedule } = useShiftForm({
    machineId: machine.id,
    stops: [],
    initialFields: {
      ...planShiftFrom(getCurrentInstant(clock), lastShift),
      ...planProduct(machine.data, lastShift),
      totalCount: 0,
      goodCount: 0,
    },
  });

  async function startShift(values: ShiftValues) {
    const fields = readShiftValues(values);
    if (!(await validateSchedule(fields))) return false;
    return createRoot({
      type: "shift_log",
      parentId: machine.id,
      data: { ...fields, state: "running" },
    });
  }

  return (
    <FormSheet
      title="Start shift"
      form={form}
      submitLabel="Start"
      onSubmit={startShift}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ScheduleFields isNew />
        <ProductFields />
      </FormProvider>
    </FormSheet>
  );
}
