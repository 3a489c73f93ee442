import { getSiteDate, MS_PER_MINUTE } from "@taktwell/domain";

import { useNow } from "./useNow";
import { useSite } from "./useSite";

/** Returns the site's current date, as YYYY-MM-DD. */
export function useToday(): string {
  return getSiteDate(useNow(MS_PER_MINUTE), useSite().site.timezone);
}
