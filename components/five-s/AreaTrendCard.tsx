import { ResponsiveChart } from "@/components/charts/ResponsiveChart";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { buildAreaTrend } from "@/services/tools/five-s/auditCharts";
import type { AssessedAudit } from "@/services/tools/five-s/auditHistory";
import { describeAuditTrend } from "@/services/tools/five-s/auditText";
import { formatCount } from "@/utils/numbers";

/** `audits` are finished ones, oldest first. Fewer than two show nothing. */
export function AreaTrendCard({ audits }: { audits: AssessedAudit[] }) {
  if (audits.length < 2) return null;
  return (
    <Card
      title="Trend of this area"
      accessory={
        <Text variant="caption">{formatCount(audits.length, "audit")}</Text>
      }
    >
      <ResponsiveChart
        buildDrawing={(width) => buildAreaTrend(audits, width)}
        accessibilityLabel={describeAuditTrend(audits)}
      />
    </Card>
  );
}
