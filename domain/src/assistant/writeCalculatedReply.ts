import { hasSufficientData } from "./calculateFindings";
import { formatQuantity } from "./findingText";
import { type Finding, MAX_FINDING_COUNT } from "./types";

function writeSummary(findings: Finding[], recordCount: number): string {
  if (recordCount === 0) return "There are no records in this period.";
  const records = formatQuantity(recordCount, "record");
  if (findings.length === 0) return `Nothing stands out in ${records}.`;
  const findingCount = findings.filter(hasSufficientData).length;
  if (findingCount === 0) {
    const unjudgedCount = new Set(findings.map(({ record }) => record.id)).size;
    return unjudgedCount === recordCount
      ? "There is too little data to tell."
      : `There is too little data in ${unjudgedCount} of ${records}. Nothing stands out in the rest.`;
  }
  const summary = `${formatQuantity(findingCount, "finding")} in ${records}.`;
  return findingCount > MAX_FINDING_COUNT
    ? `${summary} These are the ${MAX_FINDING_COUNT} most pressing.`
    : summary;
}

/** The first line is a summary; one paragraph per finding follows. `findings` must be sorted. */
export function writeCalculatedReply(
  findings: Finding[],
  recordCount: number,
): string {
  const paragraphs = findings
    .slice(0, MAX_FINDING_COUNT)
    .map(
      ({ record, text, nextStep }) =>
        `${record.title}: ${text}${nextStep ? `\nNext step: ${nextStep}` : ""}`,
    );
  return [writeSummary(findings, recordCount), ...paragraphs].join("\n\n");
}
