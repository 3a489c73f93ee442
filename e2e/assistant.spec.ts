import {
  buildFmeaRecords,
  FLAGGED_RATINGS,
  FMEA_ID,
} from "@/testing/fmeaRecords";

import { createSharedSite } from "./support/api";
import { getButton, getText, openTool, pressButton } from "./support/screen";
import { signIn } from "./support/session";
import { expect, test } from "./support/test";

const KIND_LABELS = [
  "Suggest improvements",
  "Trend analysis",
  "Risk assessment",
];

test("check 11: offline the buttons are disabled; online a risk assessment of an FMEA is saved as a note", async ({
  openPhone,
}) => {
  const site = await createSharedSite(buildFmeaRecords(FLAGGED_RATINGS));
  const phone = await openPhone();
  await signIn(phone, site.owner);
  await openTool(phone, "FMEA");
  await pressButton(phone, /Gearbox assembly/);
  await pressButton(phone, "More");
  await pressButton(phone, "Ask the assistant");
  await expect(getButton(phone, "Risk assessment")).toBeEnabled();

  await phone.context().setOffline(true);
  await expect(getText(phone, "You are offline")).toBeVisible();
  for (const label of KIND_LABELS)
    await expect(getButton(phone, label)).toBeDisabled();

  await phone.context().setOffline(false);
  await pressButton(phone, "Risk assessment");
  await expect(getText(phone, "Suggestion")).toBeVisible();
  await expect(getText(phone, /“Torque too low” has RPN 120/)).toBeVisible();
  await pressButton(phone, "Save as note");

  await expect
    .poll(
      async () =>
        (await site.owner.client.get(`/sites/${site.id}/changes`)).data.records,
    )
    .toContainEqual(
      expect.objectContaining({
        type: "ai_note",
        parentId: FMEA_ID,
        data: expect.objectContaining({ kind: "risk" }),
      }),
    );
  await phone.goto(`/fmea/${FMEA_ID}`);
  await expect(getText(phone, "Assistant notes")).toBeVisible();
  await pressButton(phone, /^Risk assessment/);
  await expect(getText(phone, /“Torque too low” has RPN 120/)).toBeVisible();
});
