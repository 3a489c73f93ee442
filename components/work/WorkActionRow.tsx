import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { ActionDetailSheet } from "@/components/records/actions/ActionDetailSheet";
import { ActionRow } from "@/components/records/actions/ActionRow";
import { useOpenRecord } from "@/hooks/useAppNavigation";
import type { ActionEntry } from "@/services/actions/actionQueries";
import { getActionSource } from "@/services/actions/getActionSource";
import { useGetTreeQuery } from "@/store/recordsApi";

/** Holds the caption's line while the source loads, so that the list does not shift. */
const LOADING_CAPTION = "\u00A0";

/** Loads its own source, so that only the rows on screen read a tree. */
export function WorkActionRow({ action, rootId }: ActionEntry) {
  const openRecord = useOpenRecord();
  const { data: tree } = useGetTreeQuery(rootId ?? skipToken);
  const [isDetailOpen, setIsDetailOpen] = useState(false);
  const source = tree && getActionSource(tree, action);

  function openSource() {
    if (tree) openRecord(tree.root, source?.partId);
    else setIsDetailOpen(true);
  }

  return (
    <>
      <ActionRow
        action={action}
        caption={rootId ? (source?.caption ?? LOADING_CAPTION) : undefined}
        onPress={openSource}
      />
      {isDetailOpen && (
        <ActionDetailSheet
          action={action}
          onClose={() => setIsDetailOpen(false)}
        />
      )}
    </>
  );
}
