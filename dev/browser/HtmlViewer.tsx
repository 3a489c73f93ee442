import { useState } from "react";
import { View } from "react-native";

import { THEMES } from "@/config/theme";
import type { HtmlViewerProps } from "@/services/types";

/** Scales the page to fit its viewport width, as a phone's web view does. */
export function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const pageWidth = Number(
    /content="width=(\d+)"/.exec(html)?.[1] ?? size.width,
  );
  const scale = size.width / pageWidth || 1;
  return (
    <View
      style={{ flex: 1, overflow: "hidden" }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <iframe
        title={accessibilityLabel}
        srcDoc={html}
        sandbox=""
        style={{
          position: "absolute",
          width: pageWidth,
          height: size.height / scale,
          transform: `scale(${scale})`,
          transformOrigin: "top left",
          border: 0,
          background: THEMES.light.paper,
        }}
      />
    </View>
  );
}
