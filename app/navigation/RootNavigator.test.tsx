import { screen, within } from "@testing-library/react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ScreenStackItem } from "react-native-screens";

import { renderLocalSite } from "@/testing/renderApp";
import {
  openTool,
  pressButton,
  spyOnBackButton,
} from "@/testing/screenActions";

it("leaves rightward drags to the screen, such as a signature's strokes", async () => {
  await renderLocalSite();

  expect(screen.UNSAFE_getByType(ScreenStackItem).props).toMatchObject({
    fullScreenSwipeEnabled: false,
  });
});

it("keeps a sheet inside the side insets of a phone in landscape", async () => {
  await renderLocalSite();

  await pressButton(/^Add a machine/);

  const safeArea = screen.UNSAFE_getByType(SafeAreaView);
  expect(safeArea.props.edges).toEqual(["left", "right"]);
  expect(await within(safeArea).findByText("New machine")).toBeOnTheScreen();
});

it("closes a sheet, not its screen, with Android's back button", async () => {
  const pressBackButton = spyOnBackButton();
  await renderLocalSite();
  await openTool("Kaizen");
  await pressButton("New Kaizen");
  await screen.findByLabelText("Title");

  const isHandled = await pressBackButton();

  expect(isHandled).toBe(true);
  expect(await screen.findByText("Start your first Kaizen")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Title")).toBeNull();
});
