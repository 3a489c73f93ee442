import { yupResolver } from "@hookform/resolvers/yup";
import { FormProvider, useForm } from "react-hook-form";
import type { InferType } from "yup";

import { FormSheet } from "@/components/ui/FormSheet";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { readShiftTree } from "@/services/tools/oee/readShiftTree";
import { buildProductChangeEdits } from "@/services/tools/oee/shiftEdits";
import type { RecordTree } from "@/types/records";
import { formatNumberInput } from "@/utils/numbers";
import {
  countsSchema,
  productSchema,
  readCounts,
  readNumber,
  toCountsValues,
} from "@/utils/oee/shiftSchemas";

import { CountFields } from "./CountFields";
import { ProductFields } from "./ProductFields";

const changeSchema = countsSchema.concat(productSchema);

interface ProductChangeSheetProps {
  tree: RecordTree<"shift_log">;
  onClose(): void;
}

/** Ends this log now and starts the next for the rest of the shift. */
export function ProductChangeSheet({ tree, onClose }: ProductChangeSheetProps) {
  const navigation = useAppNavigation();
  const { clock, hashing } = useServices();
  const { writeEdits } = useRecordWriter();
  const shift = readShiftTree(tree);
  const form = useForm({
    resolver: yupResolver(changeSchema),
    defaultValues: {
      ...toCountsValues(shift),
      product: "",
      idealCycleSec: formatNumberInput(shift.idealCycleSec),
    },
  });

  async function changeProduct(values: InferType<typeof changeSchema>) {
    const nextShiftId = hashing.createUuid();
    const isSaved = await writeEdits(
      buildProductChangeEdits(tree, {
        counts: readCounts(values),
        nextShiftId,
        nextProduct: {
          product: values.product,
          idealCycleSec: readNumber(values.idealCycleSec),
        },
        nowMs: clock.getTimeMs(),
        createUuid: hashing.createUuid,
      }),
    );
    if (isSaved) navigation.replace("Shift", { id: nextShiftId });
    return isSaved;
  }

  return (
    <FormSheet
      title="Change product"
      form={form}
      submitLabel="Start next product"
      onSubmit={changeProduct}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <SectionLabel>
          {shift.product ? `Final counts of ${shift.product}` : "Final counts"}
        </SectionLabel>
        <CountFields />
        <SectionLabel>Next product</SectionLabel>
        <ProductFields />
      </FormProvider>
    </FormSheet>
  );
}
