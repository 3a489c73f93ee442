import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { buildShiftLog, renderMachine } from "@/testing/oeeSite";
import { renderLocalSite } from "@/testing/renderApp";
import {
  fillField,
  openTool,
  pressButton,
  pressTab,
} from "@/testing/screenActions";
import type { NewRecord } from "@/types/records";

const FIRST_CELL = "Operator A, part 1, trial 1";
const LAST_CELL = "Operator C, part 10, trial 3";

function listTextElements() {
  return screen.UNSAFE_root.findAll(({ type }) =>
    ["Text", "TextInput"].includes(String(type)),
  );
}

/**
 * Returns a function that lists the fields and texts rendered since this call.
 * A render gives an element a new props object, even when no value changed.
 */
function trackRenders(): () => unknown[] {
  const knownProps = new Set(listTextElements().map(({ props }) => props));
  return () =>
    listTextElements()
      .filter(({ props }) => !knownProps.has(props))
      .map(({ props }) => props["aria-label"] ?? props.children);
}

async function listKeystrokeRenders(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  const listRenders = trackRenders();
  fireEvent.changeText(field, text);
  return listRenders();
}

async function openFmeaRow() {
  const rows = Array.from({ length: 200 }, (_, position): NewRecord => ({
    type: "fmea_row",
    parentId: "fmea",
    data: { ...EMPTY_FMEA_ROW, failureMode: `Leak ${position}.`, position },
  }));
  await renderLocalSite({
    records: [
      { type: "fmea", id: "fmea", data: { title: "Gearbox", scope: "" } },
      ...rows,
    ],
  });
  await openTool("FMEA");
  await pressButton(/Gearbox/);
  await pressButton(/Leak 0\./);
}

async function openGaugeGrid() {
  const readings = Array.from({ length: 10 }, (_, partIndex) =>
    Array.from({ length: 3 }, () => [partIndex, partIndex, partIndex + 1]),
  );
  const size = { parts: 10, operators: 3, trials: 3 };
  const { siteStore } = await renderLocalSite({
    records: [
      { type: "msa_study", data: { gauge: "Bore gauge", ...size, readings } },
    ],
  });
  await openTool("Gage R&R");
  await pressButton(/Bore gauge/);
  await pressTab("Readings");

  return async function saveReading(label: string, reading: number) {
    await fillField(label, String(reading));
    const listStoredReadings = async () => {
      const [study] = await siteStore.records.listRecords({
        type: "msa_study",
      });
      return study?.data.readings.flat(2);
    };
    await waitFor(async () =>
      expect(await listStoredReadings()).toContain(reading),
    );
    return listStoredReadings();
  };
}

describe("a keystroke renders only its field and that field's label", () => {
  it("in a 200-row FMEA", async () => {
    await openFmeaRow();

    const renders = await listKeystrokeRenders("Cause", "W");

    expect(renders).toEqual(["Cause", "Cause"]);
  });

  it("in an 8D", async () => {
    const data = buildEightD({ title: "Oversize bore" });
    await renderLocalSite({ records: [{ type: "report_8d", data }] });
    await openTool("8D");
    await pressButton(/Oversize bore/);
    await pressTab("D2 Problem");

    const renders = await listKeystrokeRenders("Problem statement", "T");

    expect(renders).toEqual(["Problem statement", "Problem statement"]);
  });

  it("in a 90-cell gauge grid", async () => {
    await openGaugeGrid();

    expect(await listKeystrokeRenders(FIRST_CELL, "4")).toEqual([FIRST_CELL]);
  });
});

describe("an autosave", () => {
  it("does not render the other rows of an FMEA", async () => {
    await openFmeaRow();
    const listRenders = trackRenders();

    await fillField("Failure mode", "Crack");

    await waitFor(() => expect(listRenders()).toContain("Crack"));
    expect(listRenders()).not.toContain("Leak 1.");
  });

  it("does not render the other cells of a gauge grid", async () => {
    const saveReading = await openGaugeGrid();
    const listRenders = trackRenders();

    await saveReading(FIRST_CELL, 0.25);

    await waitFor(() => expect(listRenders()).toContain("Operator C"));
    expect(listRenders()).not.toContain(LAST_CELL);
  });

  it("from a cell that was not rendered keeps the reading saved before it", async () => {
    const saveReading = await openGaugeGrid();
    await saveReading(FIRST_CELL, 0.25);

    const readings = await saveReading(LAST_CELL, 9.75);

    expect([readings?.at(0), readings?.at(-1)]).toEqual([0.25, 9.75]);
  });
});

it("renders only the timer when a second of a live shift passes", async () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");
  const { services } = await renderMachine("08:00", [
    buildShiftLog({ state: "running" }),
  ]);
  await pressButton("Live shift");
  await screen.findByRole("timer");
  const listRenders = trackRenders();

  services.clock.advanceTime(1000);
  act(() => {
    for (const [onTick, intervalMs] of setIntervalSpy.mock.calls) {
      if (intervalMs === 1000) onTick();
    }
  });

  expect(new Set(listRenders())).toEqual(new Set(["2:00:01"]));
});
