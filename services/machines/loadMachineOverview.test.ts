import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { createFakeServices } from "@/testing/createFakeServices";
import {
  buildAlertingChart,
  buildMachine,
  buildOpenAction,
} from "@/testing/homeRecords";
import { LOTO_PROCEDURE } from "@/testing/lotoRecords";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { seedLocalSite } from "@/testing/seedLocalSite";
import { buildCharacteristic } from "@/testing/spcBuilders";
import type { NewRecord } from "@/types/records";

import { loadMachineOverview } from "./loadMachineOverview";

const MACHINE_ID = getTestId(1);
const OTHER_MACHINE_ID = getTestId(2);
const CHART_ID = getTestId(3);
const REPORT_ID = getTestId(4);
const SHIFT_ID = getTestId(5);

const REPORT: NewRecord = {
  type: "report_8d",
  id: REPORT_ID,
  data: buildEightD({ title: "Oil leak" }),
};
const SHIFT: NewRecord = {
  type: "shift_log",
  id: SHIFT_ID,
  parentId: MACHINE_ID,
  data: {
    start: "2026-01-12T06:00:00.000Z",
    end: "2026-01-12T22:00:00.000Z",
    plannedMin: 960,
    totalCount: 700,
    goodCount: 665,
    state: "closed",
  },
};

function buildReportLink(sourceId: string): NewRecord {
  return {
    type: "link",
    data: {
      kind: "origin",
      source: { id: sourceId },
      target: { id: REPORT_ID },
    },
  };
}

function buildBreakdownAt(hour: number): NewRecord {
  return {
    type: "downtime",
    parentId: SHIFT_ID,
    data: {
      start: `2026-01-12T${hour}:00:00.000Z`,
      end: `2026-01-12T${hour}:20:00.000Z`,
      reason: "breakdown",
      note: "",
    },
  };
}

async function loadOverview(records: NewRecord[]) {
  const siteStore = await seedLocalSite(createFakeServices(), [
    buildMachine(MACHINE_ID, "Mill 2"),
    buildMachine(OTHER_MACHINE_ID, "Press 3"),
    ...records,
  ]);
  return loadMachineOverview(siteStore, {
    machineId: MACHINE_ID,
    today: "2026-01-12",
  });
}

describe("loadMachineOverview", () => {
  it("lists only the machine's own characteristics and procedures", async () => {
    const overview = await loadOverview([
      buildCharacteristic({ machineId: MACHINE_ID }, CHART_ID),
      buildCharacteristic({ name: "Force", machineId: OTHER_MACHINE_ID }),
      LOTO_PROCEDURE,
    ]);

    expect(overview.characteristics).toMatchObject([{ id: CHART_ID }]);
    expect(overview.procedures).toEqual([]);
  });

  it("lists a problem once when it is linked to the machine and to its characteristic", async () => {
    const { openProblems } = await loadOverview([
      buildCharacteristic({ machineId: MACHINE_ID }, CHART_ID),
      REPORT,
      buildReportLink(CHART_ID),
      buildReportLink(MACHINE_ID),
    ]);

    expect(openProblems).toMatchObject([{ summary: { title: "Oil leak" } }]);
  });

  it("omits the problem of another machine", async () => {
    const { openProblems } = await loadOverview([
      REPORT,
      buildReportLink(OTHER_MACHINE_ID),
    ]);

    expect(openProblems).toEqual([]);
  });

  it("lists the open actions of its problems and shifts by due date", async () => {
    const { openActions } = await loadOverview([
      REPORT,
      SHIFT,
      buildReportLink(MACHINE_ID),
      buildOpenAction(REPORT_ID, { text: "Sort the lot", due: "2026-01-20" }),
      buildOpenAction(SHIFT_ID, { text: "Order a belt", due: "2026-01-14" }),
      buildOpenAction(REPORT_ID, { text: "Call back", status: "done" }),
      buildOpenAction(OTHER_MACHINE_ID, { text: "Grease the ram" }),
    ]);

    expect(openActions.map(({ action }) => action.data.text)).toEqual([
      "Order a belt",
      "Sort the lot",
    ]);
  });

  it("orders the timeline across tools, newest first", async () => {
    const { timeline } = await loadOverview([
      ...buildAlertingChart(CHART_ID, { machineId: MACHINE_ID }),
      SHIFT,
      buildBreakdownAt(10),
      REPORT,
      buildReportLink(CHART_ID),
    ]);

    expect(timeline.map(({ title }) => title)).toEqual([
      "8D started",
      "Broke down",
      "Alert on Bore diameter",
    ]);
  });

  it("keeps the latest 4 of 11 breakdowns", async () => {
    const breakdowns = Array.from({ length: 11 }, (_, index) =>
      buildBreakdownAt(10 + index),
    );

    const { timeline } = await loadOverview([SHIFT, ...breakdowns]);

    expect(timeline).toHaveLength(4);
    expect(timeline.at(-1)?.time).toBe("2026-01-12T17:00:00.000Z");
  });

  it("keeps 10 of 11 events", async () => {
    const charts = Array.from({ length: 11 }, (_, index) =>
      buildAlertingChart(getTestId(20 + index), { machineId: MACHINE_ID }),
    );

    const { timeline } = await loadOverview(charts.flat());

    expect(timeline).toHaveLength(10);
  });
});
