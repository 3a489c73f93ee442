import { screen, waitFor } from "@testing-library/react-native";

import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { addPhoto } from "@/testing/addPhoto";
import { buildAuditRecord } from "@/testing/auditRecords";
import { createFakeServices } from "@/testing/createFakeServices";
import { buildMachine } from "@/testing/homeRecords";
import {
  ANALYSIS,
  buildProofRecords,
  FMEA,
  FMEA_ID,
  LINK,
  REPORT_ID,
} from "@/testing/linkedRecords";
import {
  buildBreakdown,
  buildShiftLog,
  getTestInstant,
  MACHINE_ID,
} from "@/testing/oeeSite";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { renderApp, renderLocalSite } from "@/testing/renderApp";
import {
  fillField,
  openTool,
  pressButton,
  pressTab,
} from "@/testing/screenActions";
import { seedLocalSite } from "@/testing/seedLocalSite";
import { countSignatures, signRecord } from "@/testing/signRecord";
import {
  CHARACTERISTIC_ID,
  getHourInstant,
  HIGH_READINGS,
} from "@/testing/spcBuilders";
import type { NewRecord } from "@/types/records";

const AUDIT_ID = getTestId(15);

async function openAnalysis() {
  await openTool("Root cause");
  await pressButton(/Oversize bore/);
}

describe("the Related card", () => {
  it("links a record found by search", async () => {
    await renderLocalSite({ records: [ANALYSIS, FMEA] });
    await openAnalysis();

    await pressButton("Link a record");
    await fillField("Search all records", "gear");
    await pressButton(/Gearbox/);

    expect(
      await screen.findByRole("button", { name: "Unlink Gearbox" }),
    ).toBeOnTheScreen();
  });

  it("restores a link with Undo", async () => {
    const { siteStore } = await renderLocalSite({
      records: [ANALYSIS, FMEA, LINK],
    });
    await openAnalysis();
    await pressButton("Unlink Gearbox");
    await waitFor(() => expect(screen.queryByText("Gearbox")).toBeNull());

    await pressButton("Undo");

    expect(await screen.findByText("Gearbox")).toBeOnTheScreen();
    expect(await siteStore.records.listLinks([FMEA_ID])).toHaveLength(1);
  });

  it("shows a deleted end as deleted", async () => {
    const { siteStore } = await renderLocalSite({
      records: [ANALYSIS, FMEA, LINK],
    });
    await siteStore.writeRecords([{ kind: "delete", id: FMEA_ID }]);

    await openAnalysis();

    expect(await screen.findByText("Deleted")).toBeOnTheScreen();
  });

  it("gives a viewer no way to link, unlink or update", async () => {
    await renderLocalSite({
      records: [ANALYSIS, FMEA, LINK],
      site: { role: "viewer" },
    });

    await openAnalysis();

    await screen.findByText("Gearbox");
    expect(
      screen.queryByRole("button", { name: /^(Link a|Unlink|Update FMEA)/ }),
    ).toBeNull();
  });
});

describe("a root cause", () => {
  it("asks before it changes a signed FMEA", async () => {
    const row: NewRecord = {
      type: "fmea_row",
      parentId: FMEA_ID,
      data: { ...EMPTY_FMEA_ROW, failureMode: "Bore too large" },
    };
    const { services, siteStore } = await renderLocalSite({
      records: [ANALYSIS, FMEA, row],
    });
    await signRecord(services, siteStore, FMEA_ID);
    await openAnalysis();

    await pressButton("Update FMEA");
    await pressButton(/Gearbox/);
    await pressButton(/Bore too large/);

    expect(await screen.findByText("Edit a signed record?")).toBeOnTheScreen();
    expect(await countSignatures(siteStore, FMEA_ID)).toEqual({
      valid: 1,
      void: 0,
    });
    expect(await siteStore.records.listLinks([FMEA_ID])).toEqual([]);
  });
});

describe("the proof in D6", () => {
  it.each([
    [24, "Pending"],
    [25, "Proved"],
  ])("at %i clean subgroups is %s", async (cleanCount, expectedLabel) => {
    await renderLocalSite({ records: buildProofRecords(cleanCount) });
    await openTool("8D");
    await pressButton(/Bore drift/);

    await pressTab(/^D6/);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    expect(
      screen.getByText(`${cleanCount} of 25 clean subgroups`),
    ).toBeOnTheScreen();
  });

  it("marks a closed 8D as recurred on Home and in the list, and voids no signature", async () => {
    const services = createFakeServices();
    const siteStore = await seedLocalSite(services, buildProofRecords(25));
    await signRecord(services, siteStore, REPORT_ID);
    expect(
      await siteStore.summaries.countSummaries({
        types: ["report_8d"],
        statuses: ["closed"],
      }),
    ).toBe(1);

    const data = { takenAt: getHourInstant(99), values: HIGH_READINGS };
    await siteStore.writeRecords([
      {
        kind: "create",
        record: {
          type: "subgroup",
          id: getTestId(99),
          parentId: CHARACTERISTIC_ID,
          data,
        },
      },
    ]);
    renderApp(services);

    expect(
      await screen.findByText("A closed 8D has recurred"),
    ).toBeOnTheScreen();
    await openTool("8D");
    expect(
      await screen.findByRole("button", { name: "Recurred" }),
    ).toBeOnTheScreen();
    expect(await countSignatures(siteStore, REPORT_ID)).toEqual({
      valid: 1,
      void: 0,
    });
  });
});

describe("a low 5S score with a photo", () => {
  async function openLowScore() {
    const audit = buildAuditRecord("Assembly", "2026-01-12", (index) =>
      index === 0 ? 1 : 5,
    );
    const { services, siteStore } = await renderLocalSite({
      records: [{ ...audit, id: AUDIT_ID }],
    });
    await addPhoto(services, siteStore, AUDIT_ID, {
      fieldKey: audit.data.scores[0]?.id,
    });
    await openTool("5S");
    await pressButton("Assembly");
    return siteStore;
  }

  it("starts a Kaizen with the score as its before value and the photo as its before photo", async () => {
    await openLowScore();

    await pressButton("Start Kaizen");

    expect(await screen.findByLabelText("Before value")).toHaveDisplayValue(
      "1",
    );
    expect(await screen.findByLabelText("Before photo")).toBeOnTheScreen();
  });

  it("starts an 8D that shows the photo, and each links to the other", async () => {
    await openLowScore();

    await pressButton("Start 8D");

    expect(await screen.findByText("Photos of the finding")).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { name: /^Started from · 5S-/ }),
    ).toBeOnTheScreen();
    await pressButton("Go back");
    expect(
      await screen.findByRole("button", { name: /^Led to/ }),
    ).toBeOnTheScreen();
  });

  it("shows the photo on an action raised from it", async () => {
    await openLowScore();
    await pressButton(/No action yet/);

    await pressButton("Action");

    expect(await screen.findByText("Photos of the finding")).toBeOnTheScreen();
  });
});

describe("a Kaizen from a Pareto bar", () => {
  it("takes its before value from the bar and offers its after value from the later shifts", async () => {
    const services = createFakeServices();
    services.clock.freezeTime(getTestInstant("14:00"));
    const laterShiftId = getTestId(20);
    const { siteStore } = await renderLocalSite({
      services,
      records: [
        buildMachine(MACHINE_ID, "Mill 2"),
        buildShiftLog(),
        buildBreakdown("08:00", "09:00"),
      ],
    });
    await openTool("OEE");
    await pressButton(/^Breakdown/);
    await pressButton("Start Kaizen");
    expect(await screen.findByLabelText("Before value")).toHaveDisplayValue(
      "60",
    );
    await screen.findByText("No shift has been closed since the change");
    screen.unmount();

    const laterRecords = [
      buildShiftLog(
        { start: getTestInstant("14:00"), end: getTestInstant("18:00") },
        laterShiftId,
      ),
      { ...buildBreakdown("15:00", "15:30"), parentId: laterShiftId },
      buildShiftLog(
        { start: getTestInstant("18:00"), end: getTestInstant("22:00") },
        getTestId(21),
      ),
    ];
    await siteStore.writeRecords(
      laterRecords.map((record) => ({
        kind: "create",
        record: { id: services.hashing.createUuid(), ...record },
      })),
    );
    renderApp(services);
    await openTool("Kaizen");
    await pressButton(/Breakdown downtime on Mill 2/);
    await pressButton("Use 15 as the after value");

    expect(
      await screen.findByText("Better: down 45 min/shift (75%)"),
    ).toBeOnTheScreen();
  });
});
