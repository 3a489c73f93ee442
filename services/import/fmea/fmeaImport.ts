import {
  calculateRevisedRpn,
  calculateRpn,
  MAX_RATING,
  MIN_RATING,
} from "@taktwell/domain";

import type { NewRecord, RecordData } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { ImportRefusal } from "../ImportRefusal";
import type { ImportTable, TableRow } from "../ImportTable";
import type { ImportKind } from "../types";
import { FMEA_FIELDS } from "./fmeaFields";
import { createActionReader, findExportedActions } from "./readRowActions";

type RowData = RecordData<"fmea_row">;

const SAMPLE_COUNT = 3;
const TITLE_LABEL =
  /^(title|subject|(fmea|process|product|part|item)( name| title)?)$/i;

function readRating(
  table: ImportTable,
  row: TableRow,
  fieldName: string,
): number | null {
  const columnIndex = table.getColumn(fieldName);
  const rating = table.readNumber(row, columnIndex);
  if (
    rating === null ||
    (Number.isInteger(rating) && rating >= MIN_RATING && rating <= MAX_RATING)
  )
    return rating;
  table.addNote(
    row,
    columnIndex,
    `Left empty: ${table.quoteCell(row, columnIndex)} is not a rating from ${MIN_RATING} to ${MAX_RATING}.`,
  );
  return null;
}

function readRowData(table: ImportTable, row: TableRow): RowData {
  return {
    item: table.readText(row, "item"),
    failureMode: table.readText(row, "failureMode"),
    effect: table.readText(row, "effect"),
    severity: readRating(table, row, "severity"),
    cause: table.readText(row, "cause"),
    occurrence: readRating(table, row, "occurrence"),
    control: table.readText(row, "control"),
    detection: readRating(table, row, "detection"),
    revisedSeverity: readRating(table, row, "revisedSeverity"),
    revisedOccurrence: readRating(table, row, "revisedOccurrence"),
    revisedDetection: readRating(table, row, "revisedDetection"),
  };
}

/** An FMEA is a tree from item to control: a row that starts deeper continues the branch above. */
function fillDown(data: RowData, above: RowData): RowData {
  const item = data.item || above.item;
  if (data.failureMode !== "" || item !== above.item) return { ...data, item };
  const continued = { ...data, item, failureMode: above.failureMode };
  if (data.effect !== "") return continued;
  const sameEffect = {
    ...continued,
    effect: above.effect,
    severity: data.severity ?? above.severity,
  };
  if (data.cause !== "") return sameEffect;
  return {
    ...sameEffect,
    cause: above.cause,
    occurrence: data.occurrence ?? above.occurrence,
  };
}

function compareRpn(
  table: ImportTable,
  row: TableRow,
  fieldName: string,
  rpn: number | null,
): void {
  const columnIndex = table.getColumn(fieldName);
  const fileRpn = table.readNumber(row, columnIndex);
  // A spreadsheet's formula gives 0 for a row that is not rated yet.
  if (fileRpn === null || fileRpn === (rpn ?? 0)) return;
  const result = rpn === null ? "a rating is missing" : `S × O × D is ${rpn}`;
  table.addNote(
    row,
    columnIndex,
    `The file says ${table.quoteCell(row, columnIndex)}, but ${result}.`,
  );
}

function isBlank({ item, ...data }: RowData): boolean {
  return Object.values(data).every((value) => value === "" || value === null);
}

export const fmeaImport: ImportKind = {
  fields: FMEA_FIELDS,

  async buildContent(table, context) {
    if (table.getColumn("failureMode") < 0)
      throw new ImportRefusal("Choose the column that holds the failure mode.");
    const rootId = context.createId();
    const isOwnExport = findExportedActions(table) !== null;
    const shouldFillDown =
      !isOwnExport && table.source.settings.shouldFillDown !== false;
    const readActions = createActionReader(table, context);
    const rows: RowData[] = [];
    const children: NewRecord[] = [];

    await table.visitRows((row) => {
      const ownData = readRowData(table, row);
      const actions = readActions(
        row,
        table.readText(row, "action"),
        table.readText(row, "actionTaken"),
      );
      if (isBlank(ownData) && actions.length === 0 && !isOwnExport) {
        return table.skipRow(
          row,
          null,
          "It has no failure mode, effect, cause or rating.",
        );
      }
      const above = rows.at(-1);
      const data = {
        ...(shouldFillDown && above ? fillDown(ownData, above) : ownData),
        position: rows.length,
      };
      compareRpn(table, row, "rpn", calculateRpn(data));
      compareRpn(table, row, "revisedRpn", calculateRevisedRpn(data));
      const id = context.createId();
      rows.push(data);
      children.push(
        { type: "fmea_row", id, parentId: rootId, data },
        ...actions.map((action): NewRecord => ({
          type: "action",
          parentId: id,
          data: action,
        })),
      );
    });
    if (rows.length === 0)
      throw new ImportRefusal("There are no failure modes below the header.");

    const actionCount = children.length - rows.length;
    const title =
      table.findLabelledText(TITLE_LABEL) || table.getDefaultTitle();
    return {
      rootId,
      records: [
        {
          type: "fmea",
          id: rootId,
          data: { title, scope: table.findLabelledText(/^scope$/i) },
        },
        ...children,
      ],
      countText: joinDetails(
        formatCount(rows.length, "failure mode"),
        actionCount > 0 && formatCount(actionCount, "action"),
      ),
      samples: rows.slice(0, SAMPLE_COUNT).map((data) => ({
        title: data.failureMode || "Unnamed failure mode",
        detail: joinDetails(
          data.item,
          `S ${data.severity ?? "–"}, O ${data.occurrence ?? "–"}, D ${data.detection ?? "–"}`,
          `RPN ${calculateRpn(data) ?? "–"}`,
        ),
      })),
    };
  },
};
