import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { buildRca } from "@/services/tools/rca/buildRca";
import { createFakeServices } from "@/testing/createFakeServices";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { seedLocalSite } from "@/testing/seedLocalSite";
import {
  buildCharacteristic,
  buildSubgroups,
  CHARACTERISTIC_ID,
  HIGH_READINGS,
} from "@/testing/spcBuilders";
import type { NewRecord, RecordData } from "@/types/records";

import { buildAlertFollowUp } from "./alertFollowUps";
import { loadFmeaUpdates } from "./fmeaUpdates";
import { listRelatedRecords } from "./listRelatedRecords";

const [RCA_ID, FMEA_ID, ROW_ID] = [getTestId(1), getTestId(2), getTestId(3)];
const RATED_ROW = {
  ...EMPTY_FMEA_ROW,
  failureMode: "Bore oversize",
  severity: 7,
  occurrence: 4,
  detection: 6,
};

function seedLinkedRow(
  row: RecordData<"fmea_row"> = RATED_ROW,
  previousRatings: (number | null)[] | null = null,
) {
  const records: NewRecord[] = [
    { type: "rca", id: RCA_ID, data: buildRca({ problem: "Worn reamer" }) },
    { type: "fmea", id: FMEA_ID, data: { title: "Gearbox", scope: "" } },
    { type: "fmea_row", id: ROW_ID, parentId: FMEA_ID, data: row },
    {
      type: "link",
      data: {
        kind: "origin",
        source: { id: RCA_ID },
        target: { id: FMEA_ID, partId: ROW_ID },
        previousRatings,
      },
    },
    { type: "report_8d", data: buildEightD({ linkedRcaId: RCA_ID }) },
  ];
  return seedLocalSite(createFakeServices(), records);
}

describe("listRelatedRecords", () => {
  it("finds one link from either end", async () => {
    const siteStore = await seedLinkedRow();

    expect(await listRelatedRecords(siteStore, [RCA_ID])).toMatchObject([
      {
        relation: "outcome",
        summary: { title: "Gearbox" },
        partLabel: "Bore oversize",
      },
    ]);
    expect(await listRelatedRecords(siteStore, [FMEA_ID])).toMatchObject([
      { relation: "origin", summary: { title: "Worn reamer" } },
    ]);
  });

  it("keeps a deleted end, with its title", async () => {
    const siteStore = await seedLinkedRow();

    await siteStore.writeRecords([{ kind: "delete", id: RCA_ID }]);

    expect(await listRelatedRecords(siteStore, [FMEA_ID])).toMatchObject([
      { isDeleted: true, summary: null, root: { title: "Worn reamer" } },
    ]);
  });

  it("keeps a link whose other end is not on this phone", async () => {
    const siteStore = await seedLocalSite(createFakeServices(), [
      {
        type: "link",
        data: {
          kind: "related",
          source: { id: RCA_ID },
          target: { id: FMEA_ID },
        },
      },
    ]);

    expect(await listRelatedRecords(siteStore, [RCA_ID])).toMatchObject([
      { root: null, isDeleted: false },
    ]);
  });
});

describe("loadFmeaUpdates", () => {
  const ratings = [7, 4, 6, null, null, null];
  const revisedRow = {
    ...RATED_ROW,
    revisedSeverity: 7,
    revisedOccurrence: 2,
    revisedDetection: 3,
  };

  it.each([
    ["Added, not rated yet", EMPTY_FMEA_ROW, null, false],
    ["Added: RPN 168", RATED_ROW, null, true],
    ["Not rated again yet", RATED_ROW, ratings, false],
    ["Rated again: RPN 168 to 42", revisedRow, ratings, true],
  ])("reports %s", async (description, row, previousRatings, isRated) => {
    const siteStore = await seedLinkedRow(row, previousRatings);
    const reports = await siteStore.records.listRecords({ type: "report_8d" });

    const updates = await Promise.all(
      reports.map((report) => loadFmeaUpdates(siteStore, report)),
    );

    expect(updates).toMatchObject([[{ description, isRated }]]);
  });
});

describe("buildAlertFollowUp", () => {
  async function buildFollowUpData(
    type: "report_8d" | "rca",
    values: number[],
    alertCount: number,
  ) {
    const subgroups = buildSubgroups(21 + alertCount, (hour) => ({
      lot: `L${hour}`,
      ...(hour > 20 && { values }),
    })).map((subgroup, index) => ({ ...subgroup, id: getTestId(index) }));
    const siteStore = await seedLocalSite(createFakeServices(), [
      buildCharacteristic(),
      ...subgroups,
    ]);
    const alert = {
      characteristicId: CHARACTERISTIC_ID,
      subgroupId: getTestId(20 + alertCount),
    };
    return (await buildAlertFollowUp(siteStore, type, alert)).data;
  }

  it("lists the lots since the last in-control subgroup", async () => {
    expect(
      await buildFollowUpData("report_8d", HIGH_READINGS, 2),
    ).toMatchObject({ lots: "L21, L22" });
  });

  it("lists the lots of a whole run", async () => {
    expect(
      await buildFollowUpData("report_8d", [9.5, 10.5, 11.5, 10.5, 10.5], 8),
    ).toMatchObject({
      lots: "L21, L22, L23, L24, L25, L26, L27, L28",
    });
  });

  it("states the characteristic, rule, readings and lots in an analysis", async () => {
    expect(await buildFollowUpData("rca", HIGH_READINGS, 1)).toMatchObject({
      problem: [
        "Bore diameter out of control",
        "Mean is above the upper control limit.",
        "Readings: 11 · 12 · 13 · 12 · 12 mm (specification 7 to 13 mm)",
        "Lots: L21",
      ].join("\n"),
    });
  });
});
