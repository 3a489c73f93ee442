import { RecordLoader } from "@/components/records/RecordLoader";
import { ReportPreview } from "@/components/records/ReportPreview";
import { useSite } from "@/hooks/useSite";
import { findOverflowingSections } from "@/services/export/a3/findOverflowingSections";
import type { ScreenProps } from "@/types/navigation";

export function A3PreviewScreen({ route }: ScreenProps<"A3Preview">) {
  const { site } = useSite();
  return (
    <RecordLoader type="report_a3" id={route.params.id}>
      {(tree) => (
        <ReportPreview
          tree={tree}
          isReflowable
          hint={
            findOverflowingSections(tree, site).length > 0
              ? "Longer than one page: the PDF continues on page 2."
              : undefined
          }
        />
      )}
    </RecordLoader>
  );
}
