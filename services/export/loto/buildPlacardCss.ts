import { clampValue, sumValues } from "@taktwell/domain";

import { THEMES } from "@/config/theme";
import { formatStepSource } from "@/services/tools/loto/procedureText";
import type { RecordData } from "@/types/records";

// The printer cannot measure before it paginates, so the height is estimated.

/** Letter, the shorter paper, less its margins and the gaps that do not scale. */
const PAGE_HEIGHT_PT = 620;
/** The header, the bands, the table heads and the release text. */
const FRAME_HEIGHT_REM = 25;
const SIGNATURE_ROW_HEIGHT_REM = 11;
const SIGNATURES_PER_ROW = 3;
const LINE_HEIGHT_REM = 1.3;
const ROW_PADDING_REM = 0.9;
const STEP_CHARACTERS_PER_LINE = 40;
const SOURCE_CHARACTERS_PER_LINE = 30;
const FONT_SIZE_RANGE_PT = { min: 5.5, max: 10 };
/** The height that the reference pictures share. */
const PICTURES_HEIGHT_PT = 170;
const MAX_PICTURE_HEIGHT_PT = 56;

function estimateRowsHeightRem(data: RecordData<"loto_procedure">): number {
  const lineCounts = [
    ...data.energySources.map(() => 1),
    ...data.steps.map((step) =>
      Math.ceil(
        Math.max(
          step.text.length / STEP_CHARACTERS_PER_LINE,
          (formatStepSource(data, step)?.length ?? 0) /
            SOURCE_CHARACTERS_PER_LINE,
        ),
      ),
    ),
  ];
  return sumValues(
    lineCounts.map(
      (lineCount) => lineCount * LINE_HEIGHT_REM + ROW_PADDING_REM,
    ),
  );
}

/** Sizes the type to fit one page. A procedure too long for the smallest size continues on a second. */
export function buildPlacardCss(
  data: RecordData<"loto_procedure">,
  counts: { pictureCount: number; signatureCount: number },
): string {
  const { pictureCount, signatureCount } = counts;
  const { dangerFill, onFill } = THEMES.light;
  const pictureHeightPt = Math.min(
    MAX_PICTURE_HEIGHT_PT,
    PICTURES_HEIGHT_PT / Math.max(1, pictureCount),
  );
  const textHeightRem =
    FRAME_HEIGHT_REM +
    estimateRowsHeightRem(data) +
    Math.ceil(signatureCount / SIGNATURES_PER_ROW) * SIGNATURE_ROW_HEIGHT_REM;
  const fittingSizePt =
    (PAGE_HEIGHT_PT - pictureCount * pictureHeightPt) / textHeightRem;
  const { min, max } = FONT_SIZE_RANGE_PT;
  return `
html.compact { font-size: ${clampValue(fittingSizePt, min, max)}pt; }
.danger-band { display: flex; align-items: center; gap: 12pt; padding: 6pt 12pt; border-radius: 6pt; background: ${dangerFill}; color: ${onFill}; font-weight: 600; }
.danger-band b { font-size: 1.7rem; letter-spacing: 0.08em; white-space: nowrap; }
.reference { display: block; height: ${pictureHeightPt}pt; max-width: 100%; border-radius: 3pt; object-fit: cover; }
td { vertical-align: middle; }`;
}
