import { isJsonEqual } from "@taktwell/domain";

import { getRecordNumber, ROOT_TYPES, type RootType } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { SiteStore } from "@/services/workspace/types";
import type { RecordSummary, RecordTree, SiteRecord } from "@/types/records";

import type { LinkEnd } from "./buildLinkEdit";

/** One link, seen from one of its ends. */
export interface RelatedRecord {
  link: SiteRecord<"link">;
  /** The ids of `link` and of its duplicates, which two phones can create before they sync. */
  linkIds: string[];
  /** What the other end is to this one: where it came from, what came of it, or neither. */
  relation: "origin" | "outcome" | "related";
  ownEnd: LinkEnd;
  otherEnd: LinkEnd;
  /** Null when the other end was erased or has not synced yet. */
  root: { id: string; type: RootType; title: string; number: string } | null;
  partLabel: string | null;
  /** Null unless the other end is on this phone and not deleted. */
  summary: RecordSummary | null;
  isDeleted: boolean;
}

function listLinkViews(link: SiteRecord<"link">) {
  const { kind, source, target } = link.data;
  const isOrigin = kind === "origin";
  return [
    {
      link,
      ownEnd: target,
      otherEnd: source,
      relation: isOrigin ? "origin" : "related",
    },
    {
      link,
      ownEnd: source,
      otherEnd: target,
      relation: isOrigin ? "outcome" : "related",
    },
  ] as const;
}

type LinkView = ReturnType<typeof listLinkViews>[number];

function mergeDuplicateViews(views: LinkView[]) {
  const mergedViews: (LinkView & { linkIds: string[] })[] = [];
  for (const view of views) {
    const original = mergedViews.find(
      ({ relation, ownEnd, otherEnd }) =>
        relation === view.relation &&
        isJsonEqual(otherEnd, view.otherEnd) &&
        isJsonEqual(ownEnd, view.ownEnd),
    );
    if (original) original.linkIds.push(view.link.id);
    else mergedViews.push({ ...view, linkIds: [view.link.id] });
  }
  return mergedViews;
}

function describeEnd(end: LinkEnd, tree: RecordTree<RootType> | undefined) {
  if (!tree) return { root: null, partLabel: end.partLabel ?? null };
  const { id, type } = tree.root;
  const definition = getToolDefinition(type);
  const partLabel = end.partId
    ? definition.getPartLabel?.(tree, end.partId)
    : null;
  return {
    root: {
      id,
      type,
      title: definition.getTitle(tree),
      number: getRecordNumber(tree.root),
    },
    partLabel: partLabel ?? end.partLabel ?? null,
  };
}

/** Returns the other end of each link that touches one of `rootIds`, oldest link first. */
export async function listRelatedRecords(
  { records, summaries }: Pick<SiteStore, "records" | "summaries">,
  rootIds: string[],
): Promise<RelatedRecord[]> {
  const views = mergeDuplicateViews(
    (await records.listLinks(rootIds))
      .flatMap(listLinkViews)
      .filter(({ ownEnd }) => rootIds.includes(ownEnd.id)),
  );
  if (views.length === 0) return [];

  const ids = [...new Set(views.map(({ otherEnd }) => otherEnd.id))];
  const trees = await records.loadTrees(ids);
  // Only the linked types are named, because listing a type refreshes its stale summaries.
  const types = ROOT_TYPES.filter((type) =>
    trees.some(({ root }) => root.type === type),
  );
  const liveSummaries = await summaries.listSummaries({ types, ids });
  return views.map((view) => {
    const tree = trees.find(({ root }) => root.id === view.otherEnd.id);
    const summary =
      liveSummaries.find(({ id }) => id === view.otherEnd.id) ?? null;
    return {
      ...view,
      ...describeEnd(view.otherEnd, tree),
      summary,
      isDeleted: tree !== undefined && summary === null,
    };
  });
}
