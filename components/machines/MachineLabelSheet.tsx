import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { ExportSheet } from "@/components/records/ExportSheet";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useThemeColors } from "@/hooks/useThemeColors";
import {
  createLabelsExport,
  getMachineLink,
  LABEL_ERROR_CORRECTION,
} from "@/services/export/machines/createLabelsExport";
import type { SiteRecord } from "@/types/records";

interface MachineLabelSheetProps {
  machine: SiteRecord<"machine">;
  onClose(): void;
}

export function MachineLabelSheet({
  machine,
  onClose,
}: MachineLabelSheetProps) {
  const colors = useThemeColors();
  const [isExporting, setIsExporting] = useState(false);
  if (isExporting) {
    return (
      <ExportSheet
        exportable={createLabelsExport([machine])}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="QR label"
      onClose={onClose}
      footer={
        <Button
          label="Print label"
          icon={Printer}
          onPress={() => setIsExporting(true)}
          className="flex-1"
        />
      }
    >
      <View className="items-center gap-1">
        <View
          accessible
          role="img"
          aria-label={`QR code of ${machine.data.name}`}
          className="mb-2 rounded-2xl border border-border bg-paper p-5"
        >
          <QRCode
            value={getMachineLink(machine)}
            ecl={LABEL_ERROR_CORRECTION}
            size={196}
            color={colors.ink}
            backgroundColor={colors.paper}
          />
        </View>
        <Text variant="heading" className="text-center">
          {machine.data.name}
        </Text>
        <Text color="textSecondary" className="text-center">
          A scan opens this page, also offline.
        </Text>
      </View>
    </Sheet>
  );
}
