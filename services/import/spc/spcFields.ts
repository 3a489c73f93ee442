import { MAX_SUBGROUP_SIZE } from "@taktwell/domain";

import { getCellText } from "../cells";
import {
  listSampleRows,
  READING_WORD,
  suggestReadingColumns,
} from "../suggestReadingColumns";
import type { ImportField, ImportSettings, SourceSheet } from "../types";

export const SPC_FIELDS: ImportField[] = [
  {
    name: "reading",
    label: "Reading",
    valueType: "number",
    isRepeatable: true,
    pattern: new RegExp(
      `^((measured )?${READING_WORD}|x|((${READING_WORD}|[xmnsv]|sample|piece|pc|part|unit|teil) ?(no )?)?\\d{1,2})$`,
    ),
  },
  {
    name: "date",
    label: "Date, or date and time",
    valueType: "date",
    pattern:
      /^((sample|inspection) )?(date|datum|fecha|timestamp|date ?(and )?time|taken at|measured at)$/,
  },
  {
    name: "time",
    label: "Time",
    valueType: "date",
    pattern: /^(time|time of day|zeit|uhrzeit|heure|hora)$/,
  },
  {
    name: "label",
    label: "Subgroup label",
    valueType: "text",
    pattern:
      /^(sub ?groups?|group|samples?|sg|stichprobe|echantillon|muestra)( (no|nr|id|number|label))?$/,
  },
  {
    name: "lot",
    label: "Lot",
    valueType: "text",
    pattern: /^(lot|batch|charge|lote)( (no|nr|id|number|code))?$/,
  },
  {
    name: "defectCount",
    label: "Defect count",
    valueType: "number",
    pattern:
      /^((number|no) of )?(defects?|defectives?|defective parts|rejects?|nonconform\w+|defect count)$/,
  },
  {
    name: "sampleSize",
    label: "Sample size",
    valueType: "number",
    pattern: /^(sample size|size|n|((parts|units) )?inspected)$/,
  },
  {
    name: "note",
    label: "Note",
    valueType: "text",
    pattern: /^(notes?|comments?|remarks?|bemerkung)$/,
  },
  {
    name: "exclusionReason",
    label: "Reason to exclude",
    valueType: "text",
    pattern: /^excluded because$/,
  },
];

/** Single readings that share their time in equal runs are subgroups of that size. */
function suggestSubgroupSize(
  settings: ImportSettings,
  sheet: SourceSheet,
): number | undefined {
  const timeColumns = ["date", "time"].map((name) =>
    settings.mapping.indexOf(name),
  );
  const times = listSampleRows(settings, sheet).map((row) =>
    timeColumns.map((index) => getCellText(row[index])).join(),
  );
  const runLength = times.findIndex((time) => time !== times[0]);
  const hasEqualRuns = times.every(
    (time, index) => (time === times[index - 1]) === index % runLength > 0,
  );
  return runLength > 0 && runLength <= MAX_SUBGROUP_SIZE && hasEqualRuns
    ? runLength
    : undefined;
}

export function refineSpcSettings(
  settings: ImportSettings,
  sheet: SourceSheet,
): ImportSettings {
  return {
    ...suggestReadingColumns(settings, sheet),
    subgroupSize: suggestSubgroupSize(settings, sheet),
  };
}
