import type { Page } from "@playwright/test";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { buildDoneSteps } from "@/testing/problemSolvingBuilders";
import type { RecordData } from "@/types/records";

import { addMember, createSharedSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getButton,
  getField,
  getText,
  openTool,
  pressButton,
  pressRadio,
  pressTab,
} from "./support/screen";
import {
  signIn,
  signInOwnerAndEditor,
  startOfflineSite,
} from "./support/session";
import { confirmSignature } from "./support/signatures";
import { expect, test } from "./support/test";

const D2_FIELD = "Problem statement";
const D3_FIELD = "Containment and first good shipment";

async function createSiteWithReport(
  fields: Partial<RecordData<"report_8d">> = {},
) {
  return createSharedSite([
    {
      type: "report_8d",
      data: buildEightD({ title: "Oversize bore", ...fields }),
    },
  ]);
}

async function openReport(phone: Page) {
  await openTool(phone, "8D");
  await pressButton(phone, /Oversize bore/);
}

async function createComplaint(phone: Page) {
  await openTool(phone, "8D");
  await pressButton(phone, "New 8D");
  await getField(phone, "Title").fill("Oversize bore");
  await getField(phone, "Customer").fill("Norland Drives");
  await getField(phone, "Complaint reference").fill("ND-48113");
  await pressButton(phone, "Create 8D");
}

async function completeContainment(phone: Page) {
  await pressButton(phone, "Mark D0 done");
  await pressButton(phone, "Add team member");
  await pressRadio(phone, "Olivia Owner");
  await pressButton(phone, "Mark D1 done");
  await getField(phone, "How many").fill("7 of 240");
  await pressButton(phone, "Mark D2 done");
  await getField(phone, D3_FIELD).fill("All lots are on hold");
  await pressButton(phone, "Add stock location");
  await pressButton(phone, "Warehouse");
  await getField(phone, "Checked").fill("860");
  await getField(phone, "Rejected").fill("19");
  await pressButton(phone, "Save location");
  await pressButton(phone, "Mark D3 done");
}

test("a complaint goes offline to a signed interim PDF, then to closure, and syncs as closed", async ({
  openPhone,
}) => {
  test.slow();
  const site = await createSharedSite();
  const editor = await addMember(site, "Eddie Editor", "editor");
  const [phone, secondPhone] = [await openPhone(), await openPhone()];
  await signIn(phone, site.owner);
  await phone.context().setOffline(true);

  await test.step("sign and export D0 to D3", async () => {
    await createComplaint(phone);
    await expect(getText(phone, /^Containment due in 2[34] h$/)).toBeVisible();
    await completeContainment(phone);
    await pressButton(phone, "Sign interim report");
    await confirmSignature(phone);
    await pressButton(phone, "Export interim report");
    const { text } = await readExportedPdf(phone, "interim");
    expect(text).toMatch(
      /ND-48113.*7 of 240.*All lots are on hold.*Warehouse 860 19.*Valid/,
    );
    expect(text).not.toContain("D4");
  });

  await test.step("closing is refused until all steps are done and signed", async () => {
    await pressTab(phone, "Sign-off");
    await expect(getButton(phone, "Close 8D")).toBeDisabled();
    await pressButton(phone, "D4 Cause is not done");
    for (const stepKey of ["D4", "D5", "D6", "D7", "D8"])
      await pressButton(phone, `Mark ${stepKey} done`);
    await expect(
      getText(phone, "The interim signature covers only D0 to D3."),
    ).toBeVisible();
    await expect(getButton(phone, "Close 8D")).toBeDisabled();
  });

  await test.step("sign, close and export", async () => {
    await pressButton(phone, "Sign");
    await confirmSignature(phone);
    await pressButton(phone, "Close 8D");
    await expect(getButton(phone, "Reopen 8D")).toBeVisible();
    await pressButton(phone, "Export");
    const { text } = await readExportedPdf(phone, "closed");
    expect(text).toContain("Closed");
    expect(text.match(/Valid\b/g)).toHaveLength(2);
  });

  await phone.context().setOffline(false);
  await signIn(secondPhone, editor);
  await openTool(secondPhone, "8D");
  await expect(getButton(secondPhone, /Closed.*Oversize bore/)).toBeVisible();
});

test("two phones edit D2 and D3 offline and both texts survive", async ({
  openPhone,
}) => {
  const site = await createSiteWithReport();
  const [firstPhone, secondPhone] = await signInOwnerAndEditor(openPhone, site);
  for (const phone of [firstPhone, secondPhone]) {
    await openReport(phone);
    await phone.context().setOffline(true);
  }

  await pressTab(firstPhone, "D2 Problem");
  await getField(firstPhone, D2_FIELD).fill("The bore is 0.02 mm over");
  await pressTab(firstPhone, "D3 Contain");
  await pressTab(secondPhone, "D3 Contain");
  await getField(secondPhone, D3_FIELD).fill("All lots are on hold");
  await pressTab(secondPhone, "D2 Problem");
  for (const phone of [firstPhone, secondPhone])
    await phone.context().setOffline(false);

  await expect(getField(firstPhone, D3_FIELD)).toHaveValue(
    "All lots are on hold",
  );
  await expect(getField(secondPhone, D2_FIELD)).toHaveValue(
    "The bore is 0.02 mm over",
  );
  await pressTab(firstPhone, "D2 Problem");
  await pressTab(secondPhone, "D3 Contain");
  await expect(getField(firstPhone, D2_FIELD)).toHaveValue(
    "The bore is 0.02 mm over",
  );
  await expect(getField(secondPhone, D3_FIELD)).toHaveValue(
    "All lots are on hold",
  );
});

test("text typed in D2 survives a restart without leaving the field", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await createComplaint(phone);
  await pressTab(phone, "D2 Problem");

  await getField(phone, D2_FIELD).fill("The bore is 0.02 mm over");
  await expect(getText(phone, /· In progress$/)).toBeVisible();
  await phone.reload();

  await pressTab(phone, "D2 Problem");
  await expect(getField(phone, D2_FIELD)).toHaveValue(
    "The bore is 0.02 mm over",
  );
});

test("check 10: a viewer sees no edit control and exports the report", async ({
  openPhone,
}) => {
  const site = await createSiteWithReport({
    steps: buildDoneSteps(["D0", "D1", "D2"]),
  });
  const phone = await openPhone();
  await signIn(phone, await addMember(site, "Vera Viewer", "viewer"));

  await openReport(phone);

  await expect(getText(phone, "D3 Contain")).toBeVisible();
  await expect(phone.getByRole("textbox")).toHaveCount(0);
  await expect(
    getButton(phone, /^(Add|Mark|Edit|Sign|Owner|Due date)/),
  ).toHaveCount(0);
  await pressButton(phone, "Export");
  expect((await readExportedPdf(phone)).text).toContain("Result of D2");
  await pressButton(phone, "Export");
  expect((await readExportedWorkbook(phone)).Steps?.[2]).toMatchObject({
    Step: "D2",
    Text: "Result of D2",
    Done: "Yes",
  });
});
