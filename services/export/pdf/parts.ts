import { type ColorName, THEMES, type Tone } from "@/config/theme";

import { type Content, html, type Markup } from "../html";

function isBlank(content: Content): boolean {
  if (typeof content === "string") return content.trim() === "";
  return content === null || content === undefined || content === false;
}

/** A tinted band and the content under it. `detail` stands at the band's right end. */
export function renderSection(
  title: string,
  content: Content,
  detail?: Content,
): Markup {
  return html`<section>
    <div class="section-heading">
      <h2>
        <span>${title}</span><span class="section-detail">${detail}</span>
      </h2>
    </div>
    ${content}
  </section>`;
}

export function renderParagraph(
  text: Content,
  emptyText = "Not recorded",
): Markup {
  return isBlank(text)
    ? html`<p class="muted block">${emptyText}</p>`
    : html`<p class="block">${text}</p>`;
}

export function renderPill(label: string, tone: Tone): Markup {
  return html`<span class="pill tone-${tone}">${label}</span>`;
}

/** A full-width verdict or warning. */
export function renderCallout(text: Content, tone: Tone): Markup {
  return html`<p class="unbroken callout tone-${tone} block">${text}</p>`;
}

/** Moves `content` whole to the next page when it does not fit on the current one. */
export function renderUnbroken(content: Content): Markup {
  return html`<div class="unbroken">${content}</div>`;
}

/** Side by side, in equal widths. */
export function renderColumns(columns: Content[]): Markup {
  return html`<div class="columns">
    ${columns.map((column) => html`<div>${column}</div>`)}
  </div>`;
}

export interface KeyValue {
  label: string;
  /** A blank value shows as a dash. */
  value: Content;
  /** Spans every column. */
  isWide?: boolean;
}

export function renderKeyValue({ label, value, isWide }: KeyValue): Markup {
  return html`<div class="${isWide ? "wide" : "unbroken"}">
    <dt>${label}</dt>
    <dd>${isBlank(value) ? "–" : value}</dd>
  </div>`;
}

export function renderKeyValueGrid(
  entries: KeyValue[],
  columnCount = 2,
): Markup {
  return html`<dl
    class="fields block"
    style="grid-template-columns: repeat(${columnCount}, minmax(0, 1fr))"
  >
    ${entries.map(renderKeyValue)}
  </dl>`;
}

export interface MetricTile {
  label: string;
  value: string | number;
  detail?: string;
  tone?: Tone;
  /** Makes the tile the legend entry of a chart series. */
  seriesColor?: ColorName;
}

function renderMetricTile({
  label,
  value,
  detail,
  tone,
  seriesColor,
}: MetricTile): Markup {
  const swatch =
    seriesColor &&
    html`<span
      class="swatch"
      style="background: ${THEMES.light[seriesColor]}"
    ></span>`;
  return html`<div class="metric ${tone && `tone-${tone}`}">
    <div class="label">${swatch}${label}</div>
    <div class="metric-value">${value}</div>
    <div class="metric-detail">${detail}</div>
  </div>`;
}

export function renderMetricTiles(tiles: MetricTile[]): Markup {
  return html`<div class="unbroken metrics block">
    ${tiles.map(renderMetricTile)}
  </div>`;
}
