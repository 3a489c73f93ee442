import { useState } from "react";
import { FormProvider } from "react-hook-form";

import { FormSheet } from "@/components/ui/FormSheet";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { readShiftTree } from "@/services/tools/oee/readShiftTree";
import type { RecordTree } from "@/types/records";
import { readShiftValues, type ShiftValues } from "@/utils/oee/shiftSchemas";

import { ProductFields } from "./ProductFields";
import { ScheduleFields } from "./ScheduleFields";
import { useShiftForm } from "./useShiftForm";

interface EditShiftSheetProps {
  tree: RecordTree<"shift_log">;
  onClose(): void;
}

export function EditShiftSheet({ tree, onClose }: EditShiftSheetProps) {
  const { updateRecord } = useRecordWriter();
  const [seenTree] = useState(tree);
  const shift = readShiftTree(seenTree);
  const { form, validateSchedule } = useShiftForm({
    machineId: shift.machineId,
    shiftId: shift.id,
    stops: shift.stops,
    initialFields: shift,
  });

  async function saveShift(values: ShiftValues) {
    const fields = readShiftValues(values);
    return (
      (await validateSchedule(fields)) && updateRecord(seenTree.root, fields)
    );
  }

  return (
    <FormSheet
      title="Edit shift"
      form={form}
      submitLabel="Save"
      onSubmit={saveShift}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ScheduleFields isNew={false} />
        <ProductFields />
      </FormProvider>
    </FormSheet>
  );
}
