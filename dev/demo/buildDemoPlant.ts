import { addDemoFmeas } from "./addDemoFmeas";
import { createDemoBuilder, type DemoBuilder } from "./createDemoBuilder";

/** Returns the demo plant's records and files, dated relative to `nowMs`. */
export function buildDemoPlant(nowMs: number): DemoBuilder {
  const demo = createDemoBuilder(nowMs);
  addDemoFmeas(demo);
  return demo;
}
