import type { SiteRecord } from "@/types/records";
import { joinDetails } from "@/utils/text";

/** Returns a copy whose caption starts with `prefix`, for photos that a report shows apart from their subject. */
export function prefixCaption(
  attachment: SiteRecord<"attachment">,
  prefix: string | undefined,
): SiteRecord<"attachment"> {
  const caption = joinDetails(prefix, attachment.data.caption);
  return { ...attachment, data: { ...attachment.data, caption } };
}
