import type { RootType } from "@/config/tools";
import type { RecordTree } from "@/types/records";

import { ConflictNotice } from "./conflicts/ConflictNotice";
import { SignatureNotices } from "./signatures/SignatureNotices";

interface RecordNoticesProps {
  tree: RecordTree<RootType>;
  /** The section on screen, where signatures cover sections separately. */
  section?: string;
}

/** What the reader must see first. It opens the content of every record screen. */
export function RecordNotices({ tree, section }: RecordNoticesProps) {
  return (
    <>
      <ConflictNotice tree={tree} />
      <SignatureNotices tree={tree} section={section} />
    </>
  );
}
