import { yupResolver } from "@hookform/resolvers/yup";
import { MAX_NAME_LENGTH } from "@taktwell/domain";
import { Controller, useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import { MachineField } from "@/components/machines/MachineField";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useRecords } from "@/hooks/useRecords";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";

const equipmentSchema = object({
  machineId: string().nullable().defined(),
  equipment: string()
    .trim()
    .required("Choose a machine or name the equipment."),
});

interface EquipmentSheetProps {
  /** The procedure as it was when the sheet opened. Omit it to create one and open it. */
  procedure?: SiteRecord<"loto_procedure">;
  onClose(): void;
}

export function EquipmentSheet({ procedure, onClose }: EquipmentSheetProps) {
  const createRoot = useCreateRoot();
  const machines = useRecords({ type: "machine" }) ?? [];
  const { updateRecord } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(equipmentSchema),
    defaultValues: {
      machineId: procedure?.data.machineId ?? null,
      equipment: procedure?.data.equipment ?? "",
    },
  });

  function selectMachine(machineId: string | null) {
    const machine = machines.find(({ id }) => id === machineId);
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue("machineId", machineId, options);
    if (machine) form.setValue("equipment", machine.data.name, options);
  }

  async function saveEquipment(fields: InferType<typeof equipmentSchema>) {
    if (procedure) return updateRecord(procedure, fields);
    const data = { ...fields, energySources: [], steps: [] };
    return createRoot({ type: "loto_procedure", data });
  }

  return (
    <FormSheet
      title={procedure ? "Equipment" : "New procedure"}
      form={form}
      submitLabel={procedure ? "Save" : "Create procedure"}
      onSubmit={saveEquipment}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="machineId"
        render={({ field }) => (
          <MachineField
            label="Machine"
            hint="A lockout shows on the machine that you choose."
            value={field.value}
            onChange={selectMachine}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="equipment"
        label="Equipment name"
        placeholder="As on its nameplate"
        maxLength={MAX_NAME_LENGTH}
      />
    </FormSheet>
  );
}
