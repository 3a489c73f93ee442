import { screen, waitFor } from "@testing-library/react-native";

import { exportSheetRows } from "@/testing/exportActions";
import {
  buildBreakdown,
  buildShiftLog,
  getTestInstant,
  renderMachine,
} from "@/testing/oeeSite";
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
} from "@/testing/screenActions";
import { confirmSignature } from "@/testing/signatureActions";

const SHIFT_WITH_STOP = [buildShiftLog(), buildBreakdown("08:00", "09:00")];

async function fillCounts(totalCount: string, goodCount: string) {
  await fillField("Total count", totalCount);
  await fillField("Good count", goodCount);
}

describe("logging a shift", () => {
  it("check 4: shows 87.5%, 83.3%, 95.0% and 69.3%", async () => {
    await renderMachine("14:00");
    await pressButton("Log a shift");
    await fillField("Planned minutes", "480");
    await fillCounts("700", "665");
    await pressButton("Add stop");
    await pressRadio("Breakdown");
    await fillField("Duration", "60");
    await pressButton("Save stop");

    await pressButton("Save shift");

    expect(await screen.findByLabelText("OEE 69.3%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Availability 87.5%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Performance 83.3%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Quality 95.0%")).toBeOnTheScreen();
  });

  it("check 5: blocks a good count above the total with a field error", async () => {
    const { siteStore } = await renderMachine("14:00");
    await pressButton("Log a shift");
    await fillCounts("700", "701");

    await pressButton("Save shift");

    expect(
      await screen.findByText("Good count cannot be more than the total."),
    ).toBeOnTheScreen();
    expect(await siteStore.records.countRecords({ type: "shift_log" })).toBe(0);
  });

  it("clears the good count's error when the total is corrected", async () => {
    await renderMachine("14:00");
    await pressButton("Log a shift");
    await fillCounts("70", "665");
    await pressButton("Save shift");
    await screen.findByText(/^Good count cannot/);

    await fillField("Total count", "700");

    await waitFor(() =>
      expect(screen.queryByText(/^Good count cannot/)).toBeNull(),
    );
  });

  it("starts from the machine's last shift", async () => {
    const lastFields = { product: "Cover", idealCycleSec: 12, plannedMin: 450 };
    const { siteStore } = await renderMachine("22:00", [
      buildShiftLog(lastFields),
    ]);
    await pressButton("Log a shift");

    await pressButton("Save and next");

    await screen.findByText(/^Saved/);
    const shifts = await siteStore.records.listRecords({ type: "shift_log" });
    expect(shifts[1]?.data).toMatchObject({
      ...lastFields,
      start: getTestInstant("14:00"),
      end: getTestInstant("22:00"),
    });
  });

  it("asks before it discards typed counts", async () => {
    await renderMachine("14:00");
    await pressButton("Log a shift");
    await fillCounts("700", "665");

    await pressButton("Go back");

    expect(
      await screen.findByText("Discard what you entered?"),
    ).toBeOnTheScreen();
  });
});

describe("logged shifts", () => {
  it("warn of capped performance with the uncapped value", async () => {
    await renderMachine("15:00", [
      buildShiftLog({ totalCount: 900, goodCount: 855 }),
      buildBreakdown("08:00", "09:00"),
    ]);

    await pressButton(/855 good of 900/);

    expect(await screen.findByText(/give 107\.1%/)).toBeOnTheScreen();
  });

  it("keep their figures when the machine's cycle is edited", async () => {
    await renderMachine("15:00", SHIFT_WITH_STOP);
    await screen.findByText("Recent shifts");
    await pressButton("More");
    await pressButton("Edit machine");
    await fillField("Ideal cycle", "10");
    await pressButton("Save");
    await screen.findByText("10 s");

    await pressButton(/665 good of 700/);

    expect(await screen.findByLabelText("OEE 69.3%")).toBeOnTheScreen();
  });

  it("become read-only once signed", async () => {
    await renderMachine("15:00", SHIFT_WITH_STOP);
    await pressButton(/665 good of 700/);
    await pressButton("Sign");

    await confirmSignature("Production manager");

    await screen.findByLabelText("Downtime 60 min");
    expect(
      screen.queryByRole("button", { name: /^(Counts|Add stop)$/ }),
    ).toBeNull();
  });

  it("lead from the Pareto to the stops of a reason", async () => {
    await renderMachine("15:00", SHIFT_WITH_STOP);
    await pressButton(/Dashboard/);

    await pressButton(/Breakdown/);

    expect(await screen.findByText("Mill 2 · Belt")).toBeOnTheScreen();
  });

  it("appear in the shift list with their OEE", async () => {
    await renderMachine("15:00", SHIFT_WITH_STOP);
    await pressButton(/Dashboard/);

    await pressTab("Shifts");

    expect(await screen.findByLabelText("Downtime 60 min")).toBeOnTheScreen();
    expect(screen.getByLabelText("OEE 69.3%")).toBeOnTheScreen();
  });

  it("are exported for a period with numeric totals", async () => {
    const { services } = await renderMachine("15:00", SHIFT_WITH_STOP);
    await pressButton(/Dashboard/);
    await screen.findByText("Downtime by reason");

    const rows = await exportSheetRows(services, "Summary");

    expect(rows.at(-1)).toMatchObject({
      Machine: "Total",
      Availability: 0.875,
      "Good count": 665,
    });
  });
});
