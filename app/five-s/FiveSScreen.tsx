import { RecordLoader } from "@/components/records/RecordLoader";
import type { ScreenProps } from "@/types/navigation";

import { AuditQuestions } from "./AuditQuestions";
import { AuditResult } from "./AuditResult";

/** Shows the result, or the question that `partId` names. */
export function FiveSScreen({ route }: ScreenProps<"FiveS">) {
  const { id, partId } = route.params;
  return (
    <RecordLoader type="audit_5s" id={id}>
      {(tree) =>
        tree.root.data.scores.some((answer) => answer.id === partId) ? (
          <AuditQuestions tree={tree} initialId={partId} />
        ) : (
          <AuditResult tree={tree} />
        )
      }
    </RecordLoader>
  );
}
