import { upsertItem } from "./upsertItem";

const ITEMS: { id: string; text: string; hint?: string }[] = [
  { id: "first", text: "Mill", hint: "Cell 2" },
  { id: "second", text: "Inspect" },
];

it("appends an item with a new id", () => {
  const item = { id: "third", text: "Pack" };

  expect(upsertItem(ITEMS, item)).toEqual([...ITEMS, item]);
});

it("keeps the index and the other fields of an updated item", () => {
  expect(upsertItem(ITEMS, { id: "first", text: "Turn" })).toEqual([
    { id: "first", text: "Turn", hint: "Cell 2" },
    { id: "second", text: "Inspect" },
  ]);
});
