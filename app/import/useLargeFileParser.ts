import { useState } from "react";

import type { ParseRequest, SourceSheet } from "@/services/import/types";
import type { SpreadsheetParserProps } from "@/services/types";

export class ParseCancellation extends Error {}

/** The screen mounts `Services.SpreadsheetParser` with `parserProps` while they are set. */
export function useLargeFileParser() {
  const [parserProps, setParserProps] = useState<SpreadsheetParserProps | null>(
    null,
  );

  return {
    parserProps,
    parseLargeFile: (request: ParseRequest) =>
      new Promise<SourceSheet[]>((onParse, onError) =>
        setParserProps({ request, onParse, onError }),
      ).finally(() => setParserProps(null)),
    /** Makes `parseLargeFile` reject with `ParseCancellation`. */
    cancelParse: () => parserProps?.onError(new ParseCancellation()),
  };
}
