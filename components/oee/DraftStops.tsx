import { measureStops, type ShiftStop, toTimeInterval } from "@taktwell/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useServices } from "@/hooks/useServices";
import { parseDecimal } from "@/utils/numbers";
import type { ShiftValues } from "@/utils/oee/shiftSchemas";
import type { StopData } from "@/utils/oee/stopSchemas";

import { StopRows } from "./StopRows";
import { StopSheet } from "./StopSheet";

interface DraftStopsProps {
  stops: ShiftStop[];
  onChange(stops: ShiftStop[]): void;
}

/** The stops of a shift that is not saved yet. Needs a `FormProvider` of `ShiftValues`. */
export function DraftStops({ stops, onChange }: DraftStopsProps) {
  const { hashing } = useServices();
  const [start, end, plannedText] = useWatch<
    ShiftValues,
    ["start", "end", "plannedMin"]
  >({ name: ["start", "end", "plannedMin"] });
  const [sheet, setSheet] = useState<{ stop?: ShiftStop } | null>(null);
  const editedStop = sheet?.stop;
  const otherStops = stops.filter((stop) => stop !== editedStop);

  async function saveStop(data: StopData) {
    onChange([
      ...otherStops,
      { ...data, id: editedStop?.id ?? hashing.createUuid() },
    ]);
    return true;
  }

  async function deleteStop() {
    onChange(otherStops);
    return true;
  }

  return (
    <>
      <StopRows
        stops={measureStops(stops, [toTimeInterval({ start, end })])}
        isEditable
        onEdit={(stop) => setSheet({ stop })}
        onAdd={() => setSheet({})}
      />
      {sheet && (
        <StopSheet
          shift={{
            start,
            end,
            stops,
            plannedMin: parseDecimal(plannedText) ?? Infinity,
            isClosed: true,
          }}
          stop={editedStop}
          onSave={saveStop}
          onDelete={editedStop && deleteStop}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
