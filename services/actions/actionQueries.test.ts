import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord, RecordData } from "@/types/records";

import { type ActionFilter, listActionEntries } from "./actionQueries";

const FMEA_ID = "00000000-0000-4000-8000-000000000001";
const OWNER_ID = "00000000-0000-4000-8000-000000000002";
const TODAY = "2027-01-31";

function buildAction(
  text: string,
  data: Partial<RecordData<"action">>,
): NewRecord {
  return {
    type: "action",
    parentId: FMEA_ID,
    data: { text, status: "open", ...data },
  };
}

function seedActions() {
  return seedLocalSite(createFakeServices(), [
    { type: "fmea", id: FMEA_ID, data: { title: "Gearbox", scope: "" } },
    buildAction("undated", {}),
    buildAction("tomorrow", { due: "2027-02-01", ownerId: OWNER_ID }),
    buildAction("today", { due: TODAY }),
    buildAction("yesterday", { due: "2027-01-30" }),
    buildAction("done first", {
      due: "2027-01-02",
      status: "done",
      doneAt: "2027-01-05T08:00:00.000Z",
    }),
    buildAction("done last", {
      status: "done",
      doneAt: "2027-01-06T08:00:00.000Z",
    }),
  ]);
}

it.each<[Omit<ActionFilter, "today">, string[]]>([
  [{ state: "open" }, ["yesterday", "today", "tomorrow", "undated"]],
  [{ state: "overdue" }, ["yesterday"]],
  [{ state: "due_today" }, ["today"]],
  [{ state: "done" }, ["done last", "done first"]],
  [{ state: "open", ownerId: OWNER_ID }, ["tomorrow"]],
])("lists %j as %j", async (filter, expectedTexts) => {
  const { records } = await seedActions();

  const entries = await listActionEntries(records, { ...filter, today: TODAY });

  expect(entries.map(({ action }) => action.data.text)).toEqual(expectedTexts);
});

it("hides the actions of a deleted record", async () => {
  const { records, writeRecords } = await seedActions();

  await writeRecords([{ kind: "delete", id: FMEA_ID }]);

  expect(
    await listActionEntries(records, { state: "open", today: TODAY }),
  ).toEqual([]);
});
