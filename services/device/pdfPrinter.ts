import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { PageLayout, PdfPrinter } from "@/services/types";

const PAGE_RULE_PATTERN = /<style id="page-rule">[^<]*<\/style>/;

// Android reads margins from the CSS @page rule and iOS from the `margins`
// option. The rule is removed on iOS so that the margin cannot apply twice.
function getPlatformOptions(
  html: string,
  { marginPt }: PageLayout,
): FilePrintOptions {
  if (Platform.OS !== "ios") return { html };
  return {
    html: html.replace(PAGE_RULE_PATTERN, ""),
    margins: {
      top: marginPt,
      right: marginPt,
      bottom: marginPt,
      left: marginPt,
    },
  };
}

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, layout) {
    const { uri } = await printToFileAsync({
      width: layout.widthPt,
      height: layout.heightPt,
      ...getPlatformOptions(html, layout),
    });
    return uri;
  },
};
