import { THEMES } from "@/config/theme";
import {
  type Drawing,
  formatPoints,
  removeNonFiniteShapes,
  resolvePaint,
  resolveTextStyle,
  type Shape,
  type TextShape,
} from "@/utils/charts/drawing";

import { html, Markup } from "../html";
import type { Orientation } from "./types";

/** The drawing width that fills the page. A wider drawing is scaled down to fit. */
export const PDF_CHART_WIDTHS: Record<Orientation, number> = {
  portrait: 720,
  landscape: 1030,
};

const FONT_WEIGHTS = { regular: 400, medium: 500, semibold: 600, bold: 700 };

type Attributes = Record<string, string | number | undefined>;

function renderElement(
  tagName: Shape["kind"],
  attributes: Attributes,
  text = "",
): Markup {
  const attributeList = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([camelCaseName, value]) => {
      const name = camelCaseName.replace(/[A-Z]/g, "-$&").toLowerCase();
      return ` ${name}="${html`${value}`.source}"`;
    });
  return new Markup(
    `<${tagName}${attributeList.join("")}>${html`${text}`.source}</${tagName}>`,
  );
}

function renderText(shape: TextShape): Markup {
  const fontWeight = FONT_WEIGHTS[shape.weight ?? "regular"];
  const style = resolveTextStyle(shape, THEMES.light);
  return renderElement(
    "text",
    { x: shape.x, y: shape.y, fontWeight, ...style },
    shape.text,
  );
}

function getGeometry(shape: Exclude<Shape, TextShape>): Attributes {
  switch (shape.kind) {
    case "line":
      return { x1: shape.x1, y1: shape.y1, x2: shape.x2, y2: shape.y2 };
    case "polyline":
    case "polygon":
      return { points: formatPoints(shape.points) };
    case "rect":
      return {
        x: shape.x,
        y: shape.y,
        width: shape.width,
        height: shape.height,
        rx: shape.radius,
      };
    case "circle":
      return { cx: shape.cx, cy: shape.cy, r: shape.r };
    case "path":
      return { d: shape.d };
  }
}

function renderShape(shape: Shape): Markup {
  if (shape.kind === "text") return renderText(shape);
  return renderElement(shape.kind, {
    ...getGeometry(shape),
    ...resolvePaint(shape, THEMES.light),
  });
}

/** Inline SVG in the light theme. `summary` is the chart's text alternative. */
export function renderDrawing(drawing: Drawing, summary = ""): Markup {
  const { width, height, shapes } = removeNonFiniteShapes(drawing);
  return html`<svg
    class="unbroken drawing block"
    role="img"
    aria-label="${summary}"
    width="${width}"
    height="${height}"
    viewBox="0 0 ${width} ${height}"
    stroke-linejoin="round"
  >
    ${shapes.map(renderShape)}
  </svg>`;
}
