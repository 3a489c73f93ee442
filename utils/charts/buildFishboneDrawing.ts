import { FISHBONE_CATEGORIES, findRootCause } from "@taktwell/domain";

import { FISHBONE_CATEGORY_LABELS } from "@/config/tools/rcaLabels";
import type { RecordData } from "@/types/records";
import { formatCount } from "@/utils/numbers";

import type { Drawing, Point, Shape } from "./drawing";
import {
  type Bone,
  type BoneContent,
  drawBone,
  FONT_SIZE,
  LABEL_HEIGHT,
  LINE_HEIGHT,
  measureBone,
} from "./fishboneBone";
import { wrapText } from "./textLayout";

/** Below this width the spine is vertical, so that the text keeps its size. */
const MIN_HORIZONTAL_WIDTH = 560;
const BONES_PER_SIDE = 3;
const BONE_SLANT = 22;
const BONE_CLEARANCE = 10;
const HEAD_WIDTH = 124;
const HEAD_PADDING = 10;
const ARROW_LENGTH = 12;

function getBoneSpan(bones: Bone[]): number {
  return Math.max(12, ...bones.map(({ height }) => height)) + BONE_CLEARANCE;
}

function measureHead(problem: string, width: number, maxLineCount: number) {
  const lines = wrapText(problem.trim() || "Problem", {
    maxWidth: width - 2 * HEAD_PADDING,
    fontSize: FONT_SIZE * 1.04,
    maxLineCount,
  });
  return {
    lines,
    width,
    height: lines.length * LINE_HEIGHT + 2 * HEAD_PADDING,
  };
}

function drawHead(
  { lines, width, height }: ReturnType<typeof measureHead>,
  { x, y }: Point,
): Shape[] {
  return [
    { kind: "rect", x, y, width, height, radius: 10, fill: "primary" },
    ...lines.map((text, index): Shape => ({
      kind: "text",
      x: x + width / 2,
      y: y + HEAD_PADDING + (index + 1) * LINE_HEIGHT - 3,
      text,
      anchor: "middle",
      weight: "semibold",
      fill: "onFill",
    })),
  ];
}

/** Draws an arrow that points right or down. */
function drawSpine(start: Point, end: Point): Shape[] {
  const stepX = Math.sign(end.x - start.x) * ARROW_LENGTH;
  const stepY = Math.sign(end.y - start.y) * ARROW_LENGTH;
  const base = { x: end.x - stepX, y: end.y - stepY };
  const getCorner = (scale: number) => ({
    x: base.x + stepY * scale,
    y: base.y + stepX * scale,
  });
  return [
    {
      kind: "line",
      x1: start.x,
      y1: start.y,
      x2: base.x,
      y2: base.y,
      stroke: "primary",
      strokeWidth: 4,
    },
    {
      kind: "polygon",
      points: [end, getCorner(0.6), getCorner(-0.6)],
      fill: "primary",
    },
  ];
}

function buildHorizontalDrawing(
  problem: string,
  contents: BoneContent[],
  width: number,
): Drawing {
  const headX = width - HEAD_WIDTH;
  const columnWidth = (headX - ARROW_LENGTH - 8) / BONES_PER_SIDE;
  const bones = contents.map((content) =>
    measureBone(content, columnWidth - BONE_SLANT - 4),
  );
  const upperSpan = getBoneSpan(bones.slice(0, BONES_PER_SIDE));
  const lowerSpan = getBoneSpan(bones.slice(BONES_PER_SIDE));
  const spineY = LABEL_HEIGHT + upperSpan;
  const headSpace =
    2 * (LABEL_HEIGHT + Math.min(upperSpan, lowerSpan) - HEAD_PADDING);
  const head = measureHead(
    problem,
    HEAD_WIDTH,
    Math.floor(headSpace / LINE_HEIGHT),
  );

  const boneShapes = bones.flatMap((bone, index) => {
    const isUpper = index < BONES_PER_SIDE;
    const jointX = ((index % BONES_PER_SIDE) + 1) * columnWidth;
    return drawBone(bone, {
      tip: {
        x: jointX - BONE_SLANT,
        y: isUpper ? LABEL_HEIGHT : spineY + lowerSpan,
      },
      joint: { x: jointX, y: spineY },
      causesTop: isUpper ? LABEL_HEIGHT : spineY + 3,
    });
  });
  return {
    width,
    height: spineY + lowerSpan + LABEL_HEIGHT,
    shapes: [
      ...boneShapes,
      ...drawSpine({ x: 0, y: spineY }, { x: headX, y: spineY }),
      ...drawHead(head, { x: headX, y: spineY - head.height / 2 }),
    ],
  };
}

function buildVerticalDrawing(
  problem: string,
  contents: BoneContent[],
  width: number,
): Drawing {
  const spineX = width / 2;
  const bones = contents.map((content) =>
    measureBone(content, spineX - BONE_SLANT),
  );
  const shapes: Shape[] = [];
  let rowTop = 0;

  for (let rowIndex = 0; rowIndex < BONES_PER_SIDE; rowIndex++) {
    const rowBones = bones.slice(2 * rowIndex, 2 * rowIndex + 2);
    const causesTop = rowTop + LABEL_HEIGHT;
    const joint = { x: spineX, y: causesTop + getBoneSpan(rowBones) };
    for (const [index, bone] of rowBones.entries()) {
      const tipX = spineX + (index === 0 ? -BONE_SLANT : BONE_SLANT);
      shapes.push(
        ...drawBone(bone, { tip: { x: tipX, y: causesTop }, joint, causesTop }),
      );
    }
    rowTop = joint.y + 4;
  }

  const head = measureHead(problem, width, 4);
  const headY = rowTop + ARROW_LENGTH + 4;
  return {
    width,
    height: headY + head.height,
    shapes: [
      ...shapes,
      ...drawSpine({ x: spineX, y: 0 }, { x: spineX, y: headY }),
      ...drawHead(head, { x: 0, y: headY }),
    ],
  };
}

/** The height grows with the causes. A very long cause ends in an ellipsis; none is omitted. */
export function buildFishboneDrawing(
  { problem, causes, rootCauseId }: RecordData<"rca">,
  width: number,
): Drawing {
  const contents = FISHBONE_CATEGORIES.map((category) => ({
    label: FISHBONE_CATEGORY_LABELS[category],
    causes: causes
      .filter((cause) => cause.category === category)
      .map(({ id, text }) => ({ text, isRoot: id === rootCauseId })),
  }));
  return width < MIN_HORIZONTAL_WIDTH
    ? buildVerticalDrawing(problem, contents, width)
    : buildHorizontalDrawing(problem, contents, width);
}

export function describeFishbone(analysis: RecordData<"rca">): string {
  const rootCause = findRootCause(analysis);
  const rootCauseText = rootCause
    ? `Root cause: ${rootCause.text}`
    : "No root cause yet";
  return `Fishbone diagram with ${formatCount(analysis.causes.length, "cause")}. ${rootCauseText}`;
}
