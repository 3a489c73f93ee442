import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorState } from "@/components/ui/ErrorState";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Skeleton } from "@/components/ui/Skeleton";
import { getRecordNumber, type RootType } from "@/config/tools";
import { useServices } from "@/hooks/useServices";
import { createRecordExport } from "@/services/export/createRecordExport";
import { reflowReport } from "@/services/export/pdf/renderReport";
import { useGetReportHtmlQuery } from "@/store/reportPreviewApi";
import type { RecordTree } from "@/types/records";

import { ExportSheet } from "./ExportSheet";

const LAYOUTS = [
  { value: "reading", label: "Reading" },
  { value: "page", label: "Whole page" },
] as const;
type Layout = (typeof LAYOUTS)[number]["value"];

interface ReportPreviewProps {
  tree: RecordTree<RootType>;
  hint?: string;
  /** Starts in one readable column, for a page too wide to read on a phone. */
  isReflowable?: boolean;
}

/** A screen that shows the HTML from which the record's PDF is printed. */
export function ReportPreview({
  tree,
  hint = "Pinch to zoom.",
  isReflowable = false,
}: ReportPreviewProps) {
  const { HtmlViewer } = useServices();
  const { data: html, isError, refetch } = useGetReportHtmlQuery(tree.root.id);
  const [layout, setLayout] = useState<Layout>(
    isReflowable ? "reading" : "page",
  );
  const [isExporting, setIsExporting] = useState(false);
  return (
    <Screen
      title="Preview"
      subtitle={getRecordNumber(tree.root)}
      isScrollable={false}
      footer={
        <Footer hint={hint}>
          <Button
            label="Export"
            icon={Share}
            onPress={() => setIsExporting(true)}
            className="flex-1"
          />
        </Footer>
      }
    >
      {isReflowable && (
        <View className="w-full max-w-[720px] self-center px-4 py-2">
          <SegmentedControl<Layout>
            options={LAYOUTS}
            value={layout}
            onChange={setLayout}
          />
        </View>
      )}
      {html ? (
        <HtmlViewer
          key={layout}
          html={layout === "reading" ? reflowReport(html) : html}
          accessibilityLabel="Report preview"
        />
      ) : (
        <View className="flex-1 p-4">
          {isError ? <ErrorState onRetry={refetch} /> : <Skeleton />}
        </View>
      )}
      {isExporting && (
        <ExportSheet
          exportable={createRecordExport(tree)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
