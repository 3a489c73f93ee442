import { useIsFocused } from "@react-navigation/native";
import FileInput from "lucide-react-native/icons/file-input";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList } from "react-native";

import { ErrorState } from "@/components/ui/ErrorState";
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from "@/components/ui/FloatingButton";
import type { IconButtonProps } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useContentStyle } from "@/components/ui/ScrollContent";
import { Skeleton } from "@/components/ui/Skeleton";
import { type RootType, TOOLS } from "@/config/tools";
import { usePageLimit } from "@/hooks/usePageLimit";
import { useSite } from "@/hooks/useSite";
import { useListSummariesQuery } from "@/store/recordsApi";
import type { RecordSummary } from "@/types/records";

import { CARD_LIST_WINDOW } from "./cardListWindow";
import { ListCard } from "./ListCard";
import { ListExportSheet } from "./ListExportSheet";
import { ListFilterBar } from "./ListFilterBar";
import { createListFilters, isFiltered, toSummaryQuery } from "./listFilters";
import { NoMatchesState, NoRecordsState } from "./ListStates";

const PAGE_SIZE = 30;

interface ToolListScreenProps<Detail> {
  type: RootType;
  initialStatus?: string;
  /** Usually a `SummaryCard`. `Detail` is what the tool's `summarize` returns. */
  renderCard(summary: RecordSummary<Detail>): ReactElement;
  onCreate(): unknown;
  /** Offers the import of a spreadsheet. */
  onImport?(): void;
  /** Defaults to "New" and the tool's `recordNoun`. */
  createLabel?: string;
  /** Fixed below the top bar. */
  header?: ReactNode;
  /** Scrolls above the search field, such as totals. It receives the status filter. */
  renderOverview?(
    status: string | null,
    selectStatus: (status: string | null) => void,
  ): ReactNode;
  /** A second top-bar icon. */
  action?: IconButtonProps;
  /** The sheets that the tool opens from this screen. */
  children?: ReactNode;
}

export function ToolListScreen<Detail>(props: ToolListScreenProps<Detail>) {
  const { type, renderCard, onCreate, onImport, header, action, children } =
    props;
  const tool = TOOLS[type];
  const { canEdit } = useSite();
  const contentStyle = useContentStyle();
  const [filters, setFilters] = useState(
    createListFilters(props.initialStatus),
  );
  const [isExporting, setIsExporting] = useState(false);
  const { limit, addPage } = usePageLimit(PAGE_SIZE, filters);

  const query = toSummaryQuery(type, filters);
  // Skipped while an editor covers the list, so that typing does not reload it.
  const { data, isError, isFetching, refetch } = useListSummariesQuery(
    { ...query, limit },
    { skip: !useIsFocused() },
  );
  // The cache holds every tool's summaries; `type` decides which detail these have.
  const summaries = (data ?? []) as RecordSummary<Detail>[];
  const [hasUsedFilters, setHasUsedFilters] = useState(isFiltered(filters));
  const hasNoRecords = data?.length === 0 && !hasUsedFilters;
  const createLabel = props.createLabel ?? `New ${tool.recordNoun}`;

  function changeFilters(nextFilters: typeof filters) {
    setFilters(nextFilters);
    setHasUsedFilters(true);
  }

  function renderEmptyList() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (!data || isFetching) return <Skeleton />;
    if (isFiltered(filters)) {
      return (
        <NoMatchesState onClear={() => changeFilters(createListFilters())} />
      );
    }
    return (
      <NoRecordsState
        type={type}
        createLabel={createLabel}
        onCreate={onCreate}
        onImport={onImport}
      />
    );
  }

  return (
    <Screen
      title={tool.listTitle}
      actions={[
        ...(action ? [action] : []),
        ...(canEdit && onImport
          ? [{ icon: FileInput, label: "Import", onPress: onImport }]
          : []),
        {
          icon: Share,
          label: "Export",
          isDisabled: summaries.length === 0,
          onPress: () => setIsExporting(true),
        },
      ]}
      header={header}
      isScrollable={false}
    >
      <FlatList
        {...CARD_LIST_WINDOW}
        data={summaries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListCard item={item} renderCard={renderCard} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentStyle,
          { paddingBottom: FLOATING_BUTTON_CLEARANCE },
        ]}
        onEndReached={() => summaries.length === limit && addPage()}
        ListHeaderComponentStyle={{ gap: 12 }}
        ListHeaderComponent={
          hasNoRecords ? null : (
            <>
              {props.renderOverview?.(filters.status, (status) =>
                changeFilters({ ...filters, status }),
              )}
              <ListFilterBar
                type={type}
                filters={filters}
                onChange={changeFilters}
              />
            </>
          )
        }
        ListEmptyComponent={renderEmptyList()}
      />
      {canEdit && (summaries.length > 0 || isFiltered(filters)) && (
        <FloatingButton label={createLabel} onPress={onCreate} />
      )}
      {isExporting && (
        <ListExportSheet
          type={type}
          filters={filters}
          onClose={() => setIsExporting(false)}
        />
      )}
      {children}
    </Screen>
  );
}
