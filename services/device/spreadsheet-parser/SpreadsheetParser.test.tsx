import { act, render, screen } from "@testing-library/react-native";

import ParserPage from "./ParserPage";
import { runParseJob } from "./runParseJob";
import { SpreadsheetParser, LOAD_TIMEOUT_MS } from "./SpreadsheetParser";

const mockReadBase64 = jest.fn();

jest.mock("expo-file-system", () => ({
  File: class {
    base64 = mockReadBase64;
  },
}));
jest.mock("./ParserPage", () => ({
  __esModule: true,
  default: jest.fn(() => null),
}));

afterEach(() => jest.useRealTimers());

function renderParser(content: string) {
  const bytes = Buffer.from(content);
  mockReadBase64.mockResolvedValue(bytes.toString("base64"));
  const callbacks = { onParse: jest.fn(), onError: jest.fn() };
  render(
    <SpreadsheetParser
      request={{
        uri: "file:///cache/bore.csv",
        bytes,
        format: { type: "text", delimiter: ";" },
      }}
      {...callbacks}
    />,
  );
  const page = jest.mocked(ParserPage).mock.lastCall?.[0];
  if (!page) throw new Error("ParserPage was not rendered");
  return { ...callbacks, page };
}

function expectRefusal(onError: jest.Mock, reason: string) {
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({ userMessage: expect.stringContaining(reason) }),
  );
}

it("returns every row of a file that needs several messages each way", async () => {
  const rows = Array.from({ length: 2500 }, (_, index) => [
    String(index),
    "Maß 溶接".repeat(20),
  ]);
  const { page, onParse } = renderParser(
    rows.map((row) => row.join(";")).join("\n"),
  );

  await act(() => runParseJob(page));

  expect(onParse).toHaveBeenCalledWith([{ name: "", delimiter: ";", rows }]);
});

it("does not repeat rows after the page reloads", async () => {
  const { page, onParse } = renderParser("1;2");
  await act(() => runParseJob({ ...page, finishJob: jest.fn() }));

  await act(() => runParseJob(page));

  expect(onParse).toHaveBeenCalledWith([
    expect.objectContaining({ rows: [["1", "2"]] }),
  ]);
});

it("keeps the message of a refusal", async () => {
  const { page, onError } = renderParser('1;2\n3;"4');

  await act(() => runParseJob(page));

  expectRefusal(onError, "Row 2 has a quotation mark");
});

it("reports a file that cannot be read", async () => {
  const { page, onError } = renderParser("1;2");
  mockReadBase64.mockRejectedValue(new Error("ENOENT"));

  await act(() => runParseJob(page));

  expect(onError).toHaveBeenCalledWith(
    new Error("runParseJob failed: Error: ENOENT"),
  );
});

it.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
  "reports the web view's %s event",
  (eventName) => {
    const { onError } = renderParser("1;2");

    screen.UNSAFE_getByType(ParserPage).props.dom[eventName]();

    expectRefusal(onError, "lack of memory");
  },
);

it("reports a page that never loads", () => {
  jest.useFakeTimers();
  const { onError } = renderParser("1;2");

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  expectRefusal(onError, "could not start");
});

it("sets no timeout on the parse once the page has loaded", async () => {
  jest.useFakeTimers();
  const { page, onError } = renderParser("1;2");
  await act(() => page.readChunk(0));

  jest.advanceTimersByTime(LOAD_TIMEOUT_MS);

  expect(onError).not.toHaveBeenCalled();
});
