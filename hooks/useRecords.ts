import { useMemo } from "react";

import type { RecordQuery } from "@/services/database/recordQuery";
import { useListRecordsQuery } from "@/store/recordsApi";
import type { RecordType } from "@/types/records";
import { isRecordOfType } from "@/utils/recordTree";

/** Returns the matching records and keeps them current; undefined while loading. */
export function useRecords<Type extends RecordType>(query: RecordQuery<Type>) {
  const { data } = useListRecordsQuery(query);
  return useMemo(
    () => data?.filter((record) => isRecordOfType(record, query.type)),
    [data, query.type],
  );
}
