import { sortFindings } from "./calculateFindings";
import { reportInsufficientData } from "./findingText";
import type { Finding } from "./types";
import { writeCalculatedReply } from "./writeCalculatedReply";

const record = { type: "fmea", id: "record", title: "Gearbox" } as const;
const FINDING: Finding = {
  record,
  rule: "fmea_flagged",
  severity: "high",
  text: "RPN 120.",
  nextStep: "Act.",
};
const STATEMENT = { record, ...reportInsufficientData("No ratings.") };

it("lists each finding with its record and next step", () => {
  expect(writeCalculatedReply([FINDING], 1)).toBe(
    "1 finding in 1 record.\n\nGearbox: RPN 120.\nNext step: Act.",
  );
});

it("says how many findings were left out", () => {
  const paragraphs = writeCalculatedReply(
    Array<Finding>(20).fill(FINDING),
    2,
  ).split("\n\n");

  expect(paragraphs[0]).toBe(
    "20 findings in 2 records. These are the 12 most pressing.",
  );
  expect(paragraphs).toHaveLength(13);
});

it.each([
  [[], 0, "There are no records in this period."],
  [[], 3, "Nothing stands out in 3 records."],
  [
    [STATEMENT],
    3,
    "There is too little data in 1 of 3 records. Nothing stands out in the rest.\n\nGearbox: No ratings.",
  ],
  [[STATEMENT], 1, "There is too little data to tell.\n\nGearbox: No ratings."],
])(
  "makes a plain statement without a finding (%#)",
  (findings, recordCount, expectedReply) => {
    expect(writeCalculatedReply(findings, recordCount)).toBe(expectedReply);
  },
);

it("sorts by severity, with insufficient data last", () => {
  const infoFinding: Finding = { ...FINDING, severity: "info" };

  expect(sortFindings([STATEMENT, infoFinding, FINDING])).toEqual([
    FINDING,
    infoFinding,
    STATEMENT,
  ]);
});
