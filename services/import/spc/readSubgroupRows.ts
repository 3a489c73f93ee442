import { MAX_SPC_MAGNITUDE } from "@taktwell/domain";

import { visitWithYields } from "@/utils/yielding";

import { createInstantResolver } from "../dateCells";
import type { ImportTable, TableRow } from "../ImportTable";

export interface SubgroupRow {
  row: TableRow;
  label: string;
  /** Null in a file without dates. */
  timeMs: number | null;
  /** The readings, or the defect count and the sample size. */
  numbers: number[];
  /** The row is already listed as skipped; it keeps its index so that later subgroups do not shift. */
  isFaulty: boolean;
}

function readNumbers(
  table: ImportTable,
  row: TableRow,
  columnIndices: number[],
): number[] | null {
  const numbers: number[] = [];
  for (const columnIndex of columnIndices) {
    const number = table.readNumber(row, columnIndex);
    if (number === null || !(Math.abs(number) <= MAX_SPC_MAGNITUDE)) {
      table.skipRow(
        row,
        columnIndex,
        number === null
          ? "The cell is empty."
          : `${table.quoteCell(row, columnIndex)} is not a usable number.`,
      );
      return null;
    }
    numbers.push(number);
  }
  return numbers;
}

async function hasDatedTimes(table: ImportTable): Promise<boolean> {
  let hasDate = false;
  await visitWithYields(table.source.rows, (row) => {
    const text = table.readText(row, "time");
    hasDate ||= text !== "" && table.parseDate(text) !== null;
  });
  return hasDate;
}

/** An empty date or label repeats the one above, as merged cells do. */
export async function readSubgroupRows(
  table: ImportTable,
  numberColumns: number[],
  timeZone: string,
): Promise<SubgroupRow[]> {
  const resolveInstant = createInstantResolver(timeZone);
  const { rows } = table.source;
  const dateColumn = table.getColumn(
    table.getColumn("date") >= 0 ? "date" : "time",
  );
  // A column of times alone cannot date a subgroup.
  const hasDates = table.getColumn("date") >= 0 || (await hasDatedTimes(table));
  if (dateColumn >= 0 && !hasDates && rows[0]) {
    table.addNote(
      rows[0],
      dateColumn,
      "This column has no dates, so the rows are dated today, in file order.",
    );
  }

  const subgroupRows: SubgroupRow[] = [];
  let dateText = "";
  await table.visitRows((row) => {
    const above = subgroupRows.at(-1);
    const [ownDateText, timeText] = [
      table.readText(row, "date"),
      table.readText(row, "time"),
    ];
    dateText = ownDateText || dateText;
    const date =
      table.parseDate(timeText) ??
      table.parseDate(`${dateText} ${timeText}`.trim());
    const isUndated =
      ownDateText === "" && timeText === "" && above !== undefined;
    const timeMs = isUndated ? above.timeMs : date && resolveInstant(date);

    const numbers = readNumbers(table, row, numberColumns);
    const hasInvalidDate = hasDates && timeMs === null;
    if (numbers && hasInvalidDate)
      table.skipRow(
        row,
        dateColumn,
        `“${`${dateText} ${timeText}`.trim()}” is not a date and time.`,
      );
    const label = table.readText(row, "label") || (above?.label ?? "");
    subgroupRows.push({
      row,
      label,
      timeMs,
      numbers: numbers ?? [],
      isFaulty: !numbers || hasInvalidDate,
    });
  });
  return subgroupRows;
}
