import { AssistantSection } from "@/components/assistant/AssistantSection";
import type { RootType } from "@/config/tools";
import type { RecordTree } from "@/types/records";

import { RelatedCard } from "./links/RelatedCard";
import { SignaturesCard } from "./signatures/SignaturesCard";

/** The cards that every tool shares. It closes the content of every record screen. */
export function RecordSections({ tree }: { tree: RecordTree<RootType> }) {
  return (
    <>
      <AssistantSection tree={tree} />
      <SignaturesCard tree={tree} />
      <RelatedCard rootId={tree.root.id} />
    </>
  );
}
