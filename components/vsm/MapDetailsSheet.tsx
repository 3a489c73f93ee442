import { yupResolver } from "@hookform/resolvers/yup";
import { MAX_NAME_LENGTH, MAX_VSM_QUANTITY } from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { type InferType, object, string } from "yup";

import {
  FormMemberField,
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { SiteRecord } from "@/types/records";
import { createNumberSchema } from "@/utils/formSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";
import { parseDurationInput, SEC_PER_UNIT } from "@/utils/vsm/durations";

const detailsSchema = object({
  name: string().trim().required("Give this map a name."),
  dailyDemand: createNumberSchema({ isPositive: true, max: MAX_VSM_QUANTITY }),
  workingHours: createNumberSchema({ isPositive: true, max: 24 }),
  ownerId: string().nullable().defined(),
});

interface MapDetailsSheetProps {
  /** The map as it was when the sheet opened. Omit it to create one and open it. */
  map?: SiteRecord<"vsm">;
  onClose(): void;
}

export function MapDetailsSheet({ map, onClose }: MapDetailsSheetProps) {
  const { site } = useSite();
  const createRoot = useCreateRoot();
  const { updateRecord } = useRecordWriter();
  const workingSec = map?.data.workingSecPerDay;
  const form = useForm({
    resolver: yupResolver(detailsSchema),
    defaultValues: {
      name: map?.data.name ?? "",
      dailyDemand: formatNumberInput(map?.data.dailyDemand),
      workingHours: formatNumberInput(
        workingSec && workingSec / SEC_PER_UNIT.h,
      ),
      ownerId: map ? (map.data.ownerId ?? null) : site.memberId,
    },
  });

  async function saveDetails({
    name,
    ownerId,
    dailyDemand,
    workingHours,
  }: InferType<typeof detailsSchema>) {
    const details = {
      name,
      ownerId,
      dailyDemand: parseDecimal(dailyDemand),
      workingSecPerDay:
        parseDurationInput({ amount: workingHours, unit: "h" }) || null,
    };
    if (map) return updateRecord(map, details);
    return createRoot({
      type: "vsm",
      data: { ...details, steps: [] },
    });
  }

  return (
    <FormSheet
      title={map ? "Name and demand" : "New value stream map"}
      form={form}
      submitLabel={map ? "Save" : "Create map"}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="The product or product family"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormNumberField
        control={form.control}
        name="dailyDemand"
        label="Daily demand"
        unit="parts"
        hint="Optional. Shows inventory in days."
      />
      <FormNumberField
        control={form.control}
        name="workingHours"
        label="Working time a day"
        unit="h"
        hint="Optional, without breaks. With demand it gives takt time."
      />
      <FormMemberField control={form.control} name="ownerId" label="Owner" />
    </FormSheet>
  );
}
