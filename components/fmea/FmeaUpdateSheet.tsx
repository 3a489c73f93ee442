import { skipToken } from "@reduxjs/toolkit/query";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorState } from "@/components/ui/ErrorState";
import { Sheet } from "@/components/ui/Sheet";
import { useSite } from "@/hooks/useSite";
import { useUnlockRecord } from "@/hooks/useUnlockRecord";
import {
  getFailureModeTitle,
  listFmeaEntries,
} from "@/services/tools/fmea/listFmeaEntries";
import type { RootCause } from "@/services/tools/rca/getRootCause";
import { useGetTreeQuery, useListSummariesQuery } from "@/store/recordsApi";
import type { RecordTree } from "@/types/records";
import { isTreeOfType } from "@/utils/recordTree";
import { joinDetails } from "@/utils/text";

import { SearchableRows } from "./SearchableRows";
import { useFmeaRowLinker } from "./useFmeaRowLinker";

interface FmeaUpdateSheetProps {
  rootCause: RootCause;
  onClose(): void;
}

function RowPickerSheet({
  tree,
  rootCause,
  onClose,
}: FmeaUpdateSheetProps & { tree: RecordTree<"fmea"> }) {
  const { site } = useSite();
  const unlockRecord = useUnlockRecord(tree);
  const { addRow, pickRow } = useFmeaRowLinker(rootCause, onClose);
  const { id, data } = tree.root;
  return (
    <Sheet
      title={data.title}
      onClose={onClose}
      isScrollable={false}
      footer={
        <Button
          label="Add a new row"
          icon={Plus}
          onPress={async () => (await unlockRecord()) && addRow(id)}
          className="flex-1"
        />
      }
    >
      <SearchableRows
        hint="Pick the row to rate again, or add one for this root cause."
        rows={listFmeaEntries(tree, site).map(({ row, rpn }) => ({
          id: row.id,
          title: getFailureModeTitle(row),
          subtitle: joinDetails(
            row.data.item,
            row.data.cause,
            rpn !== null && `RPN ${rpn}`,
          ),
          onPress: async () => (await unlockRecord()) && pickRow(id, row),
        }))}
      />
    </Sheet>
  );
}

/** Picks an FMEA, then the row that a root cause adds or changes. */
export function FmeaUpdateSheet({ rootCause, onClose }: FmeaUpdateSheetProps) {
  const [fmeaId, setFmeaId] = useState<string | null>(null);
  const listQuery = useListSummariesQuery({ types: ["fmea"] });
  const treeQuery = useGetTreeQuery(fmeaId ?? skipToken);
  const { addFmea } = useFmeaRowLinker(rootCause, onClose);
  const tree = treeQuery.currentData;
  if (tree && isTreeOfType(tree, "fmea")) {
    return (
      <RowPickerSheet tree={tree} rootCause={rootCause} onClose={onClose} />
    );
  }

  const failedQuery = [listQuery, treeQuery].find(({ isError }) => isError);
  const summaries = listQuery.data ?? [];
  return (
    <Sheet
      title="Update FMEA"
      onClose={onClose}
      isScrollable={false}
      footer={
        <Button
          label="Start a new FMEA"
          icon={Plus}
          variant="secondary"
          onPress={addFmea}
          className="flex-1"
        />
      }
    >
      {failedQuery ? (
        <ErrorState onRetry={failedQuery.refetch} />
      ) : (
        <SearchableRows
          hint={
            listQuery.data?.length === 0
              ? "This site has no FMEA yet."
              : "Which FMEA covers this root cause?"
          }
          rows={summaries.map(({ id, title, number }) => ({
            id,
            title,
            subtitle: number,
            onPress: () => setFmeaId(id),
          }))}
        />
      )}
    </Sheet>
  );
}
