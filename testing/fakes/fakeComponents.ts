import { useImperativeHandle, useState } from "react";
import { jsx, jsxs } from "react/jsx-runtime";

import type {
  DatePickerProps,
  HtmlViewerProps,
  QrScannerProps,
  SignaturePadProps,
} from "@/services/types";

export const FAKE_SIGNATURE_IMAGE =
  "data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==";

// Plain Node tests import this file but cannot load React Native, which JSX
// syntax would import through NativeWind. It is therefore loaded on render.
function loadReactNative() {
  return jest.requireActual<typeof import("react-native")>("react-native");
}

function renderButton(label: string, onPress: () => void) {
  return jsx(loadReactNative().Pressable, {
    accessibilityRole: "button",
    accessibilityLabel: label,
    onPress,
  });
}

/** A press counts as one stroke. */
export function FakeSignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const [hasStroke, setHasStroke] = useState(false);
  useImperativeHandle(ref, () => ({
    clearDrawing: () => setHasStroke(false),
    readImage: async () => (hasStroke ? FAKE_SIGNATURE_IMAGE : null),
  }));

  return renderButton("Signature pad", () => {
    setHasStroke(true);
    onStrokeEnd();
  });
}

/** Changing the text of "Date picker" to an ISO instant picks that instant. */
export function FakeDatePicker({ value, onPick, onCancel }: DatePickerProps) {
  const { TextInput, View } = loadReactNative();
  return jsxs(View, {
    children: [
      jsx(TextInput, {
        accessibilityLabel: "Date picker",
        value: value.toISOString(),
        onChangeText: (text: string) => onPick(new Date(text)),
      }),
      renderButton("Cancel date picker", onCancel),
    ],
  });
}

/** Changing the text of "QR code text" scans that text. */
export function FakeQrScanner({ onScan, onPermissionDenied }: QrScannerProps) {
  const { TextInput, View } = loadReactNative();
  return jsxs(View, {
    children: [
      jsx(TextInput, {
        accessibilityLabel: "QR code text",
        onChangeText: onScan,
      }),
      renderButton("Deny camera access", onPermissionDenied),
    ],
  });
}

/** Shows the markup as text. */
export function FakeHtmlViewer({ html, accessibilityLabel }: HtmlViewerProps) {
  return jsx(loadReactNative().Text, { accessibilityLabel, children: html });
}
