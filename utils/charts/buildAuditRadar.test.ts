import { assessAudit } from "@taktwell/domain";

import { buildAuditRadar } from "./buildAuditRadar";

it("draws a vertex for a score of 0 but none for an unscored category", () => {
  const { categories } = assessAudit([
    { category: "sort", score: 0 },
    { category: "shine", score: "not_applicable" },
    { category: "sustain", score: null },
  ]);

  const { shapes } = buildAuditRadar(categories, undefined, 300);

  expect(shapes.filter(({ kind }) => kind === "circle")).toMatchObject([
    { cx: 150 },
  ]);
});
