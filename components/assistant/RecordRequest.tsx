import { useState } from "react";

import { RecordPickerSheet } from "@/components/records/RecordPickerSheet";
import { PickerField } from "@/components/ui/fields/PickerField";
import { isRootType, ROOT_TYPES, TOOLS } from "@/config/tools";
import { useListSummariesQuery } from "@/store/recordsApi";
import { joinDetails } from "@/utils/text";

import { RequestPanel } from "./RequestPanel";

interface RecordRequestProps {
  recordId: string | undefined;
  isBlocked: boolean;
  onChangeRecord(recordId: string): void;
}

export function RecordRequest({
  recordId,
  isBlocked,
  onChangeRecord,
}: RecordRequestProps) {
  const [isPicking, setIsPicking] = useState(false);
  const { currentData: [summary] = [] } = useListSummariesQuery(
    { types: ROOT_TYPES, ids: recordId ? [recordId] : [] },
    { skip: !recordId },
  );
  const target =
    summary && isRootType(summary.type)
      ? { recordType: summary.type, recordId }
      : null;
  return (
    <>
      <PickerField
        label="Record"
        text={
          target
            ? joinDetails(TOOLS[target.recordType].label, summary?.title)
            : ""
        }
        placeholder="Choose a record to ask about"
        onPress={() => setIsPicking(true)}
      />
      <RequestPanel
        key={target?.recordId}
        target={target}
        isBlocked={isBlocked}
      />
      {isPicking && (
        <RecordPickerSheet
          title="Choose a record"
          onSelect={onChangeRecord}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
