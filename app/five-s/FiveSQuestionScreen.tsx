import { RecordLoader } from "@/components/records/RecordLoader";
import type { ScreenProps } from "@/types/navigation";

import { AuditQuestions } from "./AuditQuestions";

export function FiveSQuestionScreen({ route }: ScreenProps<"FiveSQuestion">) {
  const { id, partId } = route.params;
  return (
    <RecordLoader type="audit_5s" id={id}>
      {(tree) => <AuditQuestions tree={tree} initialId={partId} />}
    </RecordLoader>
  );
}
