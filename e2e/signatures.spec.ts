import { buildFmeaRecords } from "@/testing/fmeaRecords";

import { createSharedSite } from "./support/api";
import {
  getButton,
  getField,
  getText,
  openTool,
  pressButton,
  pressRadio,
  pressTab,
} from "./support/screen";
import { signInOwnerAndEditor } from "./support/session";
import { confirmSignature } from "./support/signatures";
import { expect, test } from "./support/test";

test("an FMEA is sent for approval, sent back, signed and voided", async ({
  openPhone,
}) => {
  const site = await createSharedSite(buildFmeaRecords({ severity: 8 }));
  const [approver, requester] = await signInOwnerAndEditor(openPhone, site);

  await test.step("the request reaches the approver's Work tab", async () => {
    await openTool(requester, "FMEA");
    await pressButton(requester, /Gearbox assembly/);
    await pressButton(requester, "Request approval");
    await pressButton(requester, "Send request");
    await pressTab(approver, "Work");
    await pressTab(approver, "Approvals · 1");
    await pressButton(approver, /Gearbox assembly.*From Eddie Editor/);
    await expect(
      getText(approver, "Eddie Editor asks for your approval"),
    ).toBeVisible();
  });

  await test.step("the requester sees why it was sent back", async () => {
    await pressButton(approver, "Send back");
    await getField(approver, "Reason").fill("Name the cause first");
    await pressButton(approver, "Send back with reason");
    await expect(getText(requester, "Name the cause first")).toBeVisible();
  });

  await test.step("the approver's signature locks it for the requester", async () => {
    await pressButton(requester, "Request approval");
    await pressButton(requester, "Send request");
    await pressButton(approver, "Approve and sign");
    await confirmSignature(approver, "Quality manager");
    await expect(getText(requester, "Signed by Olivia Owner")).toBeVisible();
    await expect(getButton(requester, "Add failure mode")).toBeHidden();
  });

  await test.step("an edit voids it, and the approver sees what changed", async () => {
    await pressButton(requester, "Edit");
    await pressButton(requester, "Void and edit");
    await pressButton(requester, /Torque too low/);
    await pressRadio(requester, "Severity 3");
    await pressButton(approver, /Void.*See what changed/);
    await expect(getText(approver, "Torque too low · Severity")).toBeVisible();
  });
});
