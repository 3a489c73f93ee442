import type { RecordQuery } from "@/services/database/recordQuery";
import { useListRecordsQuery } from "@/store/recordsApi";
import type { RecordType, SiteRecord } from "@/types/records";

/** Returns the matching records and keeps them current; undefined while loading. */
export function useRecords<Type extends RecordType>(query: RecordQuery<Type>) {
  // The cache is not generic; the query's `type` decides what it holds.
  return useListRecordsQuery(query).data as SiteRecord<Type>[] | undefined;
}
