import { getValueAtPath, setValueAtPath } from "./valuePaths";

const data = {
  d2: { what: "Burr" },
  steps: [
    { id: "a", text: "Stop" },
    { id: "b", text: "Lock" },
  ],
  readings: [[[1, 2]]],
};

describe.each([
  { path: ["d2", "what"], value: "Burr", newValue: "Dent" },
  { path: ["steps", "b", "text"], value: "Lock", newValue: "Tag" },
  { path: ["steps", "#order"], value: ["a", "b"], newValue: ["b", "a"] },
  { path: ["readings", "0", "0", "1"], value: 2, newValue: 3 },
  { path: [], value: data, newValue: { title: "" } },
])("the path $path", ({ path, value, newValue }) => {
  it("is read", () => {
    expect(getValueAtPath(data, path)).toEqual(value);
  });

  it("is set in a copy", () => {
    expect(getValueAtPath(setValueAtPath(data, path, newValue), path)).toEqual(
      newValue,
    );
    expect(getValueAtPath(data, path)).toEqual(value);
  });
});

it("reads undefined below a missing item", () => {
  expect(getValueAtPath(data, ["steps", "c", "text"])).toBeUndefined();
});

it("restores a removed item, also into an empty list", () => {
  expect(setValueAtPath({ steps: [] }, ["steps", "c"], { id: "c" })).toEqual({
    steps: [{ id: "c" }],
  });
});

it("removes an item for an undefined value", () => {
  expect(setValueAtPath(data, ["steps", "a"], undefined).steps).toEqual([
    { id: "b", text: "Lock" },
  ]);
});

it("restores an order around an item that was added since", () => {
  const { steps } = setValueAtPath(
    { steps: [{ id: "a" }, { id: "x" }, { id: "b" }] },
    ["steps", "#order"],
    ["b", "removed", "a"],
  );

  expect(steps).toEqual([{ id: "b" }, { id: "x" }, { id: "a" }]);
});

it.each([[["steps", "c", "text"]], [["readings", "0", "0", "2"]]])(
  "refuses to set %j, whose container is gone",
  (path) => {
    expect(() => setValueAtPath(data, path, 1)).toThrow(
      expect.objectContaining({ code: "path_not_found" }),
    );
  },
);
