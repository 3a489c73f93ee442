import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import type { SignaturePadHandle } from "@/services/types";

import { AndroidDatePicker } from "./AndroidDatePicker";
import { HtmlViewer } from "./HtmlViewer";
import { IosDatePicker } from "./IosDatePicker";
import { QrScanner } from "./QrScanner";
import { SignaturePad } from "./SignaturePad";

const mockUseCameraPermissions = jest.fn();

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => mockUseCameraPermissions(),
}));
jest.mock("react-native-webview", () => {
  const { View } =
    jest.requireActual<typeof import("react-native")>("react-native");
  return {
    WebView: class extends View {
      injectJavaScript = jest.fn();
    },
  };
});

const MONDAY = new Date("2026-03-02T08:00:00Z");
const FRIDAY = new Date("2026-03-06T08:00:00Z");
const FRIDAY_NOON = new Date("2026-03-06T11:00:00Z");

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe("SignaturePad", () => {
  function startRead() {
    const ref = createRef<SignaturePadHandle>();
    render(<SignaturePad ref={ref} onStrokeEnd={jest.fn()} />);
    return ref.current?.readImage();
  }

  function postWebViewMessage(data: string) {
    fireEvent(
      screen.UNSAFE_getByProps({ javaScriptEnabled: true }),
      "message",
      { nativeEvent: { data } },
    );
  }

  it("resolves to the image that the WebView posts", async () => {
    const image = startRead();

    postWebViewMessage("data:image/png;base64,AQID");

    expect(await image).toBe("data:image/png;base64,AQID");
  });

  it("resolves to null for an empty pad", async () => {
    const image = startRead();

    postWebViewMessage("EMPTY");

    expect(await image).toBeNull();
  });

  it("rejects when the WebView does not answer", async () => {
    jest.useFakeTimers();
    const image = startRead();

    jest.advanceTimersByTime(5000);

    await expect(image).rejects.toThrow("did not answer");
  });
});

describe("date pickers", () => {
  const props = {
    value: MONDAY,
    timeZone: "Europe/Berlin",
    onPick: jest.fn(),
    onCancel: jest.fn(),
  };
  const getOpenDialog = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  function confirmDialog(value: Date) {
    getOpenDialog()?.onValueChange?.(
      { nativeEvent: { timestamp: value.getTime(), utcOffset: 60 } },
      value,
    );
  }

  it("opens a time dialog on the picked date, in the site's zone, on Android", () => {
    render(<AndroidDatePicker mode="datetime" {...props} />);

    confirmDialog(FRIDAY);

    expect(getOpenDialog()).toMatchObject({
      mode: "time",
      value: FRIDAY,
      timeZoneName: "Europe/Berlin",
    });
  });

  it("picks once, after both dialogs, on Android", () => {
    render(<AndroidDatePicker mode="datetime" {...props} />);

    confirmDialog(FRIDAY);
    confirmDialog(FRIDAY_NOON);

    expect(props.onPick.mock.calls).toEqual([[FRIDAY_NOON]]);
  });

  it("does not reopen the Android dialog on a new render", () => {
    render(<AndroidDatePicker mode="date" {...props} />);

    screen.rerender(
      <AndroidDatePicker mode="date" {...props} value={FRIDAY} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("picks the last value on Done, on iOS", () => {
    render(<IosDatePicker mode="date" {...props} />);

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      "valueChange",
      {},
      FRIDAY,
    );
    fireEvent.press(screen.getByRole("button", { name: /done/i }));

    expect(props.onPick.mock.calls).toEqual([[FRIDAY]]);
  });
});

describe("QrScanner", () => {
  const props = { onScan: jest.fn(), onPermissionDenied: jest.fn() };

  it("reports a code once although every frame shows it", () => {
    mockUseCameraPermissions.mockReturnValue([{ granted: true }]);
    render(<QrScanner {...props} />);

    fireEvent(screen.getByLabelText("Camera view"), "barcodeScanned", {
      data: "press-4",
    });
    fireEvent(screen.getByLabelText("Camera view"), "barcodeScanned", {
      data: "press-4",
    });

    expect(props.onScan.mock.calls).toEqual([["press-4"]]);
  });

  it.each([
    [{ granted: false }, 1],
    [null, 0],
  ])("with permission %j reports %i denials", (permission, expectedCount) => {
    mockUseCameraPermissions.mockReturnValue([permission]);

    render(<QrScanner {...props} />);

    expect(props.onPermissionDenied).toHaveBeenCalledTimes(expectedCount);
  });
});

it("shows a report with scripts disabled", () => {
  render(<HtmlViewer html="<p>A3</p>" accessibilityLabel="A3 preview" />);

  expect(screen.getByLabelText("A3 preview")).toHaveProp(
    "javaScriptEnabled",
    false,
  );
});

it("shows a report at its printed text size, whatever the user's font size", () => {
  render(<HtmlViewer html="<p>A3</p>" accessibilityLabel="A3 preview" />);

  expect(screen.getByLabelText("A3 preview")).toHaveProp("textZoom", 100);
});
