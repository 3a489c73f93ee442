import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "@/services/types";

export const documentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return {
      uri: asset.uri,
      name: asset.name,
      byteCount: asset.size ?? file.size,
      readBytes: () => file.bytes(),
    };
  },
};
