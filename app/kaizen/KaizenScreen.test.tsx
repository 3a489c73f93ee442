import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildKaizen } from "@/services/tools/kaizen/buildKaizen";
import { renderLocalSite } from "@/testing/renderApp";
import { renderSharedSite } from "@/testing/renderSharedSite";
import {
  fillField,
  openTool,
  pressButton,
  pressTab,
} from "@/testing/screenActions";
import type { NewRecord } from "@/types/records";
import type { Site } from "@/types/sites";

const RECORDS: NewRecord[] = [
  {
    type: "kaizen",
    data: buildKaizen({
      title: "Shadow board",
      unit: "min",
      beforeValue: 40,
      yearlySaving: 300,
    }),
  },
  {
    type: "kaizen",
    data: buildKaizen({
      title: "Die trolley",
      status: "done",
      yearlySaving: 500,
    }),
  },
];

async function openList(site?: Partial<Site>) {
  await renderLocalSite({ records: RECORDS, site });
  await openTool("Kaizen");
}

it("check 9: a Kaizen and its photo created offline reach the server after reconnecting", async () => {
  const { server, siteId, setOnline } = await renderSharedSite();
  setOnline(false);
  await openTool("Kaizen");
  await pressButton("New Kaizen");
  await fillField("Title", "Shadow board");
  await pressButton("Create Kaizen");
  await pressButton("Take before photo");
  await screen.findByLabelText("Before photo");
  expect(server.listRecords(siteId)).toEqual([]);

  setOnline(true);

  await waitFor(() => expect(server.listMediaIds(siteId)).toHaveLength(1));
  await waitFor(() =>
    expect(server.listRecords(siteId)).toMatchObject([
      { type: "kaizen", data: { title: "Shadow board" } },
      {
        type: "attachment",
        id: server.listMediaIds(siteId)[0],
        data: { fieldKey: "before" },
      },
    ]),
  );
});

it("rates the same change by the direction that is better", async () => {
  await openList();
  await pressButton(/Shadow board/);

  await fillField("After value", "10");
  expect(
    await screen.findByText("Better: down 30 min (75%)"),
  ).toBeOnTheScreen();
  await pressTab("Higher is better");

  expect(await screen.findByText("Worse: down 30 min (75%)")).toBeOnTheScreen();
});

it("lets a screen reader move the before and after slider", async () => {
  await openList();
  await pressButton(/Shadow board/);
  await pressButton("Take before photo");
  await pressButton("Take after photo");
  const slider = await screen.findByRole("adjustable", {
    name: "Before and after photos",
  });

  fireEvent(slider, "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(slider).toHaveAccessibilityValue({ text: "75% before, 25% after" });
});

it("totals the savings of all projects", async () => {
  await openList();

  expect(await screen.findByLabelText("Total 800")).toBeOnTheScreen();
  expect(screen.getByLabelText("Achieved 500")).toBeOnTheScreen();
});

it("filters the list by a status count", async () => {
  await openList();
  await screen.findByText("Shadow board");

  await pressButton("1 Done");

  await waitFor(() => expect(screen.queryByText("Shadow board")).toBeNull());
  expect(screen.getByText("Die trolley")).toBeOnTheScreen();
});

it("shows a viewer no edit controls", async () => {
  await openList({ role: "viewer" });

  await pressButton(/Shadow board/);

  expect(await screen.findByText("Lower is better")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Take|Mark as|Add/ })).toBeNull();
});
