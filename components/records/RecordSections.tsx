import { AssistantSection } from "@/components/assistant/AssistantSection";
import type { RootType } from "@/config/tools";
import type { RecordTree } from "@/types/records";

import { RelatedCard } from "./links/RelatedCard";
import { SignaturesCard } from "./signatures/SignaturesCard";

interface RecordSectionsProps {
  tree: RecordTree<RootType>;
  /** False omits the signatures card. */
  isSignable?: boolean;
}

/** The cards that every tool shares. It closes the content of every record screen. */
export function RecordSections({
  tree,
  isSignable = true,
}: RecordSectionsProps) {
  return (
    <>
      <AssistantSection tree={tree} />
      {isSignable && <SignaturesCard tree={tree} />}
      <RelatedCard rootId={tree.root.id} />
    </>
  );
}
