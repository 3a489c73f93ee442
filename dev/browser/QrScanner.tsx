import { useEffect, useEffectEvent, useState } from "react";

import type { QrScannerProps } from "@/services/types";

import { isCameraDenied } from "./browserSettings";
import { CONTROL_STYLE, PANEL_STYLE, SUBMIT_STYLE } from "./controlStyles";

export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps) {
  const [text, setText] = useState("");

  const reportDenial = useEffectEvent(onPermissionDenied);
  useEffect(() => {
    if (isCameraDenied()) reportDenial();
  }, []);

  return (
    <form
      style={{ ...PANEL_STYLE, zIndex: 1, marginBottom: 16 }}
      action={() => onScan(text)}
    >
      <input
        required
        aria-label="QR code text"
        placeholder="QR code text"
        style={CONTROL_STYLE}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button type="submit" style={SUBMIT_STYLE}>
        Scan
      </button>
    </form>
  );
}
