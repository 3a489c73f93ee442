import { getStatusConfig, type RootType } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import { useAppDispatch } from "@/hooks/useStore";
import { createListExport } from "@/services/export/createListExport";
import { openActiveSite } from "@/store/openActiveSite";
import { joinDetails } from "@/utils/text";

import { type ListFilters, OPEN_STATUS, toSummaryQuery } from "./listFilters";
import { ExportSheet } from "../ExportSheet";

interface ListExportSheetProps {
  type: RootType;
  filters: ListFilters;
  onClose(): void;
}

/** Exports every record that matches the filters, not only the pages on screen. */
export function ListExportSheet({
  type,
  filters,
  onClose,
}: ListExportSheetProps) {
  const dispatch = useAppDispatch();
  const { getMemberName } = useSite();
  const { status, ownerId, searchText } = filters;
  const filterText = joinDetails(
    status === OPEN_STATUS
      ? "Open"
      : status && getStatusConfig(type, status).label,
    ownerId && getMemberName(ownerId),
    searchText.trim() && `“${searchText.trim()}”`,
  );

  async function loadSummaries() {
    const { summaries } = await dispatch(openActiveSite());
    return summaries.listSummaries(toSummaryQuery(type, filters));
  }

  return (
    <ExportSheet
      exportable={createListExport(type, loadSummaries, filterText)}
      onClose={onClose}
    />
  );
}
