import { mergeWrite } from "./mergeWrite";
import type { IncomingWrite, RecordWithData } from "./types";

const EARLIER = "2026-03-02T07:00:00.000Z";
const LATER = "2026-03-02T07:30:00.000Z";

const envelope = {
  type: "spc_chart",
  id: "chart",
  parentId: null,
  createdAt: EARLIER,
  deletedAt: null,
};
const stored: RecordWithData = {
  ...envelope,
  siteId: "site",
  version: 2,
  createdBy: "dana",
  updatedBy: "dana",
  updatedAt: EARLIER,
  data: { lsl: 6, usl: 10 },
};
const write: IncomingWrite = {
  ...envelope,
  writeId: "write",
  updatedAt: LATER,
  base: { data: { lsl: 0, usl: 10 }, deletedAt: null },
  data: { lsl: 0, usl: 4 },
};
const context: Parameters<typeof mergeWrite>[2] = {
  siteId: "site",
  member: { id: "marek", role: "editor" },
  serverTime: LATER,
  findSchemaViolation: (_type, { lsl, usl }) =>
    Number(lsl) < Number(usl) ? null : "lsl must be below usl",
};

it("lets the later record win whole if the merged data is invalid", () => {
  const { merged, fieldConflicts } = mergeWrite(write, stored, context);

  expect(merged.data).toEqual(write.data);
  expect(fieldConflicts).toEqual([
    { path: [], replacedValue: stored.data, winningValue: write.data },
  ]);
});

it("keeps the earlier incoming record in a conflict if the merged data is invalid", () => {
  const { merged, fieldConflicts } = mergeWrite(
    { ...write, updatedAt: EARLIER },
    { ...stored, updatedAt: LATER },
    context,
  );

  expect(merged.data).toEqual(stored.data);
  expect(fieldConflicts).toEqual([
    { path: [], replacedValue: write.data, winningValue: stored.data },
  ]);
});

it("leaves a record in the trash, in its deleter's name, when an edit arrives", () => {
  const { merged } = mergeWrite(
    write,
    { ...stored, deletedAt: EARLIER },
    context,
  );

  expect(merged).toMatchObject({
    deletedAt: EARLIER,
    updatedBy: "dana",
    data: write.data,
  });
});
