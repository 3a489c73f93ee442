import { screen } from "@testing-library/react-native";

import { MAX_SMALL_FILE_BYTES } from "@/services/import/readSourceFile";
import { renderLocalSite } from "@/testing/renderApp";
import {
  openTool,
  pressButton,
  spyOnBackButton,
} from "@/testing/screenActions";

const FMEA_CSV = "Failure mode;S;O;D\nTorque too low;8;5;3";
const LARGE_FMEA_CSV = FMEA_CSV + "\n".repeat(MAX_SMALL_FILE_BYTES);

async function startImport(toolLabel: string) {
  const phone = await renderLocalSite();
  await openTool(toolLabel);
  await pressButton("Import a spreadsheet");

  async function previewFile(content: string) {
    phone.services.documentPicker.queueDocument("sample.csv", content);
    await pressButton("Choose a file");
    await pressButton("Preview");
  }
  return { ...phone, previewFile };
}

it("writes nothing before the user confirms", async () => {
  const { siteStore, previewFile } = await startImport("FMEA");

  await previewFile(FMEA_CSV);

  expect(await screen.findByText("1 failure mode")).toBeOnTheScreen();
  expect(await siteStore.records.countRecords({ type: "fmea_row" })).toBe(0);
});

it("returns from the preview to the columns with Android's back button", async () => {
  const pressBackButton = spyOnBackButton();
  const { previewFile } = await startImport("FMEA");
  await previewFile(FMEA_CSV);
  await screen.findByText("1 failure mode");

  await pressBackButton();

  expect(screen.getByRole("button", { name: "Preview" })).toBeOnTheScreen();
});

it("undoes an import", async () => {
  const { siteStore, previewFile } = await startImport("FMEA");
  await previewFile(FMEA_CSV);
  await screen.findByText("1 failure mode");
  await pressButton("Import");

  await pressButton("Undo");

  await screen.findByText("Bring in a spreadsheet");
  expect(await siteStore.records.countRecords({ type: "fmea_row" })).toBe(0);
});

it("warns when the same file is imported twice", async () => {
  const { previewFile } = await startImport("FMEA");
  await previewFile(FMEA_CSV);
  await screen.findByText("1 failure mode");
  await pressButton("Import");
  await screen.findByText("Imported");
  await pressButton("Go back");

  await pressButton("Import");
  await previewFile(FMEA_CSV);

  expect(
    await screen.findByText("This file was imported before"),
  ).toBeOnTheScreen();
});

it("asks about an ambiguous number and applies the answer", async () => {
  const { previewFile } = await startImport("SPC");
  await previewFile("X1;X2\n1,234;1,250");

  await pressButton("It is 1234");

  expect(await screen.findByText("1234 · 1250")).toBeOnTheScreen();
});

it("says why a file is refused", async () => {
  const { services } = await startImport("Gage R&R");
  services.documentPicker.queueDocument("photo.jpg", "not a table");

  await pressButton("Choose a file");

  expect(await screen.findByText(/not an Excel or CSV file/)).toBeOnTheScreen();
});

it("reads a large file through the spreadsheet parser", async () => {
  const { previewFile } = await startImport("FMEA");

  await previewFile(LARGE_FMEA_CSV);

  expect(await screen.findByText("1 failure mode")).toBeOnTheScreen();
});

it("cancels the reading of a large file", async () => {
  const { services } = await startImport("FMEA");
  services.SpreadsheetParser = jest.fn(() => null);
  services.documentPicker.queueDocument("sample.csv", LARGE_FMEA_CSV);
  await pressButton("Choose a file");

  await pressButton("Cancel");

  expect(await screen.findByText("Bring in a spreadsheet")).toBeOnTheScreen();
});

it("leads from a refused preview back to the columns", async () => {
  const { previewFile } = await startImport("FMEA");
  await previewFile("Unknown;S\nTorque too low;8");

  await pressButton("Back to the columns");

  expect(await screen.findByText("Where the table is")).toBeOnTheScreen();
});
