import { yupResolver } from "@hookform/resolvers/yup";
import { MAX_NAME_LENGTH } from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import {
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";
import { createNumberSchema } from "@/utils/formSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";
import { idealCycleSchema, readNumber } from "@/utils/oee/shiftSchemas";

const machineSchema = object({
  name: string().trim().required("Give this machine a name."),
  area: string().trim().defined(),
  idealCycleSec: idealCycleSchema,
  targetPercent: createNumberSchema({ min: 1, max: 100 }),
});

interface MachineSheetProps {
  /** The machine as it was when the sheet opened. Omit it to create one and open it. */
  machine?: SiteRecord<"machine">;
  onClose(): void;
}

export function MachineSheet({ machine, onClose }: MachineSheetProps) {
  const createRoot = useCreateRoot();
  const { updateRecord } = useRecordWriter();
  const oeeTarget = machine?.data.oeeTarget;
  const form = useForm({
    resolver: yupResolver(machineSchema),
    defaultValues: {
      name: machine?.data.name ?? "",
      area: machine?.data.area ?? "",
      idealCycleSec: formatNumberInput(machine?.data.idealCycleSec),
      targetPercent: formatNumberInput(oeeTarget && oeeTarget * 100),
    },
  });

  async function saveMachine(values: InferType<typeof machineSchema>) {
    const targetPercent = parseDecimal(values.targetPercent);
    const data = {
      name: values.name,
      area: values.area,
      idealCycleSec: readNumber(values.idealCycleSec),
      oeeTarget: targetPercent === null ? null : targetPercent / 100,
    };
    if (machine) return updateRecord(machine, data);
    return createRoot({ type: "machine", data });
  }

  return (
    <FormSheet
      title={machine ? "Edit machine" : "New machine"}
      form={form}
      submitLabel={machine ? "Save" : "Add machine"}
      onSubmit={saveMachine}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="As on its sign"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="area"
        label="Area"
        placeholder="The line, cell or hall"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormNumberField
        control={form.control}
        name="idealCycleSec"
        label="Ideal cycle"
        unit="s"
        hint="The fastest time for one part. Past shifts keep their own."
      />
      <FormNumberField
        control={form.control}
        name="targetPercent"
        label="OEE target"
        unit="%"
        hint="Optional."
      />
    </FormSheet>
  );
}
