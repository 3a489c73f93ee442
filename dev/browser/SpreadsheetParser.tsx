import { useEffect } from "react";

import { parseSheets } from "@/services/import/parseSheets";
import type { SpreadsheetParserProps } from "@/services/types";

/** Parses on the calling thread. A Web Worker would need a second copy of the Excel library. */
export function SpreadsheetParser({
  request: { bytes, format },
  onParse,
  onError,
}: SpreadsheetParserProps) {
  useEffect(() => {
    const timer = setTimeout(() => {
      try {
        onParse(parseSheets(bytes, format));
      } catch (error) {
        onError(error);
      }
    });
    return () => clearTimeout(timer);
  }, [bytes, format, onParse, onError]);
  return null;
}
