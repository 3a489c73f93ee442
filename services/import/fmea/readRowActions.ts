import { isJsonEqual } from "@taktwell/domain";

import type { RecordData } from "@/types/records";
import { joinDetails, toSearchText } from "@/utils/text";

import { getCellText } from "../cells";
import { createInstantResolver } from "../dateCells";
import type { ImportTable, TableRow } from "../ImportTable";
import type { Cell, ImportContext } from "../types";

const NO_ACTION = /^(none( required)?|no|n\/?a|nil|keine|[-–—/]+)\.?$/i;
const EXPORTED_ACTION_HEADERS = [
  "Action",
  "For",
  "Owner",
  "Due",
  "Status",
  "Done",
  "Note",
];

type Action = RecordData<"action">;

/** Returns the rows of the Actions sheet of a Taktwell export; null for any other file. */
export function findExportedActions({ source }: ImportTable): Cell[][] | null {
  const sheet = source.file.sheets.find(({ rows }) =>
    isJsonEqual(rows[0], EXPORTED_ACTION_HEADERS),
  );
  return sheet ? sheet.rows.slice(1) : null;
}

/** Returns a function to call once for each row, in file order. */
export function createActionReader(
  table: ImportTable,
  { members, timeZone }: ImportContext,
) {
  const exportedActions = findExportedActions(table) ?? [];
  const resolveInstant = createInstantResolver(timeZone);
  const findMemberId = (name: string) =>
    members.find((member) => toSearchText(member.name) === toSearchText(name))
      ?.id ?? null;

  function parseDueDate(text: string): string | null {
    const date = table.parseDate(text);
    return date && new Date(date.wallClockMs).toISOString().slice(0, 10);
  }

  function toExportedAction(cells: Cell[]): Action {
    const [
      text = "",
      ,
      owner = "",
      due = "",
      status,
      done = "",
      doneNote = "",
    ] = cells.map(getCellText);
    const doneDate = table.parseDate(done);
    return {
      text,
      ownerId: findMemberId(owner),
      due: parseDueDate(due),
      status: status === "Done" ? "done" : "open",
      doneAt: doneDate && new Date(resolveInstant(doneDate)).toISOString(),
      doneNote,
    };
  }

  /** An export joins a row's actions with line breaks, and lists them in the same order. */
  function takeExportedActions(cellText: string): Action[] | null {
    let joinedText = "";
    for (
      let count = 1;
      count <= exportedActions.length && joinedText.length < cellText.length;
      count += 1
    ) {
      joinedText =
        `${joinedText}\n${getCellText(exportedActions[count - 1]?.[0])}`.trimStart();
      if (joinedText === cellText)
        return exportedActions.splice(0, count).map(toExportedAction);
    }
    return null;
  }

  return (
    row: TableRow,
    recommendedText: string,
    takenText: string,
  ): Action[] => {
    const [text] = [recommendedText, takenText].filter(
      (candidate) => candidate !== "" && !NO_ACTION.test(candidate),
    );
    if (text === undefined) return [];
    const exported = takeExportedActions(text);
    if (exported) return exported;

    const ownerName = table.readText(row, "actionOwner");
    const ownerId = findMemberId(ownerName);
    const dueText = table.readText(row, "actionDue");
    const due = parseDueDate(dueText);
    const isDone = takenText !== "" && !NO_ACTION.test(takenText);
    return [
      {
        // An owner who is not a member, and a due date that is not a date, stay as text.
        text: joinDetails(
          text,
          ownerId === null && ownerName,
          due === null && dueText,
        ),
        ownerId,
        due,
        status: isDone ? "done" : "open",
        doneNote: isDone && takenText !== text ? takenText : "",
      },
    ];
  };
}
