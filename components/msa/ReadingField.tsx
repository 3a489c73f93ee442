import type { GageCell } from "@taktwell/domain";
import type { ComponentProps } from "react";

import { AutosaveNumberField } from "@/components/ui/fields/AutosaveNumberField";
import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { SiteRecord } from "@/types/records";

interface ReadingFieldProps extends Omit<
  ComponentProps<typeof AutosaveNumberField>,
  "value" | "onSave"
> {
  record: SiteRecord<"msa_study">;
  cell: GageCell;
}

export function ReadingField({ record, cell, ...props }: ReadingFieldProps) {
  const { updateRecord } = useRecordWriter();
  const { partIndex, operatorIndex, trialIndex } = cell;
  return (
    <AutosaveNumberField
      {...props}
      value={record.data.readings[partIndex]?.[operatorIndex]?.[trialIndex]}
      onSave={(reading) =>
        updateRecord(record, ({ readings }) => {
          readings[partIndex]?.[operatorIndex]?.splice(trialIndex, 1, reading);
        })
      }
    />
  );
}
