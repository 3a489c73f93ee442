import { addDemoA3s } from "./addDemoA3s";
import { addDemoAnalyses } from "./addDemoAnalyses";
import { addDemoAudits } from "./addDemoAudits";
import { addDemoConnectedTools } from "./addDemoConnectedTools";
import { addDemoEightDs } from "./addDemoEightDs";
import { addDemoFmeas } from "./addDemoFmeas";
import { addDemoGageStudies } from "./addDemoGageStudies";
import { addDemoKaizens } from "./addDemoKaizens";
import { addDemoLockouts } from "./addDemoLockouts";
import { addDemoMachines } from "./addDemoMachines";
import { addDemoNotes } from "./addDemoNotes";
import { addDemoShifts } from "./addDemoShifts";
import { addDemoSpc } from "./addDemoSpc";
import { addDemoValueStreams } from "./addDemoValueStreams";
import { createDemoBuilder, type DemoBuilder } from "./createDemoBuilder";

/** Returns the demo plant's records and files, dated relative to `nowMs`. */
export function buildDemoPlant(nowMs: number): DemoBuilder {
  const demo = createDemoBuilder(nowMs);
  addDemoMachines(demo);
  addDemoShifts(demo);
  addDemoFmeas(demo);
  addDemoAnalyses(demo);
  addDemoEightDs(demo);
  addDemoA3s(demo);
  addDemoSpc(demo);
  addDemoLockouts(demo);
  addDemoGageStudies(demo);
  addDemoAudits(demo);
  addDemoValueStreams(demo);
  addDemoKaizens(demo);
  addDemoNotes(demo);
  addDemoConnectedTools(demo);
  return demo;
}
