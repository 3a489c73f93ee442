import { GAGE_STUDY_RANGES } from "@taktwell/domain";

import { formatNumber } from "@/utils/numbers";

import { ImportRefusal } from "../ImportRefusal";
import type { ImportTable, TableRow } from "../ImportTable";

export interface Observation {
  row: TableRow;
  columnIndex: number;
  operator: string;
  part: string;
  /** Null where only the order in the file tells the trial. */
  trial: string | null;
  /** Null for a cell that is empty or not a number; it still counts as a trial. */
  value: number | null;
}

const { parts, operators, trials } = GAGE_STUDY_RANGES;
const MAX_READING_COUNT = parts.max * operators.max * trials.max;
/** Leaves room for repeated rows, which are listed one by one. */
const MAX_OBSERVATION_COUNT = 4 * MAX_READING_COUNT;

const SUMMARY_LABEL = /^(part )?(average|avg|mean|range|total|sum|x ?-?bar)$/i;

/**
 * Returns one observation per reading cell. Of operator, part and trial, the one
 * without a column of its own is told by the header above each reading.
 */
export async function readObservations(
  table: ImportTable,
): Promise<Observation[]> {
  const readingColumns = table.getNumberedColumns("reading");
  const hasColumn = (fieldName: string) => table.getColumn(fieldName) >= 0;
  const { headers } = table.source;
  const hasOperatorHeaders = readingColumns.every(
    (index) => headers[index]?.group,
  );
  if (readingColumns.length === 0)
    throw new ImportRefusal("Choose the columns that hold the readings.");
  if (!hasColumn("operator") && !(hasOperatorHeaders && hasColumn("part"))) {
    throw new ImportRefusal("Choose the column that holds the operator.");
  }
  if (!hasColumn("part") && readingColumns.length === 1)
    throw new ImportRefusal("Choose the column that holds the part.");

  const observations: Observation[] = [];
  const labels = { operator: "", part: "" };
  await table.visitRows((row) => {
    const [operator = "", part = "", trial = ""] = [
      "operator",
      "part",
      "trial",
    ].map((name) => table.readText(row, name));
    if ([operator, part, trial].some((label) => SUMMARY_LABEL.test(label))) {
      return table.skipRow(row, null, "It holds a summary, not readings.");
    }
    const hasReading = readingColumns.some(
      (index) => table.readNumber(row, index) !== null,
    );
    if (!hasReading && part === "" && trial === "")
      return table.skipRow(row, null, "It has no readings.");
    // An empty operator or part repeats the one above, as merged cells do.
    labels.operator = operator || labels.operator;
    labels.part = part || labels.part;
    const missingName = (["operator", "part"] as const).find(
      (name) => hasColumn(name) && labels[name] === "",
    );
    if (missingName)
      return table.skipRow(
        row,
        table.getColumn(missingName),
        `It names no ${missingName}.`,
      );

    if (observations.length > MAX_OBSERVATION_COUNT) {
      throw new ImportRefusal(
        `A study holds at most ${formatNumber(MAX_READING_COUNT)} readings, and this file has more. Import one study at a time.`,
      );
    }
    for (const columnIndex of readingColumns) {
      const number = table.readNumber(row, columnIndex);
      if (number === null || Number.isNaN(number)) {
        const fault =
          number === null
            ? "The cell is empty"
            : `${table.quoteCell(row, columnIndex)} is not a number`;
        table.addNote(
          row,
          columnIndex,
          `${fault}, so this reading is still to be entered.`,
        );
      }
      observations.push({
        row,
        columnIndex,
        operator: hasColumn("operator")
          ? labels.operator
          : (headers[columnIndex]?.group ?? ""),
        part: hasColumn("part")
          ? labels.part
          : (headers[columnIndex]?.text ?? ""),
        trial: trial || null,
        value: Number.isNaN(number) ? null : number,
      });
    }
  });
  return observations;
}
