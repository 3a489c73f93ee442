import { getAreaKey } from "@taktwell/domain";

import type { SiteRecord } from "@/types/records";

/** The lower bound of an area's sort keys. An area key never contains the separator. */
export function getAreaSortKeyPrefix(area: string): string {
  return `${getAreaKey(area)}\n`;
}

/** Orders audits by area and then by date, so that an area's history is one index range. */
export function getAuditSortKey({
  data,
  createdAt,
}: SiteRecord<"audit_5s">): string {
  return `${getAreaSortKeyPrefix(data.area)}${data.date} ${new Date(createdAt).toISOString()}`;
}
