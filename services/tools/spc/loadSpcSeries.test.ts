import { assessCapability } from "@taktwell/domain";

import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";
import {
  buildCharacteristic,
  buildSubgroups,
  CHARACTERISTIC_ID,
  getHourInstant,
  HIGH_READINGS,
  STABLE_READINGS,
} from "@/testing/spcBuilders";
import type { NewRecord } from "@/types/records";

import {
  loadRecentSpcPoints,
  loadSpcPage,
  loadSpcPoint,
  loadSpcSeries,
} from "./loadSpcSeries";
import type { SpcSummaryDetail } from "./spcDefinition";

async function seedSeries(subgroups: NewRecord[]) {
  const siteStore = await seedLocalSite(createFakeServices(), [
    buildCharacteristic(),
    ...subgroups,
  ]);
  const [characteristic] = await siteStore.records.listRecords({
    type: "characteristic",
  });
  if (!characteristic) throw new Error("the characteristic was not stored");
  return { ...siteStore, characteristic };
}

/** A slow wave with runs and trends, exclusions, subgroups of the wrong size and shared times. */
const IRREGULAR_SUBGROUPS = buildSubgroups(150, (hour) => ({
  takenAt: getHourInstant(hour - (hour % 10 === 5 ? 1 : 0)),
  values: STABLE_READINGS.map((value) => value + Math.sin(hour / 4)).slice(
    hour % 13 === 7 ? 1 : 0,
  ),
  exclusionReason: hour % 11 === 3 ? "Setup part" : null,
}));

describe("a window agrees with the whole series", () => {
  it("on every page", async () => {
    const { records, characteristic } = await seedSeries(IRREGULAR_SUBGROUPS);

    const pages = await Promise.all(
      [5, 4, 3, 2, 1, 0].map((pageIndex) =>
        loadSpcPage(records, characteristic, pageIndex),
      ),
    );

    const { points, alerts } = await loadSpcSeries(records, characteristic);
    expect(alerts.length).toBeGreaterThan(20);
    expect(pages.flatMap((page) => page.points)).toEqual(points);
  });

  it("for every single subgroup", async () => {
    const { records, characteristic } = await seedSeries(IRREGULAR_SUBGROUPS);
    const { points } = await loadSpcSeries(records, characteristic);

    const singlePoints = await Promise.all(
      points.map(({ subgroup }) =>
        loadSpcPoint(records, characteristic, subgroup),
      ),
    );

    expect(singlePoints).toEqual(points);
  });

  it("on capability", async () => {
    const { records, characteristic } = await seedSeries(IRREGULAR_SUBGROUPS);

    const recent = await loadRecentSpcPoints(records, characteristic);

    const { points } = await loadSpcSeries(records, characteristic);
    expect(assessCapability(characteristic.data, recent.points)).toEqual(
      assessCapability(characteristic.data, points),
    );
  });
});

it("reads a page, its look-back and the baseline, however long the series is", async () => {
  const { records, characteristic } = await seedSeries(buildSubgroups(1000));
  const listRecords = jest.spyOn(records, "listRecords");

  await loadSpcPage(records, characteristic, 3);

  expect(listRecords.mock.calls.map(([query]) => query.limit)).toEqual([
    25, 7, 20,
  ]);
});

it("raises an alert for an outlier that arrives after hundreds of newer subgroups", async () => {
  const { summaries, writeRecords } = await seedSeries(buildSubgroups(400));
  const listSummaries = () =>
    summaries.listSummaries<SpcSummaryDetail>({ types: ["characteristic"] });
  expect(await listSummaries()).toMatchObject([{ status: "in_control" }]);
  const data = { takenAt: getHourInstant(30.5), values: HIGH_READINGS };

  await writeRecords([
    {
      kind: "create",
      record: {
        type: "subgroup",
        id: "late",
        parentId: CHARACTERISTIC_ID,
        data,
      },
    },
  ]);

  expect(await listSummaries()).toMatchObject([
    {
      status: "out_of_control",
      detail: { latestAlert: { subgroupId: "late" } },
    },
  ]);
});
