import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { createFakeServices } from "@/testing/createFakeServices";
import { buildMachine } from "@/testing/homeRecords";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { renderLocalSite } from "@/testing/renderApp";
import { renderSharedSite } from "@/testing/renderSharedSite";
import {
  fillField,
  openTool,
  pressButton,
  pressRadio,
} from "@/testing/screenActions";
import {
  buildCharacteristic,
  buildSubgroups,
  HIGH_READINGS,
} from "@/testing/spcBuilders";
import type { NewRecord } from "@/types/records";
import { buildRecordLink } from "@/utils/recordLinks";

const MACHINE_ID = getTestId(1);
const MACHINE = buildMachine(MACHINE_ID, "Mill 2");
const REPORT: NewRecord = {
  type: "report_8d",
  id: getTestId(2),
  data: buildEightD({ title: "Oil leak at the mill" }),
};
const SEARCH_LABEL = "Text or report number";

const findButton = (name: string | RegExp) =>
  screen.findByRole("button", { name });

describe("Home", () => {
  it("check 3: shows an alert after a subgroup above the frozen upper limit", async () => {
    await renderLocalSite({
      records: [buildCharacteristic(), ...buildSubgroups(20)],
    });
    await findButton("0 SPC alerts");

    await openTool("SPC");
    await pressButton(/Bore diameter/);
    await pressButton("Freeze limits");
    await pressButton("Add subgroup");
    for (const [index, reading] of HIGH_READINGS.entries()) {
      await fillField(`Reading ${index + 1}`, String(reading));
    }
    await pressButton("Save");
    await findButton(/Out of control/);
    await pressButton("Go back");
    await pressButton("Go back");

    expect(await findButton("1 SPC alert")).toBeOnTheScreen();
  });

  it("offers first steps instead of zeros on a new site", async () => {
    await renderLocalSite();

    expect(await findButton(/Add a machine/)).toBeOnTheScreen();
    expect(screen.queryByText("Overdue")).toBeNull();
  });

  it("offers a viewer of a new site no first steps", async () => {
    await renderLocalSite({ site: { role: "viewer" } });

    expect(await screen.findByText("Nothing to show yet")).toBeOnTheScreen();
    expect(screen.queryByText("Add a machine")).toBeNull();
  });

  it("says so when a pull to refresh cannot reach the server", async () => {
    const { setOnline } = await renderSharedSite({ records: [REPORT] });
    await act(async () => setOnline(false));

    await act(async () =>
      fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"),
    );

    expect(await screen.findByText(/^Not synced yet/)).toBeOnTheScreen();
  });
});

describe("search", () => {
  it("finds a word in the records of different tools", async () => {
    await renderLocalSite({
      records: [MACHINE, REPORT, buildCharacteristic()],
    });

    await pressButton("Search all tools");
    await fillField(SEARCH_LABEL, "MILL");

    expect(await findButton(/Oil leak/)).toBeOnTheScreen();
    expect(await findButton(/Mill 2/)).toBeOnTheScreen();
    expect(screen.queryByText("Bore diameter")).toBeNull();
  });

  it("finds a record by its report number", async () => {
    const services = createFakeServices();
    services.clock.setTime("2026-03-10T12:00:00.000Z");
    await renderLocalSite({ services, records: [MACHINE, REPORT] });

    await pressButton("Search all tools");
    await fillField(SEARCH_LABEL, "8d-2603");

    expect(await findButton(/Oil leak/)).toBeOnTheScreen();
    expect(screen.queryByText("Mill 2")).toBeNull();
  });

  it("says when the chosen tool has no match", async () => {
    await renderLocalSite({ records: [REPORT] });

    await pressButton("Search all tools");
    await fillField(SEARCH_LABEL, "leak");
    await pressButton("Tool: All tools");
    await pressRadio("FMEA");

    expect(await screen.findByText("No matches")).toBeOnTheScreen();
  });
});

describe("scanning", () => {
  async function scanLabel(overrides: { siteId?: string; id?: string } = {}) {
    const { siteStore } = await renderLocalSite({ records: [MACHINE] });
    const siteId = siteStore.site.id;
    await pressButton("Scan");
    await fillField(
      "QR code text",
      buildRecordLink({
        siteId,
        type: "machine",
        id: MACHINE_ID,
        ...overrides,
      }),
    );
  }

  it("opens the machine's page, which shows its label", async () => {
    await scanLabel();

    await findButton("Start shift");
    await pressButton(/QR label/);

    expect(await screen.findByLabelText("QR code of Mill 2")).toBeOnTheScreen();
  });

  it("explains the label of a machine that the site does not have", async () => {
    await scanLabel({ id: getTestId(9) });

    expect(await screen.findByText("Unknown machine")).toBeOnTheScreen();
  });

  it("explains the label of a site that is not mine", async () => {
    await scanLabel({ siteId: getTestId(9) });

    expect(
      await screen.findByText("This belongs to another site"),
    ).toBeOnTheScreen();
  });

  it("explains a denied camera", async () => {
    await renderLocalSite();

    await pressButton("Scan");
    await pressButton("Deny camera access");

    expect(
      screen.getByText("The camera is off for Taktwell"),
    ).toBeOnTheScreen();
  });
});
