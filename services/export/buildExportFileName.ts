import type { SharedFile } from "@/services/types";

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;
// Path separators, URI syntax, characters that Windows refuses, control
// characters, direction overrides and unpaired surrogates.
const UNSAFE_CHARACTERS =
  /[/\\:*?"<>|#%[\]{}^`\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;

/** `["8D-2701-K7QM", "Burr on 3/4 flange"]` gives "8D-2701-K7QM Burr on 3 4 flange.pdf". */
export function buildExportFileName(
  nameParts: string[],
  fileType: SharedFile["fileType"],
): string {
  const text = nameParts
    .join(" ")
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/[\s.]{2,}|\s/g, " ")
    .trim();
  const name = [...text]
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join("")
    .replace(/^\.|[ .]$/g, "");
  return `${name || "Taktwell export"}.${fileType}`;
}
