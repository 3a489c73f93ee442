import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import type { PageLayout, PdfPrinter } from "@/services/types";

const PAGE_RULE_PATTERN = /<style id="page-rule">[^<]*<\/style>/;

// Android reads margins from the CSS @page rule and iOS from the `margins`
// option. The rule is replaced on iOS so that the margin cannot apply twice.
function getPlatformOptions(
  html: string,
  { widthPt, marginPt }: PageLayout,
): FilePrintOptions {
  // Android's WebView would scale the report's text by the user's font size.
  if (Platform.OS !== "ios") return { html, textZoom: 100 };
  // WebKit prints 7% larger than the CSS sizes, unless it must shrink the page to fit its width.
  const widthRule = `<style>body { min-width: ${widthPt - 2 * marginPt}pt; }</style>`;
  return {
    html: html.replace(PAGE_RULE_PATTERN, widthRule),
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
