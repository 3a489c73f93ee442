import { removeNonFiniteShapes, type Shape } from "./drawing";

function filterShapes(...shapes: Shape[]): Shape[] {
  return removeNonFiniteShapes({ width: 100, height: 100, shapes }).shapes;
}

it("drops shapes with a non-finite coordinate", () => {
  expect(
    filterShapes(
      { kind: "circle", cx: 1, cy: Infinity, r: 2 },
      { kind: "path", d: "M0 NaN" },
    ),
  ).toEqual([]);
});

it("keeps the finite points of a polyline", () => {
  const points = [
    { x: 0, y: 1 },
    { x: 1, y: NaN },
  ];

  expect(filterShapes({ kind: "polyline", points })).toEqual([
    { kind: "polyline", points: [{ x: 0, y: 1 }] },
  ]);
});
