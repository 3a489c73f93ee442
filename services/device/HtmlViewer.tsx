import { WebView } from "react-native-webview";

import { THEMES } from "@/config/theme";
import type { HtmlViewerProps } from "@/services/types";

/** A zoomable view of a report. It runs no scripts and opens no links. */
export function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps) {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      javaScriptEnabled={false}
      textZoom={100}
      dataDetectorTypes={["none"]}
      style={{ flex: 1, backgroundColor: THEMES.light.paper }}
    />
  );
}
