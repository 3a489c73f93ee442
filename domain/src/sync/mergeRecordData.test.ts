import fc from "fast-check";

import type { JsonObject } from "../records";
import { listFieldChanges } from "./listFieldChanges";
import { mergeRecordData } from "./mergeRecordData";
import { getValueAtPath } from "./valuePaths";

function buildSteps(...ids: string[]) {
  return { steps: ids.map((id) => ({ id })) };
}

describe("objects", () => {
  it("takes each nested field from the side that changed it", () => {
    const result = mergeRecordData(
      { d2: { what: "", where: "" } },
      { d2: { what: "Burr", where: "" } },
      { d2: { what: "", where: "Line 3" } },
    );

    expect(result).toEqual({
      data: { d2: { what: "Burr", where: "Line 3" } },
      conflicts: [],
    });
  });

  it.each([
    { winner: "incoming", winningValue: "A", replacedValue: "B" },
    { winner: "stored", winningValue: "B", replacedValue: "A" },
  ] as const)(
    "keeps the $winner value of a field that both changed",
    ({ winner, ...values }) => {
      const result = mergeRecordData(
        { title: "" },
        { title: "A" },
        { title: "B" },
        winner,
      );

      expect(result).toEqual({
        data: { title: values.winningValue },
        conflicts: [{ path: ["title"], ...values }],
      });
    },
  );

  it("reports no conflict for the same change on both sides", () => {
    expect(
      mergeRecordData({ title: "" }, { title: "A" }, { title: "A" }).conflicts,
    ).toEqual([]);
  });

  it("removes a key that one side removed", () => {
    expect(
      mergeRecordData({ note: "A" }, {}, { note: "A", due: null }).data,
    ).toStrictEqual({ due: null });
  });

  it("merges an object that both sides added", () => {
    const { data } = mergeRecordData(
      {},
      { d3: { text: "A" } },
      { d3: { isDone: true } },
    );

    expect(data).toEqual({ d3: { text: "A", isDone: true } });
  });

  it("treats inherited property names as ordinary keys", () => {
    const json = '{"__proto__":{"isAdmin":true},"constructor":1}';

    expect(JSON.stringify(mergeRecordData({}, JSON.parse(json), {}).data)).toBe(
      json,
    );
  });
});

describe("lists", () => {
  it("keeps the items that both sides added, where they were added", () => {
    const { data } = mergeRecordData(
      buildSteps("a", "b"),
      buildSteps("a", "x", "b", "z"),
      buildSteps("a", "b", "y"),
    );

    expect(data).toEqual(buildSteps("a", "x", "b", "y", "z"));
  });

  it("combines a reordering with an edit of an item", () => {
    const stored = { steps: [{ id: "a", text: "Edited" }, { id: "b" }] };

    const result = mergeRecordData(
      buildSteps("a", "b"),
      buildSteps("b", "a"),
      stored,
    );

    expect(result).toEqual({
      data: { steps: [{ id: "b" }, { id: "a", text: "Edited" }] },
      conflicts: [],
    });
  });

  it("reports two different reorderings as one conflict", () => {
    const result = mergeRecordData(
      buildSteps("a", "b", "c"),
      buildSteps("c", "a", "b"),
      buildSteps("b", "a", "c"),
    );

    expect(result).toEqual({
      data: buildSteps("c", "a", "b"),
      conflicts: [
        {
          path: ["steps", "#order"],
          replacedValue: ["b", "a", "c"],
          winningValue: ["c", "a", "b"],
        },
      ],
    });
  });

  it("removes an item that the other side did not edit", () => {
    const result = mergeRecordData(
      buildSteps("a", "b"),
      buildSteps("b"),
      buildSteps("a", "b", "c"),
    );

    expect(result).toEqual({ data: buildSteps("b", "c"), conflicts: [] });
  });

  const editedItem = { id: "a", text: "Edited" };
  it.each([
    { winner: "incoming", incoming: [], stored: [editedItem] },
    { winner: "stored", incoming: [editedItem], stored: [] },
  ] as const)(
    "keeps an edited item in a conflict when the $winner side removes it",
    ({ winner, incoming, stored }) => {
      const result = mergeRecordData(
        buildSteps("a"),
        { steps: incoming },
        { steps: stored },
        winner,
      );

      expect(result).toEqual({
        data: { steps: [] },
        conflicts: [{ path: ["steps", "a"], replacedValue: editedItem }],
      });
    },
  );

  it("treats a list without ids as one field", () => {
    const result = mergeRecordData(
      { values: [1, 2] },
      { values: [9, 2] },
      { values: [1, 8] },
    );

    expect(result.conflicts).toEqual([
      { path: ["values"], replacedValue: [1, 8], winningValue: [9, 2] },
    ]);
  });
});

describe("the MSA grid", () => {
  const base = { readings: [[[null, null]], [[null, null]]] };

  it("is merged by cell", () => {
    const result = mergeRecordData(
      base,
      { readings: [[[1, null]], [[5, null]]] },
      { readings: [[[null, 2]], [[6, null]]] },
    );

    expect(result).toEqual({
      data: { readings: [[[1, 2]], [[5, null]]] },
      conflicts: [
        {
          path: ["readings", "1", "0", "0"],
          replacedValue: 6,
          winningValue: 5,
        },
      ],
    });
  });

  it("is one field once its shape has changed", () => {
    const result = mergeRecordData(
      base,
      { readings: [[[1]], [[2]]] },
      { readings: [[[3, null]], [[null, null]]] },
    );

    expect(result.conflicts.map(({ path }) => path)).toEqual([["readings"]]);
  });
});

/** An added item counts as one change for each of its texts. */
function listTextChanges(base: JsonObject, edited: JsonObject) {
  return listFieldChanges(base, edited)
    .flatMap(({ path, newValue }) =>
      typeof newValue === "string"
        ? [{ path, newValue }]
        : listFieldChanges({}, Object(newValue), path),
    )
    .filter(({ newValue }) => typeof newValue === "string");
}

/** The merged value at `path`, and each replaced value that a conflict holds for it. */
function listKeptValues(
  { data, conflicts }: ReturnType<typeof mergeRecordData>,
  path: string[],
): unknown[] {
  const replacedValues = conflicts
    .filter((conflict) =>
      conflict.path.every((segment, index) => segment === path[index]),
    )
    .map((conflict) =>
      getValueAtPath({ value: conflict.replacedValue }, [
        "value",
        ...path.slice(conflict.path.length),
      ]),
    );
  return [getValueAtPath(data, path), ...replacedValues];
}

it("keeps every value that either side entered, in the data or in a conflict", () => {
  const text = fc.constantFrom("A", "B", "C");
  const item = fc.record({
    id: fc.constantFrom("a", "b", "c"),
    text,
    note: text,
  });
  const data = fc.record({
    title: text,
    steps: fc.uniqueArray(item, { selector: ({ id }) => id }),
  });
  const winner = fc.constantFrom("incoming" as const, "stored" as const);

  fc.assert(
    fc.property(data, data, data, winner, (base, incoming, stored, side) => {
      const result = mergeRecordData(base, incoming, stored, side);

      const lostChanges = [incoming, stored]
        .flatMap((edited) => listTextChanges(base, edited))
        .filter(
          ({ path, newValue }) =>
            !listKeptValues(result, path).includes(newValue),
        );

      expect(lostChanges).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
