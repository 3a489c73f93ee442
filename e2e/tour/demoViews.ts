import { getDemoId } from "@/dev/demo/createDemoBuilder";

import { DEMO_PATHS } from "./demoPaths";

export interface DemoView {
  name: string;
  path: string;
  /** The accessible names of the buttons, tabs or options to press after `path` opens. */
  presses?: (string | RegExp)[];
}

function defineView(
  name: string,
  path: string,
  ...presses: (string | RegExp)[]
): DemoView {
  return { name, path, presses };
}

function getRecordPath(listPath: string, demoKey: string): string {
  return `${listPath}/${getDemoId(demoKey)}`;
}

export const ROUTE_VIEWS = Object.entries(DEMO_PATHS).map(([name, path]) =>
  defineView(name, path),
);

/** Layouts of a route that its entry in `DEMO_PATHS` does not show. */
export const ALTERNATE_VIEWS = [
  defineView("Shift-live", DEMO_PATHS.Machine, "Live shift"),
  defineView("Work-approvals", "/work?view=approvals"),
  defineView("EightD-team", `${DEMO_PATHS.EightD}?partId=D1`),
  defineView("EightD-problem", `${DEMO_PATHS.EightD}?partId=D2`),
  defineView(
    "EightD-proof",
    `${getRecordPath("/8d", "eight-d-journal")}?partId=D6`,
  ),
  defineView("Rca-whys", getRecordPath("/rca", "rca-changeover")),
  defineView(
    "Fmea-row",
    `${DEMO_PATHS.Fmea}?partId=${getDemoId("fmea-gearbox-row-0")}`,
  ),
  defineView("Msa-setup", DEMO_PATHS.Msa, "Setup"),
  defineView("Msa-readings", getRecordPath("/msa", "msa-shaft"), "Readings"),
  defineView("Oee-shifts", DEMO_PATHS.Oee, "Shifts"),
];

export const SIGNED_VIEWS = [
  defineView("EightD-signed", getRecordPath("/8d", "eight-d-leak")),
  defineView("A3-signed", getRecordPath("/a3", "a3-seal")),
  defineView("Fmea-signed", getRecordPath("/fmea", "fmea-paint")),
  defineView("FiveS-signed", getRecordPath("/five-s", "audit-line-2-fourth")),
  defineView("LotoRun-signed", getRecordPath("/loto", "loto-run-mill-2")),
];

export const SHEET_VIEWS = [
  defineView("Sheet-export", DEMO_PATHS.Fmea, "Export"),
  defineView("Sheet-menu", DEMO_PATHS.Fmea, "More"),
  defineView("Sheet-action", DEMO_PATHS.Kaizen, "Add action"),
  defineView("Sheet-photo", `${DEMO_PATHS.EightD}?partId=D2`, /^Open photo 1/),
  defineView("Sheet-owner", DEMO_PATHS.EightDList, "Owner: Any owner"),
  defineView("Sheet-new-8d", DEMO_PATHS.EightDList, /^New /),
  defineView("Sheet-new-characteristic", DEMO_PATHS.SpcList, /^New /),
  defineView("Sheet-new-machine", DEMO_PATHS.Machines, /^New /),
  defineView("Sheet-oee-range", DEMO_PATHS.Oee, /^Period: /, "Chosen dates"),
  defineView("Sheet-assistant-note", DEMO_PATHS.Fmea, /^Risk assessment/),
  defineView("Sheet-spc-alert", DEMO_PATHS.Characteristic, /^Out of control/),
  defineView("Sheet-counts", DEMO_PATHS.Machine, "Live shift", "Counts"),
  defineView("Sheet-new-lockout", DEMO_PATHS.LotoRunList, "New lockout"),
  defineView("Sheet-vsm-step", DEMO_PATHS.Vsm, "Add step"),
];
