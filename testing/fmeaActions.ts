import { screen } from "@testing-library/react-native";

import { fillField, openTool, pressButton } from "./screenActions";

/** Goes from Home to the FMEA whose title contains "Gearbox". */
export async function openFmea(): Promise<void> {
  await openTool("FMEA");
  await pressButton(/Gearbox/);
}

/** Goes from Home to a new, empty FMEA. */
export async function createFmea(title: string): Promise<void> {
  await openTool("FMEA");
  await pressButton("New FMEA");
  await fillField("Title", title);
  await pressButton("Create FMEA");
  await screen.findByRole("button", { name: "Add failure mode" });
}
