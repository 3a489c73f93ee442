import { addDemoFmeas } from "./addDemoFmeas";
import { addDemoMachines } from "./addDemoMachines";
import { addDemoGageStudies } from "./addDemoGageStudies";
import { createDemoBuilder, type DemoBuilder } from "./createDemoBuilder";

/** Returns the demo plant's records and files, dated relative to `nowMs`. */
export function buildDemoPlant(nowMs: number): DemoBuilder {
  const demo = createDemoBuilder(nowMs);
  addDemoMachines(demo);
  addDemoFmeas(demo);
  addDemoGageStudies(demo);
  return demo;
}
