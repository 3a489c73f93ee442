import { yupResolver } from "@hookform/resolvers/yup";
import { FormProvider, useForm } from "react-hook-form";

import { FormSheet } from "@/components/ui/FormSheet";
import { Text } from "@/components/ui/Text";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import { useServices } from "@/hooks/useServices";
import { buildClosureEdits } from "@/services/tools/oee/shiftEdits";
import type { RecordTree } from "@/types/records";
import {
  countsSchema,
  type CountsValues,
  readCounts,
  toCountsValues,
} from "@/utils/oee/shiftSchemas";

import { CountFields } from "./CountFields";

interface CountsSheetProps {
  tree: RecordTree<"shift_log">;
  /** Saving also closes the shift. */
  isFinal: boolean;
  onClose(): void;
}

export function CountsSheet({ tree, isFinal, onClose }: CountsSheetProps) {
  const { clock } = useServices();
  const { updateRecord, writeEdits } = useRecordWriter();
  const form = useForm({
    resolver: yupResolver(countsSchema),
    defaultValues: toCountsValues(tree.root.data),
  });

  // The pair is written over the latest record: half of it, joined to a
  // colleague's other half, could put goodCount above totalCount.
  function saveCounts(values: CountsValues) {
    const counts = readCounts(values);
    return isFinal
      ? writeEdits(buildClosureEdits(tree, counts, clock.getTimeMs()))
      : updateRecord(tree.root, counts);
  }

  return (
    <FormSheet
      title={isFinal ? "End shift" : "Counts"}
      form={form}
      submitLabel={isFinal ? "Save and end" : "Save counts"}
      onSubmit={saveCounts}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {isFinal
          ? "Check the final counts. A stop in progress ends with the shift."
          : "All parts since this log started."}
      </Text>
      <FormProvider {...form}>
        <CountFields />
      </FormProvider>
    </FormSheet>
  );
}
