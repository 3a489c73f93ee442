import type { JsonObject } from "@taktwell/domain";

import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";
import { buildFmeaEdits } from "@/testing/sync/buildFmeaEdits";

const id = "fmea-1";
const STEPS = [
  { id: "first", text: "Drill" },
  { id: "second", text: "Ream" },
];
const DATA = { title: "Gearbox", scope: "", steps: STEPS };

async function seedFmea() {
  const services = createFakeServices();
  services.clock.freezeTime("2027-01-10T09:00:00.000Z");
  const store = await seedLocalSite(services, [
    { type: "fmea", id, data: DATA },
  ]);
  return {
    services,
    store,
    getRecord: async () => (await store.records.getRecords([id]))[0],
    /** Each call starts from `DATA`, like a form that was opened once. */
    saveForm: (fields: JsonObject) =>
      store.writeRecords([
        {
          kind: "update",
          id,
          seenData: DATA,
          editedData: { ...DATA, ...fields },
        },
      ]),
  };
}

it("writes only the fields that the user changed", async () => {
  const { saveForm, getRecord } = await seedFmea();

  await saveForm({ title: "Pump" });
  await saveForm({ scope: "Line 2" });

  expect((await getRecord())?.data).toMatchObject({
    title: "Pump",
    scope: "Line 2",
  });
});

it("patches list items by id", async () => {
  const { saveForm, getRecord } = await seedFmea();

  await saveForm({ steps: [...STEPS, { id: "third", text: "Hone" }] });
  await saveForm({ steps: [{ id: "second", text: "Ream to size" }] });

  expect((await getRecord())?.data).toMatchObject({
    steps: [
      { id: "second", text: "Ream to size" },
      { id: "third", text: "Hone" },
    ],
  });
});

it("skips an edit that changes nothing", async () => {
  const { saveForm, getRecord } = await seedFmea();

  await saveForm({ title: "Gearbox" });

  expect((await getRecord())?.updatedAt).toBe("2027-01-10T09:00:00.000Z");
});

it("increases updatedAt when the clock goes back", async () => {
  const { services, saveForm, getRecord } = await seedFmea();
  services.clock.freezeTime("2027-01-10T08:00:00.000Z");

  await saveForm({ title: "Pump" });

  expect((await getRecord())?.updatedAt).toBe("2027-01-10T09:00:00.001Z");
});

it("refuses a record over 1 MB", async () => {
  const { saveForm, getRecord } = await seedFmea();
  const notes = Array.from({ length: 60 }, () => "x".repeat(20_000));

  await expect(saveForm({ notes })).rejects.toMatchObject({
    code: "record_too_large",
  });
  expect((await getRecord())?.data).toEqual(DATA);
});

it("stores none of the edits when one fails", async () => {
  const { store } = await seedFmea();

  await expect(
    store.writeRecords([
      ...buildFmeaEdits(3),
      { kind: "delete", id: "unknown" },
    ]),
  ).rejects.toMatchObject({
    code: "not_found",
  });
  expect(await store.records.countRecords({ type: "fmea" })).toBe(1);
});

it("removes the characters that the server cannot store", async () => {
  const { saveForm, getRecord } = await seedFmea();

  await saveForm({ title: "Pu\u0000mp\ud83d" });

  expect((await getRecord())?.data).toMatchObject({ title: "Pump\ufffd" });
});
