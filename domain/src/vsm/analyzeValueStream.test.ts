import { analyzeValueStream } from "./analyzeValueStream";
import { compareValueStreams } from "./compareValueStreams";

const MILL = {
  id: "mill",
  name: "Mill",
  cycleSec: 300,
  waitSec: 0,
  valueAdding: true,
  operators: 1,
  inventory: 0,
};
const INSPECT = {
  id: "inspect",
  name: "Inspect",
  cycleSec: 180,
  waitSec: 16_200,
  valueAdding: false,
  operators: 1,
  inventory: 120,
};
const ASSEMBLE = {
  id: "assemble",
  name: "Assemble",
  cycleSec: 240,
  waitSec: 10_080,
  valueAdding: true,
  operators: 2,
  inventory: 60,
};
const steps = [MILL, INSPECT, ASSEMBLE];
const DEMAND = { dailyDemand: 120, workingSecPerDay: 28_800 };

describe("analyzeValueStream", () => {
  it("sums cycle and wait into lead time, and value-adding cycles into efficiency", () => {
    expect(analyzeValueStream({ steps }).totals).toMatchObject({
      leadTimeSec: 27_000,
      valueAddingSec: 540,
      efficiency: 0.02,
    });
  });

  it("has no efficiency when the lead time is 0", () => {
    expect(analyzeValueStream({ steps: [] }).totals.efficiency).toBeNull();
  });

  it("has no takt time or inventory days without demand", () => {
    expect(
      analyzeValueStream({ steps, workingSecPerDay: 28_800 }).totals,
    ).toMatchObject({ taktSec: null, inventoryDays: null });
  });

  it("marks a step above takt time but not one equal to it", () => {
    const analysis = analyzeValueStream({ steps, ...DEMAND });

    expect(analysis.totals.taktSec).toBe(240);
    expect(analysis.steps.map((step) => step.isSlowerThanTakt)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("keeps inventory days out of the lead time", () => {
    expect(analyzeValueStream({ steps, ...DEMAND }).totals).toMatchObject({
      inventoryDays: 1.5,
      leadTimeSec: 27_000,
    });
  });
});

describe("compareValueStreams", () => {
  it("gives the lead time change and the removed steps", () => {
    const comparison = compareValueStreams(
      { steps },
      { steps: [MILL, ASSEMBLE] },
    );

    expect(comparison.leadTimeChangeRatio).toBeCloseTo(-0.6067, 4);
    expect(comparison).toMatchObject({
      removedSteps: [INSPECT],
      addedSteps: [],
    });
  });

  it("has no change ratio from a lead time of 0", () => {
    expect(
      compareValueStreams({ steps: [] }, { steps }).leadTimeChangeRatio,
    ).toBeNull();
  });
});
