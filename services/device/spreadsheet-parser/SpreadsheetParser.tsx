import { File } from "expo-file-system";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";

import { ImportRefusal } from "@/services/import/ImportRefusal";
import type { SourceSheet } from "@/services/import/types";
import type { SpreadsheetParserProps } from "@/services/types";

import ParserPage from "./ParserPage";

const BASE64_CHUNK_LENGTH = 512 * 1024;
/** The web view has no event for a page that fails to load. */
export const LOAD_TIMEOUT_MS = 30_000;
const LOAD_FAILURE_MESSAGE =
  "The phone could not start reading this file. Pick it again, or split it into smaller files.";
const CRASH_MESSAGE =
  "The phone stopped reading this file, probably for lack of memory. Close other apps and pick it again, or split it.";

/** Hermes has one thread and no JIT compiler. A hidden web view has its own process, with one. */
export function SpreadsheetParser({
  request: { uri, format },
  onParse,
  onError,
}: SpreadsheetParserProps) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const base64 = useRef("");
  const sheets = useRef<SourceSheet[]>([]);

  useEffect(() => {
    if (hasLoaded) return undefined;
    const timer = setTimeout(
      () => onError(new ImportRefusal(LOAD_FAILURE_MESSAGE)),
      LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasLoaded, onError]);

  async function readChunk(chunkIndex: number): Promise<string> {
    // A page that reloads starts again from the first chunk.
    if (chunkIndex === 0) {
      setHasLoaded(true);
      sheets.current = [];
      base64.current = await new File(uri).base64();
    }
    const offset = chunkIndex * BASE64_CHUNK_LENGTH;
    return base64.current.slice(offset, offset + BASE64_CHUNK_LENGTH);
  }

  // Expo's default reloads the page, which would parse the same file without end.
  const reportCrash = () => onError(new ImportRefusal(CRASH_MESSAGE));

  return (
    <View
      aria-hidden
      style={{
        position: "absolute",
        width: 1,
        height: 1,
        opacity: 0,
        pointerEvents: "none",
      }}
    >
      <ParserPage
        dom={{
          onContentProcessDidTerminate: reportCrash,
          onRenderProcessGone: reportCrash,
        }}
        format={format}
        readChunk={readChunk}
        addSheet={async (sheet) => {
          sheets.current.push({ ...sheet, rows: [] });
        }}
        addRows={async (rows) => {
          sheets.current.at(-1)?.rows.push(...rows);
        }}
        finishJob={async () => onParse(sheets.current)}
        failJob={async (description, userMessage) =>
          onError(
            userMessage === null
              ? new Error(`runParseJob failed: ${description}`)
              : new ImportRefusal(userMessage),
          )
        }
      />
    </View>
  );
}
