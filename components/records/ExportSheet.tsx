import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch } from "@/hooks/useStore";
import { useThemeColors } from "@/hooks/useThemeColors";
import { type ExportStep, shareExport } from "@/services/export/shareExport";
import type { Exportable, ExportFormat } from "@/services/export/types";
import { createExportContext } from "@/store/exportThunks";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

type ExportState =
  { status: "choosing" | "failed" } | { status: "building"; step: ExportStep };

interface ExportSheetProps {
  exportable: Exportable;
  onClose(): void;
}

/** The frame callback runs before the frame is drawn, and the timer after it. */
function waitForDraw(): Promise<void> {
  return new Promise((resolve) =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );
}

function ExportProgress({
  step: { label, number, stepCount },
  pictureCount,
}: {
  step: ExportStep;
  pictureCount: number;
}) {
  const colors = useThemeColors();
  const detail = joinDetails(
    `Step ${number} of ${stepCount}`,
    pictureCount > 0 && `${formatCount(pictureCount, "picture")} added`,
  );
  return (
    <View
      role="progressbar"
      aria-label={joinDetails(label, detail)}
      className="gap-3 px-4 py-8"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text weight="semibold" className="text-center">
        {label}…
      </Text>
      <ProgressBar ratio={number / (stepCount + 1)} />
      <Text variant="caption" className="text-center">
        {detail}
      </Text>
    </View>
  );
}

export function ExportSheet({ exportable, onClose }: ExportSheetProps) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: "choosing" });
  const [pictureCount, setPictureCount] = useState(0);

  async function exportAs(format: ExportFormat) {
    setPictureCount(0);
    try {
      const context = await dispatch(createExportContext(setPictureCount));
      await shareExport(services, exportable, format, context, (step) => {
        setState({ status: "building", step });
        return waitForDraw();
      });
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
        <ExportProgress step={state.step} pictureCount={pictureCount} />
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
