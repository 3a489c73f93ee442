import { countColumns } from "./cells";
import {
  readColumnHeaders,
  suggestHeader,
  suggestMapping,
} from "./suggestHeader";
import type {
  HeaderPosition,
  ImportKind,
  ImportSettings,
  SourceFile,
} from "./types";

interface SettingsChoice {
  sheetIndex?: number;
  header?: HeaderPosition;
}

/** Suggests whatever `choice` leaves open. */
export function suggestSettings(
  file: SourceFile,
  kind: ImportKind,
  choice: SettingsChoice = {},
): ImportSettings {
  const suggestions = file.sheets.map(({ rows }) =>
    suggestHeader(rows, kind.fields),
  );
  const matchCounts = suggestions.map(({ matchCount }) => matchCount);
  const sheetIndex =
    choice.sheetIndex ?? matchCounts.indexOf(Math.max(...matchCounts));
  const sheet = file.sheets[sheetIndex];
  const header = choice.header ?? suggestions[sheetIndex]?.position;
  if (!sheet || !header) {
    throw new RangeError(
      `sheetIndex must be below ${file.sheets.length}, received ${sheetIndex}`,
    );
  }
  const headers = readColumnHeaders(
    sheet.rows,
    header,
    countColumns(sheet.rows),
  );
  const settings = {
    sheetIndex,
    header,
    mapping: suggestMapping(headers, kind.fields),
  };
  return kind.refineSettings?.(settings, sheet) ?? settings;
}
