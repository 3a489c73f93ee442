import { listOpenStatuses, type RootType } from "@/config/tools";
import type { SummaryQuery } from "@/services/database/summaries/createSummaryReader";

/** The filter value that stands for all of a tool's open statuses. */
export const OPEN_STATUS = "open";

export interface ListFilters {
  searchText: string;
  status: string | null;
  ownerId: string | null;
  order: "newest" | "oldest";
}

export function createListFilters(status: string | null = null): ListFilters {
  return { searchText: "", status, ownerId: null, order: "newest" };
}

export function isFiltered({
  searchText,
  status,
  ownerId,
}: ListFilters): boolean {
  return searchText.trim() !== "" || status !== null || ownerId !== null;
}

function getStatuses(type: RootType, status: string | null) {
  if (status === null) return undefined;
  return status === OPEN_STATUS ? listOpenStatuses(type) : [status];
}

export function toSummaryQuery(
  type: RootType,
  filters: ListFilters,
): SummaryQuery {
  return {
    types: [type],
    searchText: filters.searchText,
    statuses: getStatuses(type, filters.status),
    ownerId: filters.ownerId ?? undefined,
    order: filters.order,
  };
}
