import { canEditRecords } from "@taktwell/domain";
import { createContext } from "react";

import type { StoredSite } from "@/services/database/siteRows";

import { useRequiredContext } from "./useRequiredContext";

/** Provided around every screen that needs an active site. */
export const SiteContext = createContext<StoredSite | null>(null);

export function useSite() {
  const { site, members } = useRequiredContext(SiteContext, "SiteContext");
  return {
    site,
    /** Includes removed members, to whom records may still refer. */
    members,
    canEdit: canEditRecords(site.role),
    getMemberName: (memberId: string | null | undefined) =>
      members.find(({ id }) => id === memberId)?.name ?? "Former member",
  };
}
