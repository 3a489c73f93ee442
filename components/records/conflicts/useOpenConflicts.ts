import { useSite } from "@/hooks/useSite";
import type { OpenConflict } from "@/services/sync/syncOverview";
import { useListOpenConflictsQuery } from "@/store/syncApi";

/** Returns the open conflicts of the whole site. */
export function useOpenConflicts(): OpenConflict[] {
  const { site } = useSite();
  const { currentData: conflicts = [] } = useListOpenConflictsQuery(site.id, {
    skip: !site.isShared,
  });
  return conflicts;
}
