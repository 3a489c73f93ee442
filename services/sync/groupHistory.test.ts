import { groupHistory, type HistoryEntry } from "./groupHistory";

function buildEdit(
  minute: number,
  oldValue: string,
  newValue: string,
  memberId = "dana",
): HistoryEntry {
  return {
    recordType: "fmea",
    recordId: "fmea-1",
    version: minute,
    memberId,
    updatedAt: new Date(Date.UTC(2027, 0, 10, 9, minute)).toISOString(),
    kind: "edited",
    changes: [{ path: ["title"], oldValue, newValue }],
  };
}

it("joins consecutive autosaves into one change from the first value to the last", () => {
  const entries = [
    buildEdit(3, "Pum", "Pump"),
    buildEdit(2, "P", "Pum"),
    buildEdit(1, "Gearbox", "P"),
  ];

  expect(groupHistory(entries)).toEqual([buildEdit(3, "Gearbox", "Pump")]);
});

it("keeps two people's saves apart", () => {
  const entries = [buildEdit(2, "B", "C", "marek"), buildEdit(1, "A", "B")];

  expect(groupHistory(entries)).toEqual(entries);
});

it("keeps saves apart that are more than ten minutes apart", () => {
  const entries = [buildEdit(12, "B", "C"), buildEdit(1, "A", "B")];

  expect(groupHistory(entries)).toEqual(entries);
});

it("omits a change that was reverted immediately", () => {
  expect(
    groupHistory([buildEdit(2, "B", "A"), buildEdit(1, "A", "B")]),
  ).toEqual([]);
});
