import { Mutex } from "async-mutex";
import { File, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";

import type { SharedFile, Sharing } from "@/services/types";

const FILE_TYPES: Record<SharedFile["fileType"], SharingOptions> = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  xlsx: {
    mimeType:
      "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
  },
  json: { mimeType: "application/json", UTI: "public.json" },
};

// Android rejects a share while another is open.
const shareSheetMutex = new Mutex();

async function writeExportFile({
  fileName,
  fileType,
  content,
}: SharedFile): Promise<File> {
  const extension = `.${fileType}`;
  const name = fileName.endsWith(extension) ? fileName : fileName + extension;
  const file = new File(Paths.cache, "exports", name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });

  if ("uri" in content) {
    await new File(content.uri).move(file, { overwrite: true });
    return file;
  }
  file.create({ overwrite: true });
  if ("base64" in content) file.write(content.base64, { encoding: "base64" });
  else file.write(content.text);
  return file;
}

export const sharing: Sharing = {
  shareFile: (sharedFile) =>
    shareSheetMutex.runExclusive(async () => {
      const file = await writeExportFile(sharedFile);
      await shareAsync(file.uri, FILE_TYPES[sharedFile.fileType]);
    }),
};
