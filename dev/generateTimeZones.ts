import { writeFileSync } from "node:fs";

import { rawTimeZones } from "@vvo/tzdb";

// The picker needs a quarter of the package's data, so the app bundles only that.
const descriptionByZone = Object.fromEntries(
  rawTimeZones.map(({ name, countryName, alternativeName, mainCities }) => [
    name,
    `${countryName} · ${alternativeName} · ${mainCities.join(", ")}`,
  ]),
);

writeFileSync(
  "config/timeZones.json",
  `${JSON.stringify(descriptionByZone, null, 2)}\n`,
);
