import { yupResolver } from "@hookform/resolvers/yup";
import {
  isAttributeChart,
  MAX_NAME_LENGTH,
  MAX_SUBGROUP_SIZE,
  MIN_SUBGROUP_SIZE,
  SPC_CHART_TYPES,
} from "@taktwell/domain";
import { Controller, useController, useForm } from "react-hook-form";

import { MachineField } from "@/components/machines/MachineField";
import {
  FormMemberField,
  FormSelectField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { SelectField } from "@/components/ui/fields/SelectField";
import { FormSheet } from "@/components/ui/FormSheet";
import { Text } from "@/components/ui/Text";
import { SPC_CHARTS } from "@/config/tools/spc";
import { useCreateRoot } from "@/hooks/useCreateRoot";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useSite } from "@/hooks/useSite";
import type { Characteristic } from "@/services/tools/spc/types";

import {
  characteristicSchema,
  type CharacteristicValues,
  getCharacteristicValues,
  toCharacteristicData,
} from "./characteristicForm";
import { MeasurementFields } from "./MeasurementFields";

const CHART_OPTIONS = SPC_CHART_TYPES.map((value) => {
  const { label, description } = SPC_CHARTS[value];
  return { value, label, description };
});

const SIZE_OPTIONS = Array.from(
  { length: MAX_SUBGROUP_SIZE - MIN_SUBGROUP_SIZE + 1 },
  (_, index) => {
    const value = MIN_SUBGROUP_SIZE + index;
    return { value, label: `${value} readings` };
  },
);

interface CharacteristicSheetProps {
  /** As it was when the sheet opened. Omit it to create one and open it. */
  characteristic?: Characteristic;
  /** Fixes the chart type and the subgroup size. */
  hasData?: boolean;
  onClose(): void;
}

export function CharacteristicSheet({
  characteristic,
  hasData = false,
  onClose,
}: CharacteristicSheetProps) {
  const { site } = useSite();
  const createRoot = useCreateRoot();
  const { updateRecord } = useRecordWriter();
  const form = useForm<CharacteristicValues>({
    resolver: yupResolver(characteristicSchema),
    defaultValues: getCharacteristicValues(characteristic?.data, site.memberId),
  });
  const { control } = form;
  const { field: chartField } = useController({ control, name: "chartType" });

  function changeChartType(chartType: CharacteristicValues["chartType"]) {
    chartField.onChange(chartType);
    // An invalid limit in a hidden field would block the save without a message.
    if (isAttributeChart(chartType)) {
      form.resetField("lsl");
      form.resetField("usl");
    }
  }

  async function saveCharacteristic(values: CharacteristicValues) {
    const data = toCharacteristicData(values);
    if (characteristic) return updateRecord(characteristic, data);
    return createRoot({
      type: "characteristic",
      data: { ...data, frozenLimits: [] },
    });
  }

  return (
    <FormSheet
      title={characteristic ? "Edit characteristic" : "New characteristic"}
      form={form}
      submitLabel={characteristic ? "Save" : "Create chart"}
      onSubmit={saveCharacteristic}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What you measure or count"
        maxLength={MAX_NAME_LENGTH}
      />
      <SelectField
        label="Chart"
        options={CHART_OPTIONS}
        value={chartField.value}
        onChange={changeChartType}
        isEditable={!hasData}
      />
      {chartField.value === "xbar_r" && (
        <FormSelectField
          control={control}
          name="subgroupSize"
          label="Subgroup size"
          options={SIZE_OPTIONS}

          isEditable={!hasData}
        />
      )}
      {hasData && (
        <Text variant="caption">
          The chart and its size are fixed once it has data.
        </Text>
      )}
      {!isAttributeChart(chartField.value) && (
        <MeasurementFields control={control} />
      )}
      <Controller
        control={control}
        name="machineId"
        render={({ field }) => (
          <MachineField
            label="Machine"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormMemberField control={control} name="ownerId" label="Owner" />
    </FormSheet>
  );
}
