import { MS_PER_MINUTE } from "@taktwell/domain";

import { formatCountdown } from "./formatCountdown";

it.each([
  [419, "due in 6 h"],
  [119, "due in 119 min"],
  [0.5, "due in 1 min"],
  [-40, "40 min late"],
  [-4400, "3 days late"],
])("formats %d minutes as %s", (remainingMin, expectedText) => {
  expect(formatCountdown(remainingMin * MS_PER_MINUTE)).toBe(expectedText);
});
