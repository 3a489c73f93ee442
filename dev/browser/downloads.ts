import type { PdfPrinter, SharedFile, Sharing } from "@/services/types";

/** A page cannot write a PDF, so the "file" is the report's HTML. */
export const pdfPrinter: PdfPrinter = {
  printToFile: async (html) =>
    URL.createObjectURL(new Blob([html], { type: "text/html;charset=utf-8" })),
};

function createContentUrl(content: SharedFile["content"]): string {
  if ("uri" in content) return content.uri;
  const part =
    "text" in content
      ? content.text
      : Uint8Array.from(atob(content.base64), (character) =>
          character.charCodeAt(0),
        );
  return URL.createObjectURL(new Blob([part]));
}

/** Downloads the file. A report named `<name>.pdf` arrives as `<name>.html`. */
export const sharing: Sharing = {
  async shareFile({ fileName, fileType, content }) {
    const baseName = fileName.replace(new RegExp(`\\.${fileType}$`), "");
    const link = document.createElement("a");
    link.href = createContentUrl(content);
    link.download = `${baseName}.${fileType === "pdf" ? "html" : fileType}`;
    link.click();
  },
};
