import { act, fireEvent, screen } from "@testing-library/react-native";

type Role = "button" | "checkbox" | "radio" | "tab";

async function pressByRole(role: Role, name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it may wait for a dialog's answer.
  await act(async () => {
    fireEvent.press(element);
  });
}

export const pressButton = (name: string | RegExp) =>
  pressByRole("button", name);
export const pressCheckbox = (name: string | RegExp) =>
  pressByRole("checkbox", name);
export const pressRadio = (name: string | RegExp) => pressByRole("radio", name);
export const pressTab = (name: string | RegExp) => pressByRole("tab", name);

/** Presses a Home tile, whose name ends in its count when it has open records. */
export function openTool(label: string): Promise<void> {
  return pressButton(new RegExp(`^${label}(, \\d+ open)?$`));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
