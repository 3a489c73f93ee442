import Printer from "lucide-react-native/icons/printer";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useState } from "react";
import { View } from "react-native";

import { ExportSheet } from "@/components/records/ExportSheet";
import { Chip } from "@/components/ui/Chip";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { createLabelsExport } from "@/services/export/machines/createLabelsExport";
import type { SiteRecord } from "@/types/records";

export function LabelButtons({
  machines,
}: {
  machines: SiteRecord<"machine">[];
}) {
  const navigation = useAppNavigation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <View className="-mb-1 flex-row flex-wrap gap-x-2">
      <Chip
        label="Scan a label"
        icon={ScanLine}
        onPress={() => navigation.navigate("Scan")}
      />
      <Chip
        label="Print labels"
        icon={Printer}
        onPress={() => setIsExporting(true)}
      />
      {isExporting && (
        <ExportSheet
          exportable={createLabelsExport(machines)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </View>
  );
}
