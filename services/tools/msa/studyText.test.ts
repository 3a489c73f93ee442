import { formatGagePercent } from "./studyText";

it.each([
  [22.93, "22.9%"],
  [9.96, "9.96%"],
  [30.004, "30.004%"],
])(
  "shows %d with enough digits to agree with its verdict",
  (percent, expected) => {
    expect(formatGagePercent(percent)).toBe(expected);
  },
);
