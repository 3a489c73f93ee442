import { act, renderHook } from "@testing-library/react-native";

import { createFakeServices } from "@/testing/createFakeServices";

import { useAutosave } from "./useAutosave";
import { ServicesContext } from "./useServices";

function renderAutosave(initialText: string) {
  const services = createFakeServices();
  const writes: { seenText: string; text: string }[] = [];
  const hook = renderHook(
    (storedText: string) =>
      useAutosave(
        storedText,
        async (text) => writes.push({ seenText: storedText, text }) > 0,
      ),
    {
      initialProps: initialText,
      wrapper: ({ children }) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    },
  );
  const typeText = (text: string) =>
    act(() => hook.result.current.changeText(text));
  const saveText = () => act(() => hook.result.current.saveText());
  return { ...hook, services, writes, typeText, saveText };
}

it("shows a colleague's change while nothing is being typed", () => {
  const { result, rerender } = renderAutosave("old");

  rerender("colleague");

  expect(result.current.text).toBe("colleague");
});

it("saves text typed over a colleague's change against the text that the user saw", async () => {
  const { rerender, writes, typeText, saveText } = renderAutosave("old");
  typeText("typed");

  rerender("colleague");
  await saveText();

  expect(writes).toEqual([{ seenText: "old", text: "typed" }]);
});

it("ignores an earlier save that comes back late", async () => {
  const { result, rerender, typeText, saveText } = renderAutosave("");
  typeText("a");
  await saveText();
  typeText("ab");
  await saveText();

  rerender("a");

  expect(result.current.text).toBe("ab");
});

it("saves when the app leaves the foreground", async () => {
  const { services, writes, typeText } = renderAutosave("");
  typeText("typed");

  await act(async () => services.connectivity.setInForeground(false));

  expect(writes).toMatchObject([{ text: "typed" }]);
});
