import { NavigationContainer } from "@react-navigation/native";
import { MS_PER_MINUTE } from "@taktwell/domain";
import { render, screen } from "@testing-library/react-native";

import { MachineRow } from "@/components/machines/MachineRow";
import {
  buildBreakdown,
  buildShiftLog,
  getTestInstant,
  MACHINE_ID,
  renderMachine,
  renderMachines,
} from "@/testing/oeeSite";
import {
  fillField,
  pressButton,
  pressImmediately,
  pressRadio,
} from "@/testing/screenActions";
import type { NewRecord } from "@/types/records";

const PROCEDURE_ID = "00000000-0000-4000-8000-000000000010";
const OTHER_SHIFT_ID = "00000000-0000-4000-8000-000000000011";
const LIVE_FIELDS = { state: "running", totalCount: 0, goodCount: 0 } as const;
const RUNNING_SHIFT = [buildShiftLog(LIVE_FIELDS)];
const STOPPED_SHIFT = [...RUNNING_SHIFT, buildBreakdown("08:00", null)];

const PROCEDURE = {
  equipment: "Mill 2",
  machineId: MACHINE_ID,
  energySources: [],
  steps: [],
};
const LOCKOUT: NewRecord[] = [
  { type: "loto_procedure", id: PROCEDURE_ID, data: PROCEDURE },
  {
    type: "loto_run",
    parentId: PROCEDURE_ID,
    data: {
      procedureId: PROCEDURE_ID,
      performerId: PROCEDURE_ID,
      startedAt: getTestInstant("08:05"),
      procedure: { ...PROCEDURE, revision: 1, approvedBy: null },
    },
  },
];

async function renderLiveShift(...options: Parameters<typeof renderMachine>) {
  const site = await renderMachine(...options);
  await pressButton("Live shift");
  return site;
}

it("records a stop from Stop to Run, with its reason in one tap", async () => {
  const { services, siteStore } = await renderLiveShift("08:00", RUNNING_SHIFT);
  await pressButton("Stop");
  await pressRadio("Material");
  services.clock.advanceTime(15 * MS_PER_MINUTE);

  await pressButton("Run");

  await screen.findByText("Running");
  expect(
    await siteStore.records.listRecords({ type: "downtime" }),
  ).toMatchObject([
    {
      data: {
        start: getTestInstant("08:00"),
        end: getTestInstant("08:15"),
        reason: "material",
      },
    },
  ]);
});

it("keeps the machine stopped after a double tap on Stop", async () => {
  const { siteStore } = await renderLiveShift("08:00", RUNNING_SHIFT);
  await pressButton("Stop");

  await pressImmediately("button", "Run");

  expect(
    await siteStore.records.listRecords({ type: "downtime" }),
  ).toMatchObject([{ data: { end: null } }]);
});

it("times a stop from its stored start", async () => {
  await renderLiveShift("09:42", STOPPED_SHIFT);

  await screen.findByRole("button", { name: "Run" });

  expect(screen.getByText("1:42:00")).toBeOnTheScreen();
});

it("shows quality as a dash until parts are counted", async () => {
  await renderLiveShift("07:00", RUNNING_SHIFT);

  await screen.findByRole("button", { name: "Stop" });

  expect(screen.getByLabelText("Quality —")).toBeOnTheScreen();
});

it("closes an open stop when the shift ends", async () => {
  const { siteStore } = await renderLiveShift("09:00", STOPPED_SHIFT);
  await pressButton("End shift");

  await pressButton("Save and end");

  await screen.findByText("Closed");
  expect(
    await siteStore.records.listRecords({ type: "downtime" }),
  ).toMatchObject([{ data: { end: getTestInstant("09:00") } }]);
});

it("splits a stop between two reasons", async () => {
  await renderLiveShift("10:00", [
    ...RUNNING_SHIFT,
    buildBreakdown("08:00", "09:00"),
  ]);
  await pressButton(/Belt/);
  await pressButton("Split in two");
  await fillField("First part", "40");
  await pressRadio("Setup");

  await pressButton("Split");

  expect(await screen.findByLabelText("Setup 20 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Breakdown 40 min")).toBeOnTheScreen();
});

it("ends one log and starts the next on a product change", async () => {
  const { siteStore } = await renderLiveShift("09:00", RUNNING_SHIFT);
  await pressButton("Change product");
  await fillField("Total count", "300");
  await fillField("Product", "Cover");
  await fillField("Ideal cycle", "12");

  await pressButton("Start next product");

  await screen.findByText("Cover · 12 s a part");
  expect(
    await siteStore.records.listRecords({ type: "shift_log" }),
  ).toMatchObject([
    {
      data: {
        state: "closed",
        plannedMin: 180,
        totalCount: 300,
        idealCycleSec: 30,
      },
    },
    {
      data: {
        state: "running",
        plannedMin: 300,
        start: getTestInstant("09:00"),
      },
    },
  ]);
});

it("asks which of two overlapping logs to keep", async () => {
  const duplicate = buildShiftLog(LIVE_FIELDS, OTHER_SHIFT_ID);
  const { siteStore } = await renderLiveShift("07:00", [
    ...RUNNING_SHIFT,
    duplicate,
  ]);

  await pressButton("Keep this one");

  await screen.findByText("The duplicate log is in the trash");
  expect(await siteStore.records.countRecords({ type: "shift_log" })).toBe(1);
});

it("shows a viewer the live state without controls", async () => {
  await renderMachine("09:00", STOPPED_SHIFT, "viewer");
  await screen.findByText("Today's OEE");

  await pressButton(/Stopped/);

  await screen.findByText("Stops");
  expect(
    screen.queryByRole("button", { name: /^(Run|Counts|Add stop)$/ }),
  ).toBeNull();
});

describe("a machine that is locked out", () => {
  it("is marked on the Machines tab", async () => {
    await renderMachines("09:00", LOCKOUT);

    expect(await screen.findByText("Locked out")).toBeOnTheScreen();
  });

  it("warns before a shift starts", async () => {
    await renderMachine("09:00", LOCKOUT);
    await screen.findByText("Today's OEE");
    await screen.findByText("Mill 2 is being locked out");

    await pressButton("Start shift");

    expect(
      await screen.findByText("This machine is locked out"),
    ).toBeOnTheScreen();
  });

  it("stays stopped when the warning before Run is cancelled", async () => {
    const { siteStore } = await renderLiveShift("09:00", [
      ...STOPPED_SHIFT,
      ...LOCKOUT,
    ]);
    await screen.findByText("Mill 2 is being locked out");
    await pressButton("Run");

    await pressButton("Cancel");

    expect(
      await siteStore.records.listRecords({ type: "downtime" }),
    ).toMatchObject([{ data: { end: null } }]);
  });
});

it("offers links but no signature on a live shift", async () => {
  await renderLiveShift("08:00", RUNNING_SHIFT);

  expect(await screen.findByText("Link a record")).toBeOnTheScreen();
  expect(screen.queryByText("Signatures")).toBeNull();
});

it("does not call a machine idle before its lockouts are known", async () => {
  const { siteStore } = await renderMachines("08:00");
  const machines = await siteStore.records.listRecords({ type: "machine" });
  screen.unmount();

  render(
    <NavigationContainer>
      {machines.map((machine) => (
        <MachineRow
          key={machine.id}
          machine={machine}
          state="idle"
          isLockedOut={false}
          isLockoutKnown={false}
          todayOee={null}
        />
      ))}
    </NavigationContainer>,
  );

  expect(await screen.findByText("Checking locks")).toBeOnTheScreen();
  expect(screen.queryByText("Idle")).toBeNull();
});
