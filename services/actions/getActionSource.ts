import { type RootType, TOOLS } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree, SiteRecord } from "@/types/records";
import { joinDetails } from "@/utils/text";

/** Returns the step, section or descendant that an action belongs to; undefined for the root itself. */
export function getActionPartId(
  rootId: string,
  { parentId, data }: Pick<SiteRecord<"action">, "parentId" | "data">,
): string | undefined {
  return (parentId === rootId ? data.fieldKey : parentId) ?? undefined;
}

/** Returns the part of `tree` that `action` belongs to, and its caption: "8D · Oil leak · D3 Contain". */
export function getActionSource(
  tree: RecordTree<RootType>,
  action: SiteRecord<"action">,
) {
  const { id, type } = tree.root;
  const definition = getToolDefinition(type);
  const partId = getActionPartId(id, action);
  return {
    partId,
    caption: joinDetails(
      TOOLS[type].label,
      definition.getTitle(tree),
      partId && definition.getPartLabel?.(tree, partId),
    ),
  };
}
