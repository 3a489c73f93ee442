import { type MeasuredShift, toShiftStop } from "@taktwell/domain";
import { useState } from "react";

import { useRecordWriter } from "@/hooks/useRecordWriter";
import type { RecordTree, SiteRecord } from "@/types/records";
import type { StopData } from "@/utils/oee/stopSchemas";
import { listDescendants } from "@/utils/recordTree";

import { SplitStopSheet } from "./SplitStopSheet";
import { StopRows } from "./StopRows";
import { StopSheet } from "./StopSheet";

/** `stop` is the record as it was when the sheet opened. */
type OpenSheet =
  { kind: "add" } | { kind: "edit" | "split"; stop: SiteRecord<"downtime"> };

interface ShiftStopsProps {
  tree: RecordTree<"shift_log">;
  measuredShift: MeasuredShift;
  isEditable: boolean;
}

/** The stored stops of a shift, which can be added, corrected, split and deleted. */
export function ShiftStops({
  tree,
  measuredShift: { shift, stops },
  isEditable,
}: ShiftStopsProps) {
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);

  function editStop({ id }: { id: string }) {
    const stop = listDescendants(tree, "downtime").find(
      (record) => record.id === id,
    );
    if (stop) setSheet({ kind: "edit", stop });
  }

  async function addStop(data: StopData) {
    return (
      (await createRecord({ type: "downtime", parentId: shift.id, data })) !==
      null
    );
  }

  return (
    <>
      <StopRows
        stops={stops}
        isEditable={isEditable}
        onEdit={editStop}
        onAdd={() => setSheet({ kind: "add" })}
      />
      {sheet?.kind === "add" && (
        <StopSheet shift={shift} onSave={addStop} onClose={closeSheet} />
      )}
      {sheet?.kind === "edit" && (
        <StopSheet
          shift={shift}
          stop={toShiftStop(sheet.stop)}
          onSave={(data) => updateRecord(sheet.stop, data)}
          onDelete={() => deleteRecord(sheet.stop.id, "Stop deleted")}
          onSplit={() => setSheet({ kind: "split", stop: sheet.stop })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === "split" && (
        <SplitStopSheet stop={sheet.stop} onClose={closeSheet} />
      )}
    </>
  );
}
