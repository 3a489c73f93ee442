import timeZoneDescriptions from "@/config/timeZones.json";

/** "America/Los_Angeles" gives "Los Angeles". */
function getTimeZoneLabel(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/**
 * The list is bundled, because Hermes cannot enumerate time zones.
 * `currentTimeZone` comes first, also when it is an alias that the list lacks.
 */
export function listTimeZoneOptions(currentTimeZone: string) {
  const descriptionByZone = new Map(Object.entries(timeZoneDescriptions));
  const otherZones = [...new Set([...descriptionByZone.keys(), "UTC"])]
    .filter((zone) => zone !== currentTimeZone)
    .sort((first, second) =>
      getTimeZoneLabel(first) < getTimeZoneLabel(second) ? -1 : 1,
    );
  return [currentTimeZone, ...otherZones].map((zone) => ({
    value: zone,
    label: getTimeZoneLabel(zone),
    description: descriptionByZone.get(zone),
  }));
}
