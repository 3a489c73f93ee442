import { act, screen, waitFor } from "@testing-library/react-native";

import { openFmea } from "@/testing/fmeaActions";
import {
  buildFmeaRecords,
  FLAGGED_RATINGS,
  FMEA_ID,
  FMEA_ROW_ID,
} from "@/testing/fmeaRecords";
import { renderLocalSite } from "@/testing/renderApp";
import { renderSharedSite } from "@/testing/renderSharedSite";
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
} from "@/testing/screenActions";
import type { NewRecord } from "@/types/records";

const KIND_LABELS = [
  "Suggest improvements",
  "Trend analysis",
  "Risk assessment",
];
const records = buildFmeaRecords(FLAGGED_RATINGS);

async function openAssistantFromMenu() {
  await pressButton("More");
  await pressButton("Ask the assistant");
  await screen.findByRole("button", {
    name: "Record: FMEA · Gearbox assembly",
  });
}

async function pickFmea() {
  await pressTab("Assistant");
  await pressButton(/^Record: /);
  await fillField("Search all records", "gear");
  await pressButton(/Gearbox/);
  await screen.findByRole("button", {
    name: "Record: FMEA · Gearbox assembly",
  });
}

function listEnabledKinds() {
  return KIND_LABELS.filter((name) =>
    screen.queryByRole("button", { name, disabled: false }),
  );
}

it("check 11: disables the buttons with a notice while offline", async () => {
  const { setOnline } = await renderSharedSite({ records });
  await pickFmea();
  expect(listEnabledKinds()).toEqual(KIND_LABELS);

  await act(async () => setOnline(false));

  expect(await screen.findByText("You are offline")).toBeVisible();
  expect(listEnabledKinds()).toEqual([]);
});

it("check 11: saves a risk assessment of an FMEA as a note on it", async () => {
  const { server, siteId } = await renderSharedSite({ records });
  await openFmea();
  await openAssistantFromMenu();

  await pressButton("Risk assessment");
  expect(await screen.findByText("Suggestion")).toBeVisible();
  expect(screen.getByText("Calculated from your records")).toBeVisible();
  await pressButton("Save as note");

  await waitFor(() =>
    expect(
      server.listRecords(siteId).filter(({ type }) => type === "ai_note"),
    ).toMatchObject([
      {
        parentId: FMEA_ID,
        data: { kind: "risk", reply: expect.stringContaining("RPN 120") },
      },
    ]),
  );
});

it("turns a finding into an action on its FMEA row with one tap", async () => {
  const { server, siteId } = await renderSharedSite({ records });
  await pickFmea();
  await pressButton("Suggest improvements");

  await pressButton(/^Make it an action/);

  expect(await screen.findByText("Action added")).toBeVisible();
  await waitFor(() =>
    expect(
      server.listRecords(siteId).filter(({ type }) => type === "action"),
    ).toMatchObject([{ parentId: FMEA_ROW_ID }]),
  );
});

it("sends pending edits before it asks", async () => {
  const { server } = await renderSharedSite({ records });
  const { httpAdapter } = server;
  // The push waits until the user has pressed the assistant's button.
  let releasePush = () => {};
  const pushRelease = new Promise<void>((resolve) => (releasePush = resolve));
  server.httpAdapter = async (config) => {
    if (config.method === "post" && config.url !== "/assistant")
      await pushRelease;
    return httpAdapter(config);
  };
  await openFmea();
  await pressButton(/Torque too low/);
  await fillField("Failure mode", "Bolt missing");
  await pressButton("Done");
  await openAssistantFromMenu();

  await pressButton("Risk assessment");
  releasePush();

  expect(await screen.findByText(/“Bolt missing” has RPN 120/)).toBeVisible();
});

it("lists a note on a tool's period on the tab", async () => {
  await renderSharedSite({ records });
  await pressTab("Assistant");
  await pressTab("Tool and period");
  await pressButton(/^Tool: /);
  await pressRadio("FMEA");
  await pressButton("Trend analysis");

  await pressButton("Save as note");

  expect(await screen.findByText(/^FMEA · .+ – .+Olivia Owner/s)).toBeVisible();
});

it("says that the assistant is unavailable when the request fails", async () => {
  const { server } = await renderSharedSite({ records });
  await pickFmea();
  const { httpAdapter } = server;
  server.httpAdapter = (config) =>
    config.url === "/assistant"
      ? Promise.reject(new Error("timeout"))
      : httpAdapter(config);

  await pressButton("Risk assessment");

  expect(
    await screen.findByText("Assistant unavailable, try again"),
  ).toBeVisible();
  expect(listEnabledKinds()).toEqual(KIND_LABELS);
});

it("says why a local-only site cannot ask", async () => {
  await renderLocalSite({ records });

  await pickFmea();

  expect(screen.getByText("This site is only on this phone")).toBeVisible();
  expect(listEnabledKinds()).toEqual([]);
});

it("lets a viewer only read saved notes", async () => {
  const note: NewRecord = {
    type: "ai_note",
    parentId: FMEA_ID,
    data: {
      kind: "trend",
      recordType: "fmea",
      prompt: "",
      reply: "The risk is falling.",
      replySource: "model",
      findings: [],
    },
  };
  await renderSharedSite({ role: "viewer", records: [...records, note] });
  await pressTab("Assistant");

  await pressButton(/^Trend analysis/);

  expect(await screen.findByText("The risk is falling.")).toBeOnTheScreen();
  expect(screen.getByText("Written by a language model")).toBeOnTheScreen();
  expect(screen.queryByText(/Suggest improvements|Delete note/)).toBeNull();
});
