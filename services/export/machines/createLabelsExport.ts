import { create as createQrCode } from "qrcode";

import { THEMES } from "@/config/theme";
import type { SiteRecord } from "@/types/records";
import { formatCount } from "@/utils/numbers";
import { buildRecordLink } from "@/utils/recordLinks";

import { html, type Markup } from "../html";
import type { Exportable } from "../types";

type Machine = SiteRecord<"machine">;

/** Level Q still decodes with about a quarter of the code scratched or soiled. */
export const LABEL_ERROR_CORRECTION = "Q";

/** The blank margin that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE = 4;

const { ink, paper, borderStrong, primary } = THEMES.light;

// Inline blocks, because print engines split grid and flex rows across pages.
const LABEL_CSS = `
main { font-size: 0; white-space: normal; }
.machine-label { display: inline-block; width: 48%; height: 204pt; margin: 10pt 1% 0; padding: 8pt 12pt; overflow: hidden; vertical-align: top;
  break-inside: avoid; border: 0.75pt dashed ${borderStrong}; border-radius: 8pt; font-size: 1rem; text-align: center; }
.machine-label svg { display: block; width: 136pt; height: 136pt; margin: 0 auto; }
.machine-label p { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.machine-name { font-size: 1.8rem; font-weight: 700; line-height: 1.3; }
.machine-name.long { font-size: 1.1rem; line-height: 2.1; }
.machine-hint { color: ${primary}; font-weight: 600; }`;
const MAX_LARGE_NAME_LENGTH = 22;

export function getMachineLink({ siteId, type, id }: Machine): string {
  return buildRecordLink({ siteId, type, id });
}

function renderQrCode(text: string): Markup {
  const { size, data } = createQrCode(text, {
    errorCorrectionLevel: LABEL_ERROR_CORRECTION,
  }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : "",
  ).join("");
  const edge = size + 2 * QUIET_ZONE;
  return html`<svg
    viewBox="${-QUIET_ZONE} ${-QUIET_ZONE} ${edge} ${edge}"
    style="background: ${paper}"
    shape-rendering="crispEdges"
  >
    <path d="${path}" fill="${ink}" />
  </svg>`;
}

function renderLabel(machine: Machine): Markup {
  const { name, area } = machine.data;
  const isLong = name.length > MAX_LARGE_NAME_LENGTH;
  return html`<div class="machine-label">
    <p class="machine-name ${isLong && "long"}">${name}</p>
    <p class="muted">${area || "\u00A0"}</p>
    ${renderQrCode(getMachineLink(machine))}
    <p class="machine-hint">Scan to open in Taktwell</p>
  </div>`;
}

/** The PDF holds six labels a page. The workbook holds their links, for a label printer's own software. */
export function createLabelsExport(machines: Machine[]): Exportable {
  const [firstMachine] = machines;
  const title =
    firstMachine && machines.length === 1
      ? firstMachine.data.name
      : formatCount(machines.length, "machine");
  return {
    fileNameParts: ["Labels", title],
    buildPdf: () => ({
      title,
      subtitle: "Machine labels",
      orientation: "portrait",
      body: machines.map(renderLabel),
      extraCss: LABEL_CSS,
    }),
    buildSheets: () => [
      {
        name: "Labels",
        columns: [
          { header: "Machine", type: "text", width: 28 },
          { header: "Area", type: "text", width: 24 },
          { header: "QR code text", type: "text", width: 100 },
        ],
        rows: machines.map((machine) => [
          machine.data.name,
          machine.data.area,
          getMachineLink(machine),
        ]),
      },
    ],
  };
}
