import { configure } from "@testing-library/react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () =>
    jest.requireActual<{ default: object }>(
      "react-native-safe-area-context/jest/mock",
    ).default,
);

configure({ asyncUtilTimeout: 20_000 });

// Screen tests run the database, sync and list timers for real and wait for the
// outcome, so updates outside act() are expected. act() enables this by itself.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// React captures a stack for every element, which Jest's 100 frames make slow.
Error.stackTraceLimit = 15;
