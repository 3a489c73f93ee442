import { screen } from "@testing-library/react-native";

import { EIGHT_D_STEPS } from "@/config/tools/eightDLabels";
import { buildEightD } from "@/services/tools/eight-d/buildEightD";
import { createFakeServices } from "@/testing/createFakeServices";
import { renderLocalSite } from "@/testing/renderApp";
import { fillField, openTool, pressButton } from "@/testing/screenActions";

const TYPED_TEXT = "Line stopped and lot 2291 put on hold";

function ThrowingDatePicker(): never {
  throw new Error("simulated render failure");
}

/** Types into an 8D step, then opens a picker that throws while it renders. */
async function crashWhileTyping() {
  await renderLocalSite({
    services: createFakeServices({ DatePicker: ThrowingDatePicker }),
    records: [
      { type: "report_8d", data: buildEightD({ title: "Oversize bore" }) },
    ],
  });
  await openTool("8D");
  await pressButton(/Oversize bore/);
  await fillField(EIGHT_D_STEPS.D0.textLabel, TYPED_TEXT);
  await pressButton(/^Due date/);
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it("replaces a screen that throws with the recovery screen", async () => {
  await crashWhileTyping();

  expect(
    screen.getByRole("heading", { name: "Something went wrong" }),
  ).toBeOnTheScreen();
});

it("keeps the text that was being typed", async () => {
  await crashWhileTyping();

  await pressButton("Try again");

  expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});

it("leaves the previous screen usable", async () => {
  await crashWhileTyping();

  await pressButton("Go back");

  expect(
    await screen.findByRole("button", { name: /Oversize bore/ }),
  ).toBeOnTheScreen();
});
