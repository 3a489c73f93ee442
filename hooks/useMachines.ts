import { useListRecordsQuery } from "@/store/recordsApi";
import { isRecordOfType } from "@/utils/recordTree";

/** Returns the site's machines by name; `machines` is undefined while loading. */
export function useMachines() {
  const { data, isError, refetch } = useListRecordsQuery({ type: "machine" });
  const machines = data
    ?.filter((record) => isRecordOfType(record, "machine"))
    .sort((left, right) => left.data.name.localeCompare(right.data.name));
  return { machines, isError, refetch };
}
