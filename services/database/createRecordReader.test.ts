import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";
import type { NewRecord } from "@/types/records";

function buildAction(
  id: string,
  due: string,
  fieldKey: string | null = null,
): NewRecord {
  return {
    type: "action",
    id,
    parentId: "row",
    data: { text: id, status: "open", due, fieldKey },
  };
}

const ROW_DATA = {
  item: "Bolt",
  failureMode: "Ölverlust",
  effect: "",
  cause: "",
  control: "",
  severity: 8,
  occurrence: 5,
  detection: 3,
};

function seedFmea(actions: NewRecord[] = [], services = createFakeServices()) {
  return seedLocalSite(services, [
    { type: "fmea", id: "fmea", data: { title: "Gearbox", scope: "" } },
    { type: "fmea_row", id: "row", parentId: "fmea", data: ROW_DATA },
    ...actions,
  ]);
}

const listIds = (records: { id: string }[]) => records.map(({ id }) => id);

describe("queries", () => {
  const ACTIONS = [
    buildAction("march", "2027-03-01"),
    buildAction("january", "2027-01-01", "D3"),
    buildAction("february", "2027-02-01"),
  ];

  it("order and page by sort key", async () => {
    const { records } = await seedFmea(ACTIONS);

    expect(
      listIds(
        await records.listRecords({ type: "action", limit: 2, offset: 1 }),
      ),
    ).toEqual(["february", "march"]);
  });

  it("include the lower bound and exclude the upper", async () => {
    const { records } = await seedFmea(ACTIONS);
    const bounds = {
      sortKeyFrom: "open:2027-02-01",
      sortKeyBefore: "open:2027-03-01",
    };

    expect(
      listIds(await records.listRecords({ type: "action", ...bounds })),
    ).toEqual(["february"]);
  });

  it("match a null data field", async () => {
    const { records } = await seedFmea(ACTIONS);

    expect(
      await records.countRecords({
        type: "action",
        dataEquals: { fieldKey: null },
      }),
    ).toBe(2);
  });

  it("see only their own site", async () => {
    const services = createFakeServices();
    await seedFmea(ACTIONS, services);

    const { records } = await seedLocalSite(services);

    expect(await records.getRecords(["fmea"])).toEqual([]);
    expect(await records.countRecords({ type: "action" })).toBe(0);
  });
});

describe("descendants", () => {
  it("are hidden with a deleted ancestor and come back with it", async () => {
    const { records, writeRecords } = await seedFmea([
      buildAction("action", "2027-01-01"),
    ]);

    await writeRecords([{ kind: "delete", id: "fmea" }]);
    expect(await records.countRecords({ type: "action" })).toBe(0);

    await writeRecords([{ kind: "restore", id: "fmea" }]);
    expect(await records.countRecords({ type: "action" })).toBe(1);
  });

  it("leave the tree with a deleted row", async () => {
    const { records, writeRecords } = await seedFmea([
      buildAction("action", "2027-01-01"),
    ]);

    await writeRecords([{ kind: "delete", id: "row" }]);

    expect(await records.loadTrees(["fmea"])).toMatchObject([
      { descendants: [] },
    ]);
  });

  it("are listed in the trash with their root", async () => {
    const { listTrash, writeRecords } = await seedFmea();

    await writeRecords([{ kind: "delete", id: "row" }]);

    expect(await listTrash()).toMatchObject([
      { record: { id: "row" }, root: { id: "fmea", title: "Gearbox" } },
    ]);
  });
});

describe("summaries", () => {
  it("follow a change to a grandchild", async () => {
    const { summaries, writeRecords } = await seedFmea();
    expect(await summaries.listSummaries({ types: ["fmea"] })).toMatchObject([
      { status: "needs_action" },
    ]);

    await writeRecords([
      {
        kind: "create",
        record: { ...buildAction("action", "2027-01-01"), id: "action" },
      },
    ]);

    expect(await summaries.listSummaries({ types: ["fmea"] })).toMatchObject([
      { status: "actions_open" },
    ]);
  });

  it("are searched by every word, ignoring case and accents", async () => {
    const { summaries } = await seedFmea();

    expect(
      await summaries.countSummaries({
        types: ["fmea"],
        searchText: "olverlust GEAR",
      }),
    ).toBe(1);
    expect(
      await summaries.countSummaries({
        types: ["fmea"],
        searchText: "olverlust pump",
      }),
    ).toBe(0);
  });

  it("omit a deleted root", async () => {
    const { summaries, writeRecords } = await seedFmea();
    await summaries.listSummaries({ types: ["fmea"] });

    await writeRecords([{ kind: "delete", id: "fmea" }]);

    expect(await summaries.listSummaries({ types: ["fmea"] })).toEqual([]);
  });
});
