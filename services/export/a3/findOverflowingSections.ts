import { type A3SectionKey, sumValues } from "@taktwell/domain";

import type { RecordData, RecordTree, SiteRecord } from "@/types/records";
import type { Site } from "@/types/sites";
import { buildFishboneDrawing } from "@/utils/charts/buildFishboneDrawing";
import { wrapText } from "@/utils/charts/textLayout";
import {
  findLinkedTree,
  listDescendants,
  listPartChildren,
} from "@/utils/recordTree";

import {
  A3_COLUMNS,
  ACTION_TEXT_WIDTH_PERCENT,
  PHOTO_COLUMN_COUNT,
  PHOTO_HEIGHT_PT,
  SIGNATURE_HEIGHT_PT,
} from "./a3Layout";
import { listAnalysisLines } from "./listAnalysisLines";
import { getPageLayout } from "../pdf/pageLayout";
import { PDF_CHART_WIDTHS } from "../pdf/renderDrawing";

// Lengths are in points and follow the compact report CSS with A3_CSS applied.
const FONT_SIZES = { title: 14.8, body: 8, table: 7.2, caption: 6.8 };
const LINE_SPACING = 1.4;
const BLOCK_GAP = 5;
const COLUMN_GAP = 9;
const CARD_GAP = 8;
const SECTION_HEADING_HEIGHT = 19;
/** The header without its title, and the document-control table. */
const FRAME_HEIGHT = 55;
const TITLE_WIDTH_RATIO = 0.75;
const TABLE_HEADER_HEIGHT = 18;
const TABLE_ROW_PADDING = 8;
const SIGNATURE_COLUMN_COUNT = 4;

function estimateTextHeight(
  text: string,
  maxWidth: number,
  fontSize: number,
): number {
  const lineCounts = text
    .split("\n")
    .map((paragraph) =>
      Math.max(1, wrapText(paragraph, { maxWidth, fontSize }).length),
    );
  return sumValues(lineCounts) * fontSize * LINE_SPACING;
}

function estimateAnalysisHeight(
  analysis: RecordData<"rca">,
  width: number,
): number {
  const textHeight = sumValues(
    listAnalysisLines(analysis).map(({ label, text }) =>
      estimateTextHeight(`${label} ${text}`, width, FONT_SIZES.body),
    ),
  );
  if (analysis.mode === "five_whys") return textHeight;
  const drawing = buildFishboneDrawing(analysis, PDF_CHART_WIDTHS.portrait);
  return (drawing.height * width) / drawing.width + BLOCK_GAP + textHeight;
}

function estimateActionsHeight(
  actions: SiteRecord<"action">[],
  width: number,
): number {
  const textWidth =
    (width * ACTION_TEXT_WIDTH_PERCENT) / 100 - TABLE_ROW_PADDING;
  const rowHeights = actions.map(({ data: { text, doneNote, doneAt } }) => {
    const textHeight = estimateTextHeight(
      [text, doneNote].filter(Boolean).join("\n"),
      textWidth,
      FONT_SIZES.table,
    );
    const statusHeight = (doneAt ? 2 : 1) * FONT_SIZES.table * LINE_SPACING;
    return Math.max(textHeight, statusHeight) + TABLE_ROW_PADDING;
  });
  return TABLE_HEADER_HEIGHT + sumValues(rowHeights);
}

/** Returns one height per row of photos and per attached PDF. */
function estimateAttachmentHeights(
  attachments: SiteRecord<"attachment">[],
  width: number,
): number[] {
  const photos = attachments.filter(
    ({ data }) => data.mimeType !== "application/pdf",
  );
  const captionHeights = photos.map(({ data: { caption } }) =>
    caption
      ? estimateTextHeight(
          caption,
          width / PHOTO_COLUMN_COUNT - CARD_GAP,
          FONT_SIZES.caption,
        )
      : 0,
  );
  const heights = Array<number>(attachments.length - photos.length).fill(
    FONT_SIZES.body * LINE_SPACING,
  );
  while (captionHeights.length > 0) {
    heights.push(
      PHOTO_HEIGHT_PT +
        BLOCK_GAP +
        Math.max(...captionHeights.splice(0, PHOTO_COLUMN_COUNT)),
    );
  }
  return heights;
}

function estimateSectionHeight(
  tree: RecordTree<"report_a3">,
  sectionKey: A3SectionKey,
  width: number,
): number {
  const { id, data } = tree.root;
  const text = data.sections[sectionKey].trim();
  const part = { parentId: id, fieldKey: sectionKey };
  const actions = listPartChildren(tree, "action", part);
  const analysisTree =
    sectionKey === "rootCause" && findLinkedTree(tree, "rca", data.linkedRcaId);

  const blockHeights = estimateAttachmentHeights(
    listPartChildren(tree, "attachment", part),
    width,
  );
  if (analysisTree)
    blockHeights.push(estimateAnalysisHeight(analysisTree.root.data, width));
  if (actions.length > 0)
    blockHeights.push(estimateActionsHeight(actions, width));
  if (text !== "" || blockHeights.length === 0)
    blockHeights.push(estimateTextHeight(text, width, FONT_SIZES.body));
  return (
    SECTION_HEADING_HEIGHT +
    sumValues(blockHeights) +
    blockHeights.length * BLOCK_GAP
  );
}

type PaperSetting = Pick<Site, "paperSize">;

/** Returns the size of one column on page 1, between the frame and the signatures. */
export function estimateColumnSize(
  tree: RecordTree<"report_a3">,
  site: PaperSetting,
): { width: number; height: number } {
  const { widthPt, heightPt, marginPt } = getPageLayout(
    { orientation: "landscape", isCompact: true },
    site.paperSize,
  );
  const pageWidth = widthPt - 2 * marginPt;
  const signatureRowCount = Math.max(
    1,
    Math.ceil(
      listDescendants(tree, "signature").length / SIGNATURE_COLUMN_COUNT,
    ),
  );
  const reservedHeight =
    FRAME_HEIGHT +
    estimateTextHeight(
      tree.root.data.title,
      pageWidth * TITLE_WIDTH_RATIO,
      FONT_SIZES.title,
    ) +
    SECTION_HEADING_HEIGHT +
    signatureRowCount * (SIGNATURE_HEIGHT_PT + CARD_GAP);
  return {
    width: (pageWidth - COLUMN_GAP) / 2,
    height: heightPt - 2 * marginPt - reservedHeight,
  };
}

/**
 * Returns the tallest section of each column that does not fit on page 1.
 * It is an estimate, because the phone cannot measure a page before printing it.
 */
export function findOverflowingSections(
  tree: RecordTree<"report_a3">,
  site: PaperSetting,
): A3SectionKey[] {
  const columnSize = estimateColumnSize(tree, site);
  return A3_COLUMNS.flatMap((sectionKeys) => {
    const heights = sectionKeys.map((key) =>
      estimateSectionHeight(tree, key, columnSize.width),
    );
    if (sumValues(heights) <= columnSize.height) return [];
    return sectionKeys[heights.indexOf(Math.max(...heights))] ?? [];
  });
}
