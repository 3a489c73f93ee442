import { THEMES } from "@/config/theme";
import type { HtmlViewerProps } from "@/services/types";

export function HtmlViewer({ html, accessibilityLabel }: HtmlViewerProps) {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      sandbox=""
      style={{ flex: 1, border: 0, background: THEMES.light.paper }}
    />
  );
}
