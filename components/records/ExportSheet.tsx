import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch } from "@/hooks/useStore";
import { useThemeColors } from "@/hooks/useThemeColors";
import { shareExport } from "@/services/export/shareExport";
import type { Exportable, ExportFormat } from "@/services/export/types";
import { createExportContext } from "@/store/exportThunks";
import { formatCount } from "@/utils/numbers";

type ExportState =
  | { status: "choosing" | "failed" }
  | { status: "building"; progressText: string };

interface ExportSheetProps {
  exportable: Exportable;
  onClose(): void;
}

export function ExportSheet({ exportable, onClose }: ExportSheetProps) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const colors = useThemeColors();
  const [state, setState] = useState<ExportState>({ status: "choosing" });

  async function exportAs(format: ExportFormat) {
    const showProgress = (progressText: string) =>
      setState({ status: "building", progressText });
    showProgress(format === "pdf" ? "Making the PDF…" : "Making the workbook…");
    try {
      const context = await dispatch(
        createExportContext((count) =>
          showProgress(
            `Making the PDF… ${formatCount(count, "picture")} added`,
          ),
        ),
      );
      await shareExport(services, exportable, format, context);
      onClose();
    } catch (error) {
      console.error(`shareExport failed for format ${format}`, error);
      setState({ status: "failed" });
    }
  }

  return (
    <Sheet title="Export" onClose={onClose}>
      {state.status === "failed" && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title="The file could not be made"
          message="Check the phone's free space and try again."
        />
      )}
      {state.status === "building" ? (
        <View
          role="progressbar"
          aria-label={state.progressText}
          className="items-center gap-3 py-8"
        >
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text color="textSecondary">{state.progressText}</Text>
        </View>
      ) : (
        <RowGroup>
          <ListRow
            icon={FileText}
            tone="danger"
            title="PDF"
            subtitle="A report to send or print"
            onPress={() => exportAs("pdf")}
          />
          <ListRow
            icon={FileSpreadsheet}
            tone="success"
            title="Excel"
            subtitle="The data, to sort and calculate"
            onPress={() => exportAs("xlsx")}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
