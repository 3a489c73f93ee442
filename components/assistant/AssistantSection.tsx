import { ActionList } from "@/components/records/actions/ActionList";
import { SectionLabel } from "@/components/ui/SectionLabel";
import type { RootType } from "@/config/tools";
import type { RecordTree } from "@/types/records";
import { listPartChildren } from "@/utils/recordTree";

import { NoteList } from "./NoteList";

/** The screens of these types already list the actions of the record itself. */
const TYPES_WITH_ACTION_LIST: RootType[] = [
  "rca",
  "characteristic",
  "msa_study",
  "vsm",
  "kaizen",
];

/** A record's saved notes, and the actions made from findings that no part of it lists. */
export function AssistantSection({ tree }: { tree: RecordTree<RootType> }) {
  const { id, type } = tree.root;
  const hasUnlistedActions =
    !TYPES_WITH_ACTION_LIST.includes(type) &&
    listPartChildren(tree, "action", { parentId: id }).length > 0;
  return (
    <>
      {hasUnlistedActions && (
        <>
          <SectionLabel>Follow-up actions</SectionLabel>
          <ActionList tree={tree} />
        </>
      )}
      <NoteList title="Assistant notes" recordId={id} />
    </>
  );
}
