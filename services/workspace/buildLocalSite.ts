import { DEFAULT_SITE_SETTINGS } from "@taktwell/domain";

import type { StoredSite } from "@/services/database/siteRows";
import type { Services } from "@/services/types";
import { getCurrentInstant } from "@/utils/dates";

export interface NewSite {
  name: string;
  timezone: string;
  memberName: string;
}

/** Returns a local-only site whose one member is its owner. */
export function buildLocalSite(
  { hashing, clock }: Pick<Services, "hashing" | "clock">,
  { name, timezone, memberName }: NewSite,
): StoredSite {
  const memberId = hashing.createUuid();
  return {
    site: {
      ...DEFAULT_SITE_SETTINGS,
      id: hashing.createUuid(),
      name,
      timezone,
      createdAt: getCurrentInstant(clock),
      role: "owner",
      memberId,
      isShared: false,
    },
    members: [
      {
        id: memberId,
        name: memberName,
        email: null,
        role: "owner",
        removedAt: null,
      },
    ],
  };
}
