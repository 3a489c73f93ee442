import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ReadOnlyField } from "@/components/ui/fields/FieldFrame";
import { getRecordNumber } from "@/config/tools";
import { useSite } from "@/hooks/useSite";
import { listHeaderFields } from "@/services/tools/eight-d/listHeaderFields";
import type { SiteRecord } from "@/types/records";

import { EightDDetailsSheet } from "./EightDDetailsSheet";

interface HeaderCardProps {
  report: SiteRecord<"report_8d">;
  isEditable: boolean;
}

export function HeaderCard({ report, isEditable }: HeaderCardProps) {
  const { site } = useSite();
  const [editedReport, setEditedReport] = useState<typeof report | null>(null);
  const fields = [
    { label: "Report number", value: getRecordNumber(report) },
    ...listHeaderFields(report.data, site.timezone),
  ];
  return (
    <Card title={report.data.title}>
      <View className="flex-row flex-wrap gap-y-3">
        {fields.map(({ label, value }) => (
          <ReadOnlyField
            key={label}
            label={label}
            text={value}
            className="w-1/2 pr-2"
          />
        ))}
      </View>
      {isEditable && (
        <Button
          label="Edit details"
          variant="secondary"
          size="compact"
          onPress={() => setEditedReport(report)}
        />
      )}
      {editedReport && (
        <EightDDetailsSheet
          report={editedReport}
          onClose={() => setEditedReport(null)}
        />
      )}
    </Card>
  );
}
