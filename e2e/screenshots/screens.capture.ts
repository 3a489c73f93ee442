import type { Page } from "@playwright/test";

import { getDemoId } from "@/dev/demo/createDemoBuilder";
import { TEST_LOGINS } from "@/dev/testLogins";

import {
  captureScreen,
  captureVariants,
  saveScreenshot,
} from "./captureScreen";
import { saveReport } from "./saveReport";
import { chooseFile } from "../support/files";
import { getButton, getText, openTool, pressButton } from "../support/screen";
import { signIn, startOfflineSite } from "../support/session";
import { expect, test } from "../support/test";
import { DEMO_PATHS } from "../tour/demoPaths";
import {
  ALTERNATE_VIEWS,
  type DemoView,
  ROUTE_VIEWS,
  SHEET_VIEWS,
  SIGNED_VIEWS,
} from "../tour/demoViews";
import { openPath, openView } from "../tour/openView";

const UUID_PATTERN = /[\da-f]{8}-[\da-f]{4}-/;
const ACCOUNT_PATHS = [DEMO_PATHS.SignIn, DEMO_PATHS.Join, DEMO_PATHS.Account];
const OFFLINE_VIEW_NAMES = [
  "Home",
  "Assistant",
  "Sync",
  "History",
  "Members",
  "LotoRun",
];
const FMEA_CSV = `Process step;Failure mode;Effect;Sev;Cause;Occ;Det;RPN
Tighten cover;Torque too low;Oil leak;8;Worn wrench;5;3;100
Press bearing;Bearing tilted;Noise;7;Burr on the seat;3;4;84
Fill oil;Too little oil;Gear wear;12;Blocked nozzle;2;5;`;
const SITE_VIEWS = ROUTE_VIEWS.filter(
  ({ path }) => !ACCOUNT_PATHS.includes(path),
);

/** The VIEWS environment variable is a regular expression that selects views by name. */
function selectViews(...viewLists: DemoView[][]): DemoView[] {
  const pattern = new RegExp(process.env.VIEWS ?? "");
  return viewLists.flat().filter(({ name }) => pattern.test(name));
}

async function captureViews(phone: Page, variant: string, views: DemoView[]) {
  for (const view of selectViews(views)) {
    await openView(phone, view);
    await captureScreen(phone, variant, view.name);
  }
}

test("every route, signed record and main sheet", async ({ openPhone }) => {
  const phone = await openPhone();
  await signIn(phone, TEST_LOGINS.owner);
  const views = selectViews(
    ROUTE_VIEWS,
    ALTERNATE_VIEWS,
    SIGNED_VIEWS,
    SHEET_VIEWS,
  );
  for (const view of views) {
    await openView(phone, view);
    await captureVariants(phone, view.name);
  }
});

test("viewer states", async ({ openPhone }) => {
  const phone = await openPhone();
  await signIn(phone, TEST_LOGINS.viewer);
  await captureViews(phone, "viewer", SITE_VIEWS);
});

// The edits stay on the phone, so they do not reach the demo plant of the other captures.
test("offline states, a void signature and a new lockout", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signIn(phone, TEST_LOGINS.owner);
  await phone.context().setOffline(true);

  await openPath(phone, `/fmea/${getDemoId("fmea-paint")}`);
  await pressButton(phone, "Edit");
  await pressButton(phone, "Void and edit");
  await expect(getButton(phone, "Add failure mode")).toBeVisible();
  await captureVariants(phone, "Fmea-void");
  await pressButton(phone, "Export");
  await saveReport(phone, "pdf-a4", "Fmea-void");

  await openPath(
    phone,
    `/loto-procedures/${getDemoId("loto-procedure-mill-2")}`,
  );
  await pressButton(phone, "Start lockout");
  await pressButton(phone, "Mark as done");
  await expect(getButton(phone, "Photograph this step")).toBeVisible();
  await captureVariants(phone, "LotoRun-isolate");

  await captureViews(
    phone,
    "offline",
    ROUTE_VIEWS.filter(({ name }) => OFFLINE_VIEW_NAMES.includes(name)),
  );
});

test("empty states", async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(getButton(phone, "Continue offline")).toBeVisible();
  await captureScreen(phone, "empty", "SignIn");
  await startOfflineSite(phone);
  await captureViews(phone, "empty", [
    ...SITE_VIEWS.filter(({ path }) => !UUID_PATTERN.test(path)),
    { name: "Record-missing", path: DEMO_PATHS.Fmea },
  ]);
});

test("the steps of an import", async ({ openPhone }) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await openTool(phone, "FMEA");
  await pressButton(phone, "Import a spreadsheet");
  await chooseFile(phone, "Choose a file", {
    name: "Gearbox PFMEA.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(FMEA_CSV),
  });
  await expect(getButton(phone, "Preview")).toBeVisible();
  await captureVariants(phone, "Import-columns");

  await pressButton(phone, "Preview");
  await expect(
    getText(phone, "Nothing is saved until you import."),
  ).toBeVisible();
  await captureVariants(phone, "Import-preview");

  await pressButton(phone, "Import");
  await expect(getButton(phone, "Undo")).toBeVisible();
  await captureVariants(phone, "Import-done");
});

// The preview's SQLite runs in a worker, so its `postMessage` controls every query.
test("error and loading states", async ({ openPhone }) => {
  const phone = await openPhone();
  await startOfflineSite(phone);

  await phone.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error("simulated database failure");
    };
  });
  for (const name of ["FmeaList", "Fmea", "Work"] as const) {
    await openPath(phone, DEMO_PATHS[name]);
    await expect(getText(phone, "This did not load")).toBeVisible();
    await captureScreen(phone, "error", name);
  }

  await phone.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
  for (const name of ["SpcList", "Characteristic", "Oee"] as const) {
    await openPath(phone, DEMO_PATHS[name]);
    await expect(phone.getByRole("progressbar").first()).toBeVisible();
    await saveScreenshot(phone, "loading", name);
  }
});
