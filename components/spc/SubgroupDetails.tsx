import { getSpcChartType } from "@taktwell/domain";
import type { SpcPoint } from "@taktwell/domain";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { Banner } from "@/components/ui/Banner";
import { ReadOnlyField } from "@/components/ui/fields/FieldFrame";
import { useSite } from "@/hooks/useSite";
import { createSpcFormatter } from "@/services/tools/spc/createSpcFormatter";
import {
  describeSpecification,
  describeViolations,
} from "@/services/tools/spc/spcText";
import type { Characteristic, Subgroup } from "@/services/tools/spc/types";
import { formatDateTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

interface SubgroupDetailsProps {
  characteristic: Characteristic;
  subgroup: Subgroup;
  /** Null for a subgroup that does not fit the chart. */
  point: SpcPoint | null;
}

export function SubgroupDetails({
  characteristic,
  subgroup,
  point,
}: SubgroupDetailsProps) {
  const { site, getMemberName } = useSite();
  const { values, lot, note, exclusionReason, acknowledgement } = subgroup.data;
  const formatter = createSpcFormatter(characteristic.data, [subgroup.data]);
  return (
    <>
      {!point && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="This does not fit the chart's type or size, so it is not plotted."
        />
      )}
      {point && point.violations.length > 0 && (
        <Banner
          tone={point.hasOpenAlert ? "danger" : "neutral"}
          icon={TriangleAlert}
          message={describeViolations(
            getSpcChartType(characteristic.data),
            point.violations,
          )}
        />
      )}
      {point?.isOutOfSpecification && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`A reading is outside the specification of ${describeSpecification(characteristic.data)}.`}
        />
      )}
      <ReadOnlyField
        label={values.length > 0 ? "Readings" : "Count"}
        text={formatter.describeMeasurement(subgroup.data)}
      />
      {point && (
        <ReadOnlyField
          label="Plotted"
          text={formatter.describeStatistics(point)}
        />
      )}
      {!!lot && <ReadOnlyField label="Lot" text={lot} />}
      {!!note && <ReadOnlyField label="Note" text={note} />}
      {!!exclusionReason && (
        <ReadOnlyField
          label="Excluded from the limits"
          text={exclusionReason}
        />
      )}
      {acknowledgement && (
        <ReadOnlyField
          label={joinDetails(
            "Cause",
            getMemberName(acknowledgement.memberId),
            formatDateTime(acknowledgement.acknowledgedAt, site.timezone),
          )}
          text={acknowledgement.cause}
        />
      )}
      <ReadOnlyField
        label="Entered by"
        text={getMemberName(subgroup.createdBy)}
      />
    </>
  );
}
