import { yupResolver } from "@hookform/resolvers/yup";
import { FISHBONE_CATEGORIES, type FishboneCategory } from "@taktwell/domain";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";
import { boolean, type InferType, object, string } from "yup";

import { CheckRow } from "@/components/ui/CheckRow";
import { Chip } from "@/components/ui/Chip";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { FISHBONE_CATEGORY_LABELS } from "@/config/tools/rcaLabels";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useUndoableUpdate } from "@/hooks/useUndoableUpdate";
import type { SiteRecord } from "@/types/records";
import { upsertItem } from "@/utils/upsertItem";

const causeSchema = object({
  text: string().trim().required("Describe the cause."),
  category: string().oneOf(FISHBONE_CATEGORIES).required(),
  isRoot: boolean().required(),
});

export interface CauseTarget {
  /** The analysis as it was when the sheet opened. */
  analysis: SiteRecord<"rca">;
  category: FishboneCategory;
  /** Omit it to add a cause. */
  causeId?: string;
}

export function CauseSheet({
  analysis,
  category,
  causeId,
  onClose,
}: CauseTarget & { onClose(): void }) {
  const { hashing } = useServices();
  const { updateRecord } = useRecordWriter();
  const updateWithUndo = useUndoableUpdate();
  const { causes, rootCauseId } = analysis.data;
  const editedCause = causes.find(({ id }) => id === causeId);
  const wasRoot = editedCause !== undefined && editedCause.id === rootCauseId;
  const form = useForm({
    resolver: yupResolver(causeSchema),
    defaultValues: { text: editedCause?.text ?? "", category, isRoot: wasRoot },
  });

  function saveCause({ isRoot, ...fields }: InferType<typeof causeSchema>) {
    const id = editedCause?.id ?? hashing.createUuid();
    return updateRecord(analysis, {
      causes: upsertItem(causes, { id, ...fields }),
      ...(isRoot !== wasRoot && { rootCauseId: isRoot ? id : null }),
    });
  }

  const deleteCause = () =>
    updateWithUndo(
      analysis,
      { causes: causes.filter((cause) => cause !== editedCause) },
      "Cause deleted",
    );

  return (
    <FormSheet
      title={editedCause ? "Edit cause" : "New cause"}
      form={form}
      submitLabel="Save cause"
      onSubmit={saveCause}
      onClose={onClose}
      onDelete={editedCause && deleteCause}
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Possible cause"
        autoFocus={!editedCause}
        multiline
      />
      <Controller
        control={form.control}
        name="category"
        render={({ field }) => (
          <View
            role="group"
            aria-label="Category"
            className="flex-row flex-wrap gap-x-2"
          >
            {FISHBONE_CATEGORIES.map((option) => (
              <Chip
                key={option}
                label={FISHBONE_CATEGORY_LABELS[option]}
                isSelected={option === field.value}
                onPress={() => field.onChange(option)}
              />
            ))}
          </View>
        )}
      />
      <Controller
        control={form.control}
        name="isRoot"
        render={({ field }) => (
          <RowGroup>
            <CheckRow
              title="This is the root cause"
              subtitle="Only one cause carries this mark."
              isChecked={field.value}
              onChange={field.onChange}
            />
          </RowGroup>
        )}
      />
    </FormSheet>
  );
}
