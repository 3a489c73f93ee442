import { THEMES, type Tone } from "@/config/theme";

const colors = THEMES.light;
const TONES: Tone[] = [
  "neutral",
  "info",
  "warning",
  "success",
  "danger",
  "violet",
];
const HAIRLINE = `0.5pt solid ${colors.borderStrong}`;

const TONE_CSS = TONES.map(
  (tone) =>
    `.tone-${tone} { background: ${colors[`${tone}Soft`]}; color: ${colors[`${tone}Text`]}; }`,
).join("\n");

/** Sizes are in rem and gaps use --gap, so that the compact variant changes only those two. */
export const REPORT_CSS = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { --gap: 10pt; font-size: 9.5pt; -webkit-text-size-adjust: none; }
html.compact { --gap: 5pt; font-size: 8pt; }
body { background: ${colors.paper}; color: ${colors.textPrimary}; line-height: 1.4; white-space: pre-line; overflow-wrap: anywhere;
  font-family: Inter, -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
h1, p, td, dd, figcaption { unicode-bidi: plaintext; }
.muted { color: ${colors.textSecondary}; }
.label, dt { color: ${colors.textSecondary}; font-size: 0.75rem; font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; }
.block { margin-top: var(--gap); }
.unbroken { break-inside: avoid; }

.report-header { display: flex; align-items: center; gap: 16pt; padding: calc(var(--gap) * 1.4) calc(var(--gap) + 6pt);
  border-radius: 6pt; background: ${colors.primary}; color: ${colors.onFill}; }
.report-header .label { color: ${colors.onFillMuted}; font-size: 0.85rem; letter-spacing: 0.08em; }
.report-header h1 { font-size: 1.85rem; line-height: 1.2; }
.report-heading { flex: 1; }
.report-site { max-width: 30%; font-size: 1.05rem; font-weight: 600; text-align: right; }
.report-logo { max-width: 10rem; max-height: 4rem; padding: 4pt; border-radius: 4pt; background: ${colors.paper}; }
.control { display: flex; border: ${HAIRLINE}; border-radius: 6pt; }
.control > div { flex: 1 1 auto; min-width: 11%; padding: calc(var(--gap) * 0.6) 8pt; }
.control > div + div { border-left: ${HAIRLINE}; }
.control dd { font-weight: 600; }

/* Preserved white space between blocks creates anonymous boxes, which defeat break-after. */
section { margin-top: calc(var(--gap) * 1.5); white-space: normal; }
section > * { white-space: pre-line; }
h3 { font-size: 1rem; break-after: avoid; }
h3 .muted { font-weight: 400; }
h2 { display: flex; align-items: center; justify-content: space-between; gap: 8pt; padding: calc(var(--gap) * 0.45) 8pt; break-after: avoid; break-inside: avoid;
  border-left: 2.5pt solid ${colors.primary}; background: ${colors.tint}; color: ${colors.primary}; font-size: 1.1rem; }
.section-detail { color: ${colors.textLabel}; font-size: 0.9rem; font-weight: 400; text-align: right; }
.section-heading { white-space: normal; }
.section-heading + .block { margin-top: calc(var(--gap) * 0.7); }
.columns { display: grid; grid-auto-flow: column; grid-auto-columns: minmax(0, 1fr); gap: calc(var(--gap) + 4pt); }
.fields { display: grid; gap: calc(var(--gap) * 0.8) 14pt; }
.fields .wide { grid-column: 1 / -1; }
.metrics { display: flex; flex-wrap: wrap; gap: 6pt; }
.metric { flex: 1 1 7rem; padding: calc(var(--gap) * 0.8) 9pt; border-radius: 6pt; background: ${colors.surfaceMuted}; }
.metric .label { color: inherit; }
.swatch { display: inline-block; width: 0.8em; height: 0.8em; margin-right: 0.5em; border-radius: 1.5pt; }
.metric-value { font-size: 1.8rem; font-weight: 700; line-height: 1.25; }
.metric-detail { font-size: 0.85rem; }
.pill { display: inline-block; padding: 0.1em 0.65em; border-radius: 0.9em; font-size: 0.85rem; font-weight: 600; overflow-wrap: break-word; }
.callout { padding: calc(var(--gap) * 0.7) 9pt; border-radius: 6pt; font-weight: 600; }
svg.drawing { display: block; max-width: 100%; height: auto; margin-inline: auto; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 0.9rem; }
table.dense { font-size: 0.8rem; }
thead { display: table-header-group; }
tr { break-inside: avoid; }
/* The last three rows of a longer table stay on one page. */
tbody tr:nth-child(n + 4):nth-last-child(-n + 2) { break-before: avoid; }
/* A table of up to six rows stays whole, unless that would strand its heading. */
:not(.section-heading, h3) + table:not(:has(tr:nth-child(7))) { break-inside: avoid; }
/* Print engines ignore break-after before a table, so the heading reserves space for the first row. */
.section-heading:has(+ table) { break-inside: avoid; padding-bottom: 4.5rem; margin-bottom: -4.5rem; }
th, td { padding: 0.45em 0.55em; border-bottom: ${HAIRLINE}; text-align: start; vertical-align: baseline; }
th { border-bottom: 1pt solid ${colors.primary}; background: ${colors.surfaceMuted}; color: ${colors.textLabel}; font-weight: 700; vertical-align: bottom; }
tr.total td { border-top: 1pt solid ${colors.textLabel}; font-weight: 700; }
.align-right { text-align: right; font-variant-numeric: tabular-nums; }
.align-right + .align-left { padding-left: 1.4em; }
.align-center { text-align: center; font-variant-numeric: tabular-nums; }

.cards { display: grid; gap: 8pt; }
.photo-frame { display: block; width: 100%; aspect-ratio: 4 / 3; max-height: 24rem; border-radius: 5pt; background: ${colors.surfaceMuted}; object-fit: contain; }
.compact .photo-frame { max-height: 10rem; }
.photo-missing { display: flex; align-items: center; justify-content: center; padding: 8pt; border: 0.75pt dashed ${colors.borderStrong}; text-align: center; }
figcaption { margin-top: 3pt; color: ${colors.textLabel}; font-size: 0.85rem; }

.signature { position: relative; padding: calc(var(--gap) * 0.8) 9pt; border: ${HAIRLINE}; border-radius: 6pt; font-size: 0.9rem; }
.signature-heading { display: flex; align-items: center; justify-content: space-between; gap: 6pt; }
.signature-image { height: 4.6rem; margin: 3pt 0; border-bottom: ${HAIRLINE}; }
.compact .signature-image { height: 2.6rem; }
.signature-image img { max-width: 100%; height: 100%; object-fit: contain; }
.signature-hash { margin-top: 3pt; color: ${colors.textSecondary}; font: 0.68rem/1.3 Menlo, "Roboto Mono", monospace; word-break: break-all; }
.signature.void { border: 1pt solid ${colors.danger}; }
.signature.void img { opacity: 0.3; }
.void-mark { position: absolute; top: 2.9rem; left: 50%; padding: 0 0.4em; border: 2pt solid; border-radius: 4pt; color: ${colors.danger};
  font-size: 2rem; font-weight: 800; letter-spacing: 0.12em; line-height: 1.25; white-space: nowrap; transform: translateX(-50%) rotate(-9deg); }
.compact .void-mark { top: 2.2rem; font-size: 1.5rem; }
${TONE_CSS}`;
