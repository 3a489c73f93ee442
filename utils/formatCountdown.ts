import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@taktwell/domain";

import { formatCount } from "./numbers";

function formatLargestUnit(durationMs: number): string {
  if (durationMs >= 3 * MS_PER_DAY)
    return formatCount(Math.floor(durationMs / MS_PER_DAY), "day");
  if (durationMs >= 2 * MS_PER_HOUR)
    return `${Math.floor(durationMs / MS_PER_HOUR)} h`;
  return `${Math.max(1, Math.floor(durationMs / MS_PER_MINUTE))} min`;
}

/** "due in 6 h" or "40 min late". Rounds down, so that it never overstates the time left. */
export function formatCountdown(remainingMs: number): string {
  const durationText = formatLargestUnit(Math.abs(remainingMs));
  return remainingMs < 0 ? `${durationText} late` : `due in ${durationText}`;
}
