import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton } from "./screenActions";

/** Draws one stroke on the open pad. */
export function drawSignature(): Promise<void> {
  return pressButton("Signature pad");
}

/** Enters the role, draws, confirms, and waits for the pad to close. */
export async function confirmSignature(
  role = "Quality engineer",
): Promise<void> {
  await fillField("Role", role);
  await drawSignature();
  await pressButton("Confirm signature");
  await waitFor(() =>
    expect(screen.queryByLabelText("Signature pad")).toBeNull(),
  );
}
