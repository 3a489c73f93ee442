import { THEMES } from "@/config/theme";
import type { PageLayout } from "@/services/types";

import { html, Markup } from "../html";
import { getPageLayout } from "./pageLayout";
import { type KeyValue, renderKeyValue, renderPill } from "./parts";
import { renderSignatures } from "./renderSignatures";
import { REPORT_CSS } from "./reportCss";
import type { DocumentControl, PdfDocument, ReportContext } from "./types";

const CSS_PIXELS_PER_POINT = 96 / 72;
const CONTENT_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const VIEWPORT_WIDTH_PATTERN = /content="width=\d+"/;
const READING_CSS = `html, html.compact { --gap: 8pt; font-size: 15px; background: ${THEMES.light.paper}; }
body { width: auto; padding: 12px; }
.columns { grid-auto-flow: row; }
main > .columns > div { min-height: 0; }
.report-header, .control { flex-wrap: wrap; }
.report-heading { flex-basis: 100%; }
.report-site { max-width: none; }
.control > div { min-width: 50%; }
.control > div + div { border-left: 0; }
section { margin-top: 14px; }
.signature-lines { height: auto; gap: 32px; padding-top: 32px; }`;

/** Reflows the HTML of `renderReport` into one column at the width of the screen. */
export function reflowReport(reportHtml: string): string {
  return reportHtml
    .replace(
      VIEWPORT_WIDTH_PATTERN,
      'content="width=device-width, initial-scale=1"',
    )
    .replace("</head>", `<style>${READING_CSS}</style></head>`);
}

// The PDF printer finds this element by its id, and removes it on iOS.
function renderPageRule(
  { widthPt, heightPt, marginPt }: PageLayout,
  control: ReportContext["control"],
): Markup {
  // The text goes into a CSS string, where HTML escaping does not apply.
  const reference = control
    ? `${control.number.replace(/[^\w -]/g, "")} · Revision ${control.revision}`
    : "Taktwell";
  const footerCss = `color: ${THEMES.light.textSecondary}; font: 7pt Inter, Roboto, Arial, sans-serif`;
  return new Markup(`<style id="page-rule">@page {
    size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt;
    @bottom-left { content: "${reference}"; ${footerCss} }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerCss} }
  }</style>`);
}

function renderStyles(
  { widthPt, marginPt }: PageLayout,
  extraCss = "",
): Markup {
  const previewCss = `@media screen {
    html { background: ${THEMES.light.border}; }
    body { width: ${widthPt}pt; padding: ${marginPt}pt; background: ${THEMES.light.paper}; }
  }`;
  return new Markup(`<style>${REPORT_CSS}\n${previewCss}\n${extraCss}</style>`);
}

function renderHeader(
  { title, subtitle }: PdfDocument,
  { siteName, logoDataUri }: ReportContext,
): Markup {
  return html`<header class="report-header">
    <div class="report-heading">
      <p class="label">${subtitle}</p>
      <h1>${title}</h1>
    </div>
    <div class="report-site">${siteName}</div>
    ${logoDataUri && html`<img class="report-logo" src="${logoDataUri}" alt="Logo" />`}
  </header>`;
}

function renderDocumentControl(control: DocumentControl): Markup {
  const entries: KeyValue[] = [
    { label: "Number", value: control.number },
    { label: "Revision", value: control.revision },
    {
      label: "Status",
      value: renderPill(control.status.label, control.status.tone),
    },
    { label: "Date", value: control.date },
    { label: "Prepared by", value: control.preparedBy },
    { label: "Approved by", value: control.approvedBy },
  ];
  return html`<dl class="control block">${entries.map(renderKeyValue)}</dl>`;
}

/** Returns the arguments of `PdfPrinter.printToFile`. */
export function renderReport(
  report: PdfDocument,
  context: ReportContext,
): { html: string; layout: PageLayout } {
  const { control, signatures = [] } = context;
  const layout = getPageLayout(report, context.paperSize);
  const viewportWidth = Math.ceil(layout.widthPt * CSS_PIXELS_PER_POINT);

  const page = html`<!doctype html>
    <html lang="en" class="${report.isCompact && "compact"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${viewportWidth}" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_POLICY}"
        />
        <title>${report.title}</title>
        ${renderPageRule(layout, control)}
        ${renderStyles(layout, report.extraCss)}
      </head>
      <body>
        ${renderHeader(report, context)}
        ${control && renderDocumentControl(control)}
        <main>${report.body}</main>
        ${signatures.length > 0 && renderSignatures(signatures, report.orientation)}
      </body>
    </html>`;
  return { html: page.source, layout };
}
