import { splitIntoChunks } from "@taktwell/domain";

import {
  type ActionFilter,
  listActionEntries,
} from "@/services/actions/actionQueries";
import { getActionSource } from "@/services/actions/getActionSource";
import type { SiteRecord } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { buildActionsSheet, renderActions } from "./actionExports";
import type { Exportable, ExportContext } from "./types";

/** Bounds the trees that are in memory at once. */
const TREE_BATCH_SIZE = 50;

async function loadActions({ records }: ExportContext, filter: ActionFilter) {
  const entries = await listActionEntries(records, filter);
  const rootIds = [...new Set(entries.flatMap(({ rootId }) => rootId ?? []))];
  const captionsByActionId = new Map<string, string>();
  for (const batch of splitIntoChunks(rootIds, TREE_BATCH_SIZE)) {
    const trees = await records.loadTrees(batch);
    const treesById = new Map(trees.map((tree) => [tree.root.id, tree]));
    for (const { action, rootId } of entries) {
      const tree = treesById.get(rootId ?? "");
      if (tree)
        captionsByActionId.set(
          action.id,
          getActionSource(tree, action).caption,
        );
    }
  }
  return {
    actions: entries.map(({ action }) => action),
    getSource: ({ id }: SiteRecord<"action">) => captionsByActionId.get(id),
  };
}

/** Exports every action that matches `filter`. `filterText` describes it to the reader. */
export function createActionsExport(
  filter: ActionFilter,
  filterText: string,
): Exportable {
  return {
    fileNameParts: ["Actions", filterText],

    async buildPdf(context) {
      const { actions, getSource } = await loadActions(context, filter);
      return {
        title: "Actions",
        subtitle: joinDetails(
          formatCount(actions.length, "action"),
          filterText,
        ),
        orientation: "portrait",
        body: renderActions(actions, context, getSource),
      };
    },

    async buildSheets(context) {
      const { actions, getSource } = await loadActions(context, filter);
      return [buildActionsSheet(actions, context, getSource)];
    },
  };
}
