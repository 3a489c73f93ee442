import type { GageCell } from "@taktwell/domain";
import { type ComponentProps, memo } from "react";
import { shallowEqual } from "react-redux";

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

function getReading({ data }: SiteRecord<"msa_study">, cell: GageCell) {
  return data.readings[cell.partIndex]?.[cell.operatorIndex]?.[cell.trialIndex];
}

/** A write changes only its own cell, so the other readings in `record` may be out of date. */
function getRenderInputs({ record, cell, ...props }: ReadingFieldProps) {
  const { parts, operators, trials } = record.data;
  const reading = getReading(record, cell);
  return {
    ...props,
    ...cell,
    id: record.id,
    parts,
    operators,
    trials,
    reading,
  };
}

function ReadingInput({ record, cell, ...props }: ReadingFieldProps) {
  const { updateRecord } = useRecordWriter();
  const { partIndex, operatorIndex, trialIndex } = cell;
  return (
    <AutosaveNumberField
      {...props}
      value={getReading(record, cell)}
      onSave={(reading) =>
        updateRecord(record, ({ readings }) => {
          readings[partIndex]?.[operatorIndex]?.splice(trialIndex, 1, reading);
        })
      }
    />
  );
}

/** Memoized, because each autosave reloads the study, whose grid has up to 90 cells. */
export const ReadingField = memo(ReadingInput, (previous, next) =>
  shallowEqual(getRenderInputs(previous), getRenderInputs(next)),
);
