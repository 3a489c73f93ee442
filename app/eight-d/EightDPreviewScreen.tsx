import { RecordLoader } from "@/components/records/RecordLoader";
import { ReportPreview } from "@/components/records/ReportPreview";
import type { ScreenProps } from "@/types/navigation";

export function EightDPreviewScreen({ route }: ScreenProps<"EightDPreview">) {
  return (
    <RecordLoader type="report_8d" id={route.params.id}>
      {(tree) => <ReportPreview tree={tree} />}
    </RecordLoader>
  );
}
