import { type RootType, TOOLS } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree, SiteRecord } from "@/types/records";
import { joinDetails } from "@/utils/text";

/** Returns the part of `tree` that `action` belongs to, and its caption: "8D · Oil leak · D3 Contain". */
export function getActionSource(
  tree: RecordTree<RootType>,
  { parentId, data }: SiteRecord<"action">,
) {
  const { id, type } = tree.root;
  const definition = getToolDefinition(type);
  const partId = (parentId === id ? data.fieldKey : parentId) ?? undefined;
  return {
    partId,
    caption: joinDetails(
      TOOLS[type].label,
      definition.getTitle(tree),
      partId && definition.getPartLabel?.(tree, partId),
    ),
  };
}
