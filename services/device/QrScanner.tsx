import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useEffectEvent, useRef } from "react";

import type { QrScannerProps } from "@/services/types";

/** Fills its parent. A code is reported once, although the camera sees it in every frame. */
export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const lastTextRef = useRef<string>(null);
  const isDenied = permission !== null && !permission.granted;

  const reportDenial = useEffectEvent(onPermissionDenied);
  useEffect(() => {
    if (isDenied) reportDenial();
  }, [isDenied]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      accessibilityLabel="Camera view"
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => {
        if (data === lastTextRef.current) return;
        lastTextRef.current = data;
        onScan(data);
      }}
    />
  );
}
