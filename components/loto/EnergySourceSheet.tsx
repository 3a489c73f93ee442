import { yupResolver } from "@hookform/resolvers/yup";
import { ENERGY_TYPES, MAX_NAME_LENGTH } from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import {
  FormSelectField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { Icon } from "@/components/ui/Icon";
import { ENERGY_LABELS } from "@/config/loto";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";
import { upsertItem } from "@/utils/upsertItem";

import { ENERGY_ICONS } from "./EnergyPills";

const sourceSchema = object({
  type: string().oneOf(ENERGY_TYPES).required(),
  isolationPoint: string().trim().required("Say where it is isolated."),
  magnitude: string().trim().defined(),
});

const TYPE_OPTIONS = ENERGY_TYPES.map((type) => ({
  value: type,
  label: ENERGY_LABELS[type],
  leading: <Icon icon={ENERGY_ICONS[type]} />,
}));

export interface ProcedureItemSheetProps {
  /** The procedure as it was when the sheet opened. */
  procedure: SiteRecord<"loto_procedure">;
  /** An id that the procedure lacks adds an item. */
  itemId: string;
  onClose(): void;
}

export function EnergySourceSheet(props: ProcedureItemSheetProps) {
  const { procedure, itemId, onClose } = props;
  const requestConfirmation = useConfirmation();
  const { updateRecord } = useRecordWriter();
  const { energySources } = procedure.data;
  const source = energySources.find(({ id }) => id === itemId);
  const form = useForm({
    resolver: yupResolver(sourceSchema),
    defaultValues: {
      type: source?.type ?? "electric",
      isolationPoint: source?.isolationPoint ?? "",
      magnitude: source?.magnitude ?? "",
    },
  });

  const saveSource = (fields: InferType<typeof sourceSchema>) =>
    updateRecord(procedure, {
      energySources: upsertItem(energySources, { id: itemId, ...fields }),
    });

  async function removeSource() {
    const shouldRemove = await requestConfirmation({
      title: "Remove this energy source?",
      message: "New lockouts will no longer check it for zero energy.",
      confirmLabel: "Remove source",
      isDestructive: true,
    });
    const change = {
      energySources: energySources.filter(({ id }) => id !== itemId),
    };
    return shouldRemove && updateRecord(procedure, change);
  }

  return (
    <FormSheet
      title={source ? "Energy source" : "New energy source"}
      form={form}
      submitLabel="Save"
      onSubmit={saveSource}
      onClose={onClose}
      onDelete={source && removeSource}
      deleteLabel="Remove"
    >
      <FormSelectField
        control={form.control}
        name="type"
        label="Energy type"
        options={TYPE_OPTIONS}
      />
      <FormTextField
        control={form.control}
        name="isolationPoint"
        label="Isolation point"
        placeholder="Isolator Q1, on the rear cabinet"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="magnitude"
        label="Magnitude"
        placeholder="400 V"
        maxLength={MAX_NAME_LENGTH}
      />
    </FormSheet>
  );
}
