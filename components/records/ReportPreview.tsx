import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorState } from "@/components/ui/ErrorState";
import { Footer } from "@/components/ui/Footer";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { getRecordNumber, type RootType } from "@/config/tools";
import { useServices } from "@/hooks/useServices";
import { createRecordExport } from "@/services/export/createRecordExport";
import { useGetReportHtmlQuery } from "@/store/reportPreviewApi";
import type { RecordTree } from "@/types/records";

import { ExportSheet } from "./ExportSheet";

interface ReportPreviewProps {
  tree: RecordTree<RootType>;
  hint?: string;
}

/** A screen that shows the HTML from which the record's PDF is printed. */
export function ReportPreview({
  tree,
  hint = "Pinch to zoom.",
}: ReportPreviewProps) {
  const { HtmlViewer } = useServices();
  const { data: html, isError, refetch } = useGetReportHtmlQuery(tree.root.id);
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
      {html ? (
        <HtmlViewer html={html} accessibilityLabel="Report preview" />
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
