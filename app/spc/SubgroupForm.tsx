import { yupResolver } from "@hookform/resolvers/yup";
import { getSpcChartType, isAttributeChart } from "@taktwell/domain";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { DefectFields } from "@/components/spc/DefectFields";
import { EntryFeedback } from "@/components/spc/EntryFeedback";
import { ReadingFields } from "@/components/spc/ReadingFields";
import {
  createSubgroupSchema,
  getSubgroupValues,
  type SubgroupValues,
  toMeasurement,
} from "@/components/spc/subgroupForm";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import {
  FormDateField,
  FormTextField,
} from "@/components/ui/fields/FormFields";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { getChartConfig } from "@/services/tools/spc/spcText";
import type { Characteristic, Subgroup } from "@/services/tools/spc/types";
import { getCurrentInstant } from "@/utils/dates";

const MAX_LOT_LENGTH = 100;

interface SubgroupFormProps {
  characteristic: Characteristic;
  /** The subgroup to correct. Omit it to add one. */
  subgroup?: Subgroup;
  defaults: Partial<Subgroup["data"]>;
  /** Asks for an empty form after a save, with the values that carry over. */
  onNext(defaults: Partial<Subgroup["data"]>): void;
}

export function SubgroupForm({
  characteristic,
  subgroup,
  defaults,
  onNext,
}: SubgroupFormProps) {
  const { clock } = useServices();
  const showToast = useToast();
  const { createRecord, updateRecord } = useRecordWriter();
  const [seenSubgroup] = useState(subgroup);
  const form = useForm<SubgroupValues>({
    resolver: yupResolver(
      createSubgroupSchema(characteristic.data, () => clock.getTimeMs()),
    ),
    defaultValues: getSubgroupValues(
      characteristic.data,
      subgroup?.data ?? defaults,
    ),
  });
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const navigation = useAppNavigation();
  const markSaved = useDiscardGuard(isDirty);

  function closeAfterSave() {
    markSaved();
    navigation.goBack();
  }
  const { entryNoun } = getChartConfig(characteristic.data);
  const Fields = isAttributeChart(getSpcChartType(characteristic.data))
    ? DefectFields
    : ReadingFields;

  async function saveSubgroup(values: SubgroupValues): Promise<boolean> {
    const data = {
      ...toMeasurement(values),
      takenAt: values.takenAt ?? getCurrentInstant(clock),
      lot: values.lot,
      note: values.note,
    };
    if (seenSubgroup) return updateRecord(seenSubgroup, data);
    return (
      (await createRecord({
        type: "subgroup",
        parentId: characteristic.id,
        data,
      })) !== null
    );
  }

  const saveAndClose = form.handleSubmit(async (values) => {
    if (await saveSubgroup(values)) closeAfterSave();
  });

  const saveAndContinue = form.handleSubmit(async (values) => {
    if (!(await saveSubgroup(values))) return;
    showToast({ message: "Saved" });
    onNext({ lot: values.lot, sampleSize: toMeasurement(values).sampleSize });
  });

  return (
    <Screen
      title={`${subgroup ? "Correct" : "New"} ${entryNoun}`}
      subtitle={characteristic.data.name}
      header={
        <EntryFeedback
          characteristic={characteristic}
          subgroup={subgroup}
          control={control}
        />
      }
      footer={
        <Footer>
          {!subgroup && (
            <Button
              label="Save and next"
              variant="secondary"
              isDisabled={isSubmitting}
              onPress={saveAndContinue}
            />
          )}
          <Button
            label="Save"
            isLoading={isSubmitting}
            onPress={saveAndClose}
            className="flex-1"
          />
        </Footer>
      }
    >
      <Card>
        <Fields
          characteristic={characteristic.data}
          form={form}
          isNew={!subgroup}
        />
      </Card>
      <Card>
        <FormDateField
          control={control}
          name="takenAt"
          label="Time"
          mode="datetime"
          placeholder="Now"
        />
        <FormTextField
          control={control}
          name="lot"
          label="Lot"
          placeholder="Optional"
          maxLength={MAX_LOT_LENGTH}
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
          multiline
        />
      </Card>
    </Screen>
  );
}
