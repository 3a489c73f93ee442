import { yupResolver } from "@hookform/resolvers/yup";
import { isStockRowConsistent } from "@taktwell/domain";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { type InferType, object, string } from "yup";

import { Chip } from "@/components/ui/Chip";
import { FieldRow } from "@/components/ui/fields/FieldRow";
import {
  FormNumberField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import type { SiteRecord } from "@/types/records";
import { partCountSchema } from "@/utils/formSchemas";
import { formatNumberInput, parseDecimal } from "@/utils/numbers";
import { upsertItem } from "@/utils/upsertItem";

const COMMON_LOCATIONS = [
  "At the customer",
  "In transit",
  "Warehouse",
  "In process",
];

function parseCounts(values: { checkedCount: string; rejectedCount: string }) {
  return {
    checkedCount: parseDecimal(values.checkedCount),
    rejectedCount: parseDecimal(values.rejectedCount),
  };
}

const stockRowSchema = object({
  location: string().trim().required("Say where the stock is."),
  checkedCount: partCountSchema,
  rejectedCount: partCountSchema,
}).test(
  "counts",
  (values, context) =>
    isStockRowConsistent(parseCounts(values)) ||
    context.createError({
      path: "rejectedCount",
      message: "Cannot be more than were checked.",
    }),
);

interface StockRowSheetProps {
  /** The report as it was when the sheet opened. */
  report: SiteRecord<"report_8d">;
  /** Omit it to add a row. */
  rowId?: string;
  onClose(): void;
}

export function StockRowSheet({ report, rowId, onClose }: StockRowSheetProps) {
  const { hashing } = useServices();
  const { updateRecord } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const { stock = [] } = report.data;
  const editedRow = stock.find(({ id }) => id === rowId);
  const suggestions = COMMON_LOCATIONS.filter(
    (location) => !stock.some((row) => row.location === location),
  );
  const form = useForm({
    resolver: yupResolver(stockRowSchema),
    defaultValues: {
      location: editedRow?.location ?? "",
      checkedCount: formatNumberInput(editedRow?.checkedCount),
      rejectedCount: formatNumberInput(editedRow?.rejectedCount),
    },
  });

  function saveRow(values: InferType<typeof stockRowSchema>) {
    const fields = { location: values.location, ...parseCounts(values) };
    return updateRecord(report, {
      stock: upsertItem(stock, {
        id: editedRow?.id ?? hashing.createUuid(),
        ...fields,
      }),
    });
  }

  const deleteRow = () =>
    updateWithUndo(
      report,
      { stock: stock.filter((row) => row !== editedRow) },
      "Location deleted",
    );

  return (
    <FormSheet
      title="Stock location"
      form={form}
      submitLabel="Save location"
      onSubmit={saveRow}
      onClose={onClose}
      onDelete={editedRow && deleteRow}
    >
      <View className="gap-1">
        <FormTextField
          control={form.control}
          name="location"
          label="Location"
        />
        {!editedRow && (
          <View className="flex-row flex-wrap gap-x-2">
            {suggestions.map((location) => (
              <Chip
                key={location}
                label={location}
                onPress={() =>
                  form.setValue("location", location, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </View>
        )}
      </View>
      <FieldRow>
        <FormNumberField
          control={form.control}
          name="checkedCount"
          label="Checked"
          isInteger
        />
        <FormNumberField
          control={form.control}
          name="rejectedCount"
          label="Rejected"
          isInteger
        />
      </FieldRow>
    </FormSheet>
  );
}
