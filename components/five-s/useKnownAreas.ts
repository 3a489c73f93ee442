import { getAreaKey, normalizeAreaName } from "@taktwell/domain";

import { useListLatestAuditsQuery } from "@/store/fiveSApi";

export function useKnownAreas() {
  const { data: latestAudits = [] } = useListLatestAuditsQuery();
  return {
    knownAreas: latestAudits
      .map(({ data }) => normalizeAreaName(data.area))
      .filter(Boolean),
    findLatestAudit: (area: string) =>
      latestAudits.find(
        ({ data }) => getAreaKey(data.area) === getAreaKey(area),
      ),
  };
}
