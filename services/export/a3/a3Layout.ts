import type { A3SectionKey } from "@taktwell/domain";

import { THEMES } from "@/config/theme";

/** The left and the right half of the page. */
export const A3_COLUMNS: A3SectionKey[][] = [
  ["background", "currentState", "goal", "rootCause"],
  ["countermeasures", "plan", "followUp"],
];

export const PHOTO_COLUMN_COUNT = 3;
export const PHOTO_HEIGHT_PT = 56;
export const SIGNATURE_HEIGHT_PT = 54;
export const ACTION_TEXT_WIDTH_PERCENT = 48;

// The signature panel is rearranged into a strip, with the image beside the name.
export const A3_CSS = `
section { margin-top: 5pt; }
h2 { padding-block: 1.5pt; }
.compact .photo-frame { width: auto; height: ${PHOTO_HEIGHT_PT}pt; }
.compact .signature { min-height: ${SIGNATURE_HEIGHT_PT}pt; padding-block: 3pt; line-height: 1.25; }
.compact .signature-image { position: absolute; top: 15pt; right: 9pt; width: 34%; height: 19pt; margin: 0; }
.compact .signature-hash { margin-top: 1pt; font-size: 0.55rem; }
.compact .void-mark { top: 1.9rem; left: 75%; font-size: 1.2rem; }
.signature-lines { height: ${SIGNATURE_HEIGHT_PT}pt; align-items: end; }
.signature-lines p { padding-top: 2pt; border-top: 0.5pt solid ${THEMES.light.borderStrong}; }`;
