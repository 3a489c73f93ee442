import { THEMES } from "@/config/theme";
import { getSignatureStatus } from "@/services/tools/getSignatureStatus";
import {
  describeLockout,
  formatLockOwners,
} from "@/services/tools/loto/describeLockout";
import {
  getLockoutState,
  listStateRecords,
  type RunTree,
} from "@/services/tools/loto/getLockoutState";
import {
  listTimelineEntries,
  type TimelineEntry,
} from "@/services/tools/loto/listTimelineEntries";
import { lotoRunDefinition } from "@/services/tools/loto/lotoRunDefinition";
import { formatDateTime } from "@/utils/dates";

import type { Sheet } from "../excel/types";
import { html } from "../html";
import { renderCallout, renderKeyValueGrid, renderSection } from "../pdf/parts";
import { renderPhotosSection } from "../pdf/renderPhotoGrid";
import { renderTable } from "../pdf/renderTable";
import type { PdfDocument } from "../pdf/types";
import type { ExportContext, ReportDefinition } from "../types";
import { buildEnergySheet, renderEnergySources } from "./energySourceExports";

/** Nothing in a lockout record is green, not even the mark of a valid signature. */
const NO_GREEN_CSS = `.tone-success { background: ${THEMES.light.infoSoft}; color: ${THEMES.light.infoText}; }`;

function getHeadline(tree: RunTree, { site, getMemberName }: ExportContext) {
  // Version 0 marks a record that the server has not acknowledged.
  const isConfirmed =
    !site.isShared ||
    listStateRecords(tree).every(({ version }) => version > 0);
  return describeLockout(getLockoutState(tree), isConfirmed, getMemberName);
}

function formatSigner({ signature }: TimelineEntry): string | undefined {
  if (!signature) return undefined;
  const { name, role, signedSections } = signature.data;
  return [`${name}, ${role}`, ...(signedSections ?? [])].join("\n");
}

async function loadPhotos(entries: TimelineEntry[], context: ExportContext) {
  const photos = entries.flatMap(({ photo, details, time }) => {
    const takenAt = formatDateTime(time, context.site.timezone);
    const caption = [...details, takenAt].join("\n");
    return photo ? { ...photo, data: { ...photo.data, caption } } : [];
  });
  return context.loadAttachments(photos);
}

async function buildPdf(
  tree: RunTree,
  context: ExportContext,
): Promise<PdfDocument> {
  const { site, getMemberName, nowMs } = context;
  const { procedure, performerId, startedAt } = tree.root.data;
  const { activeLocks, closure } = getLockoutState(tree);
  const headline = getHeadline(tree, context);
  const entries = listTimelineEntries(tree, getMemberName);
  const photos = await loadPhotos(entries, context);
  const formatTime = (instant: string) =>
    formatDateTime(instant, site.timezone);
  const columns = [
    { header: "When", widthPercent: 22 },
    { header: "Who", widthPercent: 18 },
    { header: "What" },
    { header: "Signed by", widthPercent: 19 },
  ];
  const rows = entries.map((entry) => [
    formatTime(entry.time),
    getMemberName(entry.memberId),
    [
      html`<p><b>${entry.title}</b></p>`,
      entry.details.map((detail) => html`<p>${detail}</p>`),
    ],
    formatSigner(entry),
  ]);

  return {
    title: lotoRunDefinition.getTitle(tree),
    subtitle: "Lockout/tagout record",
    orientation: "portrait",
    extraCss: NO_GREEN_CSS,
    body: [
      renderCallout(
        `As of ${formatTime(new Date(nowMs).toISOString())}: ${headline.title}. ${headline.message}`,
        headline.tone,
      ),
      renderKeyValueGrid(
        [
          { label: "Procedure", value: `Revision ${procedure.revision}` },
          {
            label: "Procedure approved by",
            value: procedure.approvedBy ?? "Not approved",
          },
          {
            label: "Locks on",
            value: formatLockOwners(activeLocks, getMemberName) || "None",
          },
          { label: "Started by", value: getMemberName(performerId) },
          { label: "Started", value: formatTime(startedAt) },
          { label: "Ended", value: closure && formatTime(closure.createdAt) },
        ],
        3,
      ),
      renderEnergySources(procedure.energySources),
      renderSection("Timeline", renderTable({ columns, rows }), site.timezone),
      renderPhotosSection(photos),
    ],
  };
}

function buildSheets(tree: RunTree, context: ExportContext): Sheet[] {
  const { getMemberName } = context;
  const { validSignatures } = getSignatureStatus(tree, lotoRunDefinition);
  const timeline: Sheet = {
    name: "Timeline",
    columns: [
      { header: "When", width: 18, type: "datetime" },
      { header: "Who", width: 22, type: "text" },
      { header: "What", width: 28, type: "text" },
      { header: "Details", width: 56, type: "text" },
      { header: "Signed by", width: 32, type: "text" },
      { header: "Signature", width: 10, type: "text" },
      { header: "Photo or signature SHA-256", width: 66, type: "text" },
    ],
    rows: listTimelineEntries(tree, getMemberName).map((entry) => [
      entry.time,
      getMemberName(entry.memberId),
      entry.title,
      entry.details.join("\n"),
      formatSigner(entry),
      entry.signature &&
        (validSignatures.includes(entry.signature) ? "Valid" : "Void"),
      entry.photo?.data.contentHash ?? entry.signature?.data.recordHash,
    ]),
  };
  return [timeline, buildEnergySheet(tree.root.data.procedure.energySources)];
}

export const lotoRunReport: ReportDefinition<"loto_run"> = {
  buildPdf,
  buildSheets,
};
