import { getContainmentDeadline } from "@taktwell/domain";

import type { RecordData } from "@/types/records";
import { formatDateTime } from "@/utils/dates";
import { formatNumber } from "@/utils/numbers";

import { getSourceName } from "./eightDDefinition";

/** Returns the header as the screen and the PDF show it. A missing value is an empty string. */
export function listHeaderFields(
  data: RecordData<"report_8d">,
  timeZone: string,
): { label: string; value: string }[] {
  const isComplaint = data.source === "customer";
  const formatOptionalInstant = (instant: string | null | undefined) =>
    instant ? formatDateTime(instant, timeZone) : "";
  return [
    { label: "Raised by", value: getSourceName(data) },
    isComplaint && {
      label: "Complaint reference",
      value: data.complaintReference ?? "",
    },
    { label: "Part", value: data.part ?? "" },
    { label: "Lots", value: data.lots ?? "" },
    {
      label: "Quantity",
      value:
        typeof data.quantity === "number" ? formatNumber(data.quantity) : "",
    },
    { label: "Received", value: formatOptionalInstant(data.receivedAt) },
    isComplaint && {
      label: "Containment due",
      value: formatOptionalInstant(getContainmentDeadline(data)),
    },
  ].filter((field) => field !== false);
}
