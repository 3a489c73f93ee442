import { buildRca } from "@/services/tools/rca/buildRca";
import { buildLongCauses } from "@/testing/problemSolvingBuilders";

import { createSharedSite } from "./support/api";
import { readExportedPdf, readExportedWorkbook } from "./support/exports";
import {
  getField,
  getText,
  openTool,
  pressButton,
  pressTab,
} from "./support/screen";
import { signIn, startOfflineSite } from "./support/session";
import { expect, test } from "./support/test";

test("an analysis started from D4 survives a change of mode and appears in the 8D's PDF", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startOfflineSite(phone);
  await openTool(phone, "8D");
  await pressButton(phone, "New 8D");
  await getField(phone, "Title").fill("Oversize bore");
  await pressButton(phone, "Create 8D");
  await pressTab(phone, "D4 Cause");
  await pressButton(phone, "New analysis: Why it happened");
  await pressButton(phone, "Create analysis");

  await pressButton(phone, "Ask why");
  await getField(phone, "Why 1").fill("The reamer was worn");
  await pressButton(phone, "Root cause: Why 1");
  await pressTab(phone, "Fishbone");
  await expect(
    phone.getByRole("img", { name: /^Fishbone diagram/ }),
  ).toBeVisible();
  await pressTab(phone, "5 Whys");
  await expect(getText(phone, "Root cause found")).toBeVisible();
  await pressButton(phone, "Go back");
  await pressButton(phone, "Export");

  expect((await readExportedPdf(phone)).text).toMatch(
    /Why it happened: Oversize bore.*Root cause: The reamer was worn/,
  );
});

test("a fishbone with 30 long causes is drawn on screen and exported in full", async ({
  openPhone,
}) => {
  const causes = buildLongCauses(5);
  const site = await createSharedSite([
    {
      type: "rca",
      data: buildRca({
        mode: "fishbone",
        problem: "Oversize bore",
        causes,
        rootCauseId: causes[7]?.id,
      }),
    },
  ]);
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await openTool(phone, "Root cause");

  await pressButton(phone, /Oversize bore/);

  await expect(
    phone.getByRole("img", {
      name: /^Fishbone diagram with 30 causes\. Root cause: Cause 8/,
    }),
  ).toBeVisible();
  await pressButton(phone, "Export");
  const { text, html } = await readExportedPdf(phone);
  expect(html).toContain("Fishbone diagram with 30 causes");
  expect(causes.filter((cause) => !text.includes(cause.text))).toEqual([]);
  await pressButton(phone, "Export");
  expect((await readExportedWorkbook(phone)).Analysis).toHaveLength(30);
});
