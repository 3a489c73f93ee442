import { screen } from "@testing-library/react-native";

import { renderLocalSite } from "@/testing/renderApp";
import { fillField, openTool, pressButton } from "@/testing/screenActions";
import type { NewRecord } from "@/types/records";
import type { Site } from "@/types/sites";

const STEP = { waitSec: 0, valueAdding: true, operators: 1, inventory: 0 };
const MAP: NewRecord = {
  type: "vsm",
  data: {
    name: "Housing",
    steps: [
      { ...STEP, id: "mill", name: "Mill", cycleSec: 300 },
      {
        ...STEP,
        id: "inspect",
        name: "Inspect",
        cycleSec: 180,
        waitSec: 720,
        valueAdding: false,
        inventory: 60,
      },
    ],
  },
};

async function openMap(site?: Partial<Site>) {
  const { services } = await renderLocalSite({ records: [MAP], site });
  await openTool("VSM");
  await pressButton(/Housing/);
  await screen.findByText("Flow");
  return services;
}

it("moves a step without dragging", async () => {
  await openMap();

  await pressButton("Move Inspect");
  await pressButton("Move up");

  expect(
    await screen.findByLabelText(/^Flow: Inspect.*; Mill/),
  ).toBeOnTheScreen();
});

it("takes the cycle time from the clock's instants, not from timer ticks", async () => {
  const { clock } = await openMap();
  clock.freezeTime(clock.getTimeMs());
  await pressButton(/^Mill/);

  await pressButton("Time it: Cycle time");
  clock.advanceTime(95_400);
  await pressButton("Stop: Cycle time");
  await pressButton("Save step");

  expect(await screen.findByText("95.4 s · no wait")).toBeOnTheScreen();
});

it("refuses a step without a cycle time", async () => {
  await openMap();
  await pressButton("Add step");
  await fillField("Step name", "Wash");

  await pressButton("Save step");

  expect(
    await screen.findByText("Enter a time or use the stopwatch."),
  ).toBeOnTheScreen();
});

it("shows takt time and inventory days without changing the lead time", async () => {
  await openMap();
  await pressButton(/^Add daily demand/);

  await fillField("Daily demand", "120");
  await fillField("Working time a day", "8");
  await pressButton("Save");

  expect(await screen.findByLabelText("Takt time 4 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Over takt 1 step")).toBeOnTheScreen();
  expect(screen.getByLabelText("Inventory 0.5 days")).toBeOnTheScreen();
  expect(screen.getByLabelText("Lead time 20 min")).toBeOnTheScreen();
});

it("compares an edited future state with the unchanged current state", async () => {
  await openMap();
  await pressButton(/^Copy as a future state/);
  await screen.findByText("Compared");

  await pressButton(/^Inspect/);
  await pressButton("Delete");

  expect(
    await screen.findByLabelText("Lead time: current 20 min, future 5 min"),
  ).toBeOnTheScreen();
  expect(screen.getByText("Lead time 75.0% shorter")).toBeOnTheScreen();
});

it("shows a viewer no edit controls", async () => {
  await openMap({ role: "viewer" });

  expect(
    screen.queryByRole("button", { name: /Add|Move|Copy|Mill/ }),
  ).toBeNull();
});
