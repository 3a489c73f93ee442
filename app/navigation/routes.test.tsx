import { findFocusedRoute, getStateFromPath } from "@react-navigation/native";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildDemoPlant } from "@/dev/demo/buildDemoPlant";
import { DEMO_PATHS } from "@/e2e/tour/demoPaths";
import { createFakeServices } from "@/testing/createFakeServices";
import { renderApp } from "@/testing/renderApp";
import { seedLocalSite } from "@/testing/seedLocalSite";

import { LINKING } from "./linking";

const FAILURE_TITLES =
  /Something went wrong|This did not load|Not on this phone/;
const ROUTES = Object.entries(DEMO_PATHS);

const services = createFakeServices();

// Older shifts are left out, because they are most of the plant and no route names them.
beforeAll(() => {
  const demo = buildDemoPlant(services.clock.getTimeMs());
  const records = demo.records.filter(
    ({ type, createdAt }) =>
      !["shift_log", "downtime"].includes(type) ||
      createdAt > demo.getInstant(3),
  );
  return seedLocalSite(services, records);
});

it.each(ROUTES)("resolves the demo path of %s to that route", (name, path) => {
  const state = getStateFromPath(path, LINKING.config);

  expect(state && findFocusedRoute(state)?.name).toBe(name);
});

// Account needs a signed-in user; the settings tests render it.
it.each(ROUTES.filter(([name]) => name !== "Account"))(
  "renders %s with the demo plant",
  async (_name, path) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`taktwell:/${path}`);

    const { unmount } = renderApp(services);

    await screen.findAllByRole("heading");
    await waitFor(() =>
      expect(screen.queryAllByLabelText("Loading")).toEqual([]),
    );
    expect(screen.queryByText(FAILURE_TITLES)).toBeNull();
    unmount();
  },
);
