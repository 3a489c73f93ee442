import { assessCapability } from "@taktwell/domain";
import fc from "fast-check";

import {
  buildSubgroups,
  CHARACTERISTIC_ID,
  getHourInstant,
  HIGH_READINGS,
  STABLE_READINGS,
} from "@/testing/spcBuilders";
import {
  type ChartSite,
  openChartSite,
  SERIES_CHANGES,
} from "@/testing/spcSeriesChanges";
import { getLatestUpdate } from "@/utils/getLatestUpdate";

import { listCapabilityIndices } from "./capabilityText";
import { loadSpcAlerts } from "./loadSpcAlerts";
import { loadSpcSeries } from "./loadSpcSeries";
import type { SpcSummaryDetail } from "./spcDefinition";
import { listSubgroups } from "./subgroupQueries";

const SUBGROUP_COUNT = 160;

/** A slow wave with runs and trends, shared times and subgroups of the wrong size. */
function buildIrregularSubgroups(
  readings: readonly number[],
  excludedCount: number,
) {
  return buildSubgroups(SUBGROUP_COUNT, (hour) => ({
    takenAt: getHourInstant(hour - (hour % 10 === 5 ? 1 : 0)),
    values: readings
      .map((value) => value + Math.sin(hour / 4))
      .slice(hour % 37 === 30 ? 1 : 0),
    exclusionReason: hour < excludedCount ? "Setup part" : null,
  }));
}

async function loadSummary({ summaries }: ChartSite) {
  const [summary] = await summaries.listSummaries<SpcSummaryDetail>({
    types: ["characteristic"],
  });
  return summary;
}

async function expectFullEvaluation(site: ChartSite) {
  const characteristic = await site.loadCharacteristic();
  const { status, points, alerts, incompleteSubgroups } = await loadSpcSeries(
    site.records,
    characteristic,
  );
  const study = assessCapability(characteristic.data, points);
  const latestAlert = alerts.at(-1);
  expect(await loadSummary(site)).toMatchObject({
    status,
    updatedAt: getLatestUpdate([
      characteristic,
      ...points.map(({ subgroup }) => subgroup),
    ]),
    detail: {
      subgroupCount: points.length,
      alertCount: alerts.length,
      latestAlert: latestAlert ? { subgroupId: latestAlert.subgroup.id } : null,
      incompleteCount: incompleteSubgroups.length,
      firstIncompleteId: incompleteSubgroups[0]?.id ?? null,
      capabilityIndex:
        (study && listCapabilityIndices(study))?.find(
          ({ label }) => label === "Cpk",
        ) ?? null,
      sparkline: points.slice(-25).map(({ location, violations }) => ({
        value: location.value,
        isViolation: violations.length > 0,
      })),
    },
  });
  expect(await loadSpcAlerts(site, characteristic)).toEqual(alerts);
}

/** The first checkpoint lies near hour 55. */
const hourArbitrary = fc.oneof(
  fc.nat(SUBGROUP_COUNT + 20),
  fc.integer({ min: 50, max: 70 }),
);

const changeArbitrary = fc.record({
  applyChange: fc.constantFrom(...Object.values(SERIES_CHANGES)),
  subgroupIndex: hourArbitrary,
  hour: hourArbitrary,
  offset: fc.constantFrom(-5, -0.3, 0.3, 5),
  missingCount: fc.constantFrom(0, 0, 0, 1),
});

const seriesArbitrary = fc.record({
  chart: fc.constantFrom(
    { chartType: "xbar_r" as const, readings: STABLE_READINGS },
    { chartType: "individuals" as const, readings: [10] },
  ),
  // With 70 exclusions, the trial baseline lies after the checkpoint.
  excludedCount: fc.constantFrom(0, 70),
  batches: fc.array(fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }), {
    minLength: 4,
    maxLength: 6,
  }),
});

it("equals the evaluation of the whole series after any changes", async () => {
  const property = fc.asyncProperty(
    seriesArbitrary,
    async ({ chart: { chartType, readings }, excludedCount, batches }) => {
      const site = await openChartSite(
        buildIrregularSubgroups(readings, excludedCount),
        { chartType, subgroupSize: readings.length },
      );
      await loadSummary(site);
      for (const changes of batches) {
        for (const change of changes) {
          const characteristic = await site.loadCharacteristic();
          const subgroups = await listSubgroups(site.records, characteristic);
          const subgroup = subgroups[change.subgroupIndex] ?? subgroups.at(-1);
          if (!subgroup) throw new Error("the series has no subgroup");
          const values = readings
            .map((value) => value + change.offset)
            .slice(change.missingCount);
          const data = { takenAt: getHourInstant(change.hour), values };
          await change.applyChange(site, { subgroup, data });
        }
        await expectFullEvaluation(site);
      }
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 15 });
}, 120_000);

function addSubgroup(site: ChartSite, hour: number, values: number[]) {
  const data = { takenAt: getHourInstant(hour), values };
  return site.createRecords([
    { type: "subgroup", parentId: CHARACTERISTIC_ID, data },
  ]);
}

/** One outlier at hour 30 of 1,000, with the summary already cached. */
async function openSiteWithOldAlert() {
  const site = await openChartSite(
    buildSubgroups(1000, (hour) =>
      hour === 30 ? { values: HIGH_READINGS } : {},
    ),
  );
  await loadSummary(site);
  return site;
}

async function countReadRecords(
  site: ChartSite,
  readSite: () => Promise<unknown>,
): Promise<number> {
  const listRecords = jest.spyOn(site.records, "listRecords");
  await readSite();
  const lists = await Promise.all(
    listRecords.mock.results.map(({ value }) => value),
  );
  return lists.flat().length;
}

it("keeps an alert open that lies before the checkpoint", async () => {
  const site = await openSiteWithOldAlert();

  await addSubgroup(site, 1000, STABLE_READINGS);

  expect(await loadSummary(site)).toMatchObject({
    status: "out_of_control",
    detail: {
      subgroupCount: 1001,
      latestAlert: { takenAt: getHourInstant(30) },
    },
  });
});

it("reads only the newest subgroups after one is added", async () => {
  const site = await openSiteWithOldAlert();
  await addSubgroup(site, 1000, STABLE_READINGS);

  const readCount = await countReadRecords(site, () => loadSummary(site));

  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThan(300);
});

it("lists an old alert without reading the subgroups after it", async () => {
  const site = await openSiteWithOldAlert();
  const characteristic = await site.loadCharacteristic();

  const readCount = await countReadRecords(site, () =>
    loadSpcAlerts(site, characteristic),
  );

  // The alert, its look-back and the trial baseline.
  expect(readCount).toBe(1 + 7 + 20);
});

it("includes a back-dated subgroup that is saved during a recalculation", async () => {
  const site = await openSiteWithOldAlert();
  await addSubgroup(site, 1000, STABLE_READINGS);
  const { loadTrees } = site.records;
  jest.spyOn(site.records, "loadTrees").mockImplementationOnce(async (ids) => {
    await addSubgroup(site, 60.5, HIGH_READINGS);
    return loadTrees(ids);
  });

  expect(await loadSummary(site)).toMatchObject({
    detail: { subgroupCount: 1002, alertCount: 2 },
  });
});
