import { buildRca } from "@/services/tools/rca/buildRca";
import { buildLongCauses } from "@/testing/problemSolvingBuilders";

import { buildFishboneDrawing } from "./buildFishboneDrawing";
import type { Drawing } from "./drawing";
import { estimateTextWidth } from "./textLayout";

const ANALYSIS = buildRca({
  mode: "fishbone",
  problem: "Bore oversize",
  causes: buildLongCauses(5),
});
const ANCHOR_OFFSETS = { start: 0, middle: 0.5, end: 1 };

function listTextBoxes({ shapes }: Drawing) {
  return shapes
    .filter((shape) => shape.kind === "text")
    .map(({ x, y, text, anchor = "start", size = 12 }) => {
      const width = estimateTextWidth(text, size);
      const left = x - width * ANCHOR_OFFSETS[anchor];
      return { text, left, right: left + width, top: y - size, bottom: y };
    });
}

describe.each([254, 324, 720])("30 long causes at width %d", (width) => {
  const drawing = buildFishboneDrawing(ANALYSIS, width);
  const boxes = listTextBoxes(drawing);

  it("shows every cause", () => {
    expect(boxes.filter(({ text }) => text.startsWith("Cause "))).toHaveLength(
      30,
    );
  });

  it("keeps all text inside the drawing", () => {
    expect(
      boxes.filter(
        ({ left, right, top, bottom }) =>
          left < 0 || right > width || top < 0 || bottom > drawing.height,
      ),
    ).toEqual([]);
  });

  it("overlaps no text", () => {
    const overlappingBoxes = boxes.filter((box) =>
      boxes.some(
        (other) =>
          other !== box &&
          box.left < other.right &&
          other.left < box.right &&
          box.top < other.bottom &&
          other.top < box.bottom,
      ),
    );

    expect(overlappingBoxes).toEqual([]);
  });
});

it("names the root cause in words", () => {
  const drawing = buildFishboneDrawing(
    { ...ANALYSIS, rootCauseId: ANALYSIS.causes[0]?.id },
    720,
  );

  expect(
    listTextBoxes(drawing).filter(({ text }) =>
      text.startsWith("Root cause: Cause 1:"),
    ),
  ).toHaveLength(1);
});
