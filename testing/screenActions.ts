import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { BackHandler, StyleSheet } from "react-native";

type Role = "button" | "checkbox" | "radio" | "tab";

type Element = ReturnType<typeof screen.getByRole>;

/** True during the window of `useDoubleTapGuard`. */
function isPressBlocked(element: Element | null): boolean {
  if (!element) return false;
  const style =
    typeof element.type === "string"
      ? StyleSheet.flatten(element.props.style)
      : undefined;
  return style?.pointerEvents === "none" || isPressBlocked(element.parent);
}

async function pressElement(element: Element): Promise<void> {
  // The handler's promise is not awaited, because it may wait for a dialog's answer.
  await act(async () => {
    fireEvent.press(element);
  });
}

async function pressByRole(role: Role, name: string | RegExp): Promise<void> {
  // A miss of `getByRole` formats the whole element tree; one of `findByRole` does not.
  await screen.findByRole(role, { name });
  const element = await waitFor(() => {
    const match = screen.getByRole(role, { name });
    if (isPressBlocked(match))
      throw new Error(`${role} ${name} ignores presses`);
    return match;
  });
  await pressElement(element);
}

/** The second tap of a double tap, which does not wait for the control. Freeze the clock first. */
export async function pressImmediately(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  // Unlike `fireEvent`, `userEvent` never falls back to the handler of a parent component.
  await userEvent.press(await screen.findByRole(role, { name }));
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

/** Call it before rendering. The result presses Android's back button, and resolves to true if the app handled it. */
export function spyOnBackButton(): () => Promise<boolean> {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  // Android asks the newest listener first, and stops at the one that returns true.
  return () =>
    act(async () =>
      Boolean(
        addListener.mock.lastCall?.[1]({
          type: "hardwareBackPress",
          timeStamp: 0,
        }),
      ),
    );
}
