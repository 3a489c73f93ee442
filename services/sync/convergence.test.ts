import fc from "fast-check";

import { runScenario } from "@/testing/sync/runScenario";
import { scenarioArbitrary } from "@/testing/sync/scenarioSteps";
import { createInMemoryTeam } from "@/testing/sync/testTeams";

const SEED = Number(process.env.SYNC_SEED ?? 20270110);
// sql.js can hold the databases of about 200 runs.
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 40);

it("converges and loses no value through edits, outages, lost replies, crashes and skewed clocks", async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, (scenario) =>
      runScenario(createInMemoryTeam({ pageSize: 3 }), scenario),
    ),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
