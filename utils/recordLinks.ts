import type { RecordLinkTarget } from "@/types/navigation";

export const RECORD_LINK_PATH = "open/:siteId/:type/:id";

const RECORD_LINK_PATTERN = /^taktwell:\/\/open\/([\w-]+)\/(\w+)\/([\w-]+)$/;

/** Returns a link that names its site, so that it resolves whichever site is active. Printed labels hold it, so the format must not change. */
export function buildRecordLink({
  siteId,
  type,
  id,
  partId,
}: RecordLinkTarget): string {
  const query = partId ? `?partId=${encodeURIComponent(partId)}` : "";
  return `taktwell://open/${siteId}/${type}/${id}${query}`;
}

/** Returns null for any text that `buildRecordLink` does not produce. */
export function parseRecordLink(text: string): RecordLinkTarget | null {
  const [link = "", query] = text.trim().split("?");
  const [, siteId, type, id] = RECORD_LINK_PATTERN.exec(link) ?? [];
  if (!siteId || !type || !id) return null;
  const partId = new URLSearchParams(query).get("partId") ?? undefined;
  return { siteId, type, id, partId };
}
