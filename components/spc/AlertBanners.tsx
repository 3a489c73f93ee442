import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner } from "@/components/ui/Banner";
import type { SpcSummaryDetail } from "@/services/tools/spc/spcDefinition";
import { formatCount } from "@/utils/numbers";

interface AlertBannersProps {
  detail: SpcSummaryDetail;
  onOpenAlerts(): void;
  onOpenSubgroup(subgroupId: string): void;
}

export function AlertBanners({
  detail,
  onOpenAlerts,
  onOpenSubgroup,
}: AlertBannersProps) {
  const { latestAlert, alertCount, incompleteCount, firstIncompleteId } =
    detail;
  const isLatestViolation = detail.sparkline.at(-1)?.isViolation;
  return (
    <>
      {latestAlert && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={
            alertCount > 1
              ? `Out of control: ${formatCount(alertCount, "alert")}`
              : "Out of control"
          }
          message={latestAlert.message}
          onPress={onOpenAlerts}
        />
      )}
      {!latestAlert && detail.baselineCount === null && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={
            isLatestViolation ? "Every alert is acknowledged" : "In control"
          }
        />
      )}
      {firstIncompleteId !== null && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(incompleteCount, "entry", "entries")} not on the chart`}
          message="The chart's type or size was changed on another phone."
          onPress={() => onOpenSubgroup(firstIncompleteId)}
        />
      )}
    </>
  );
}
