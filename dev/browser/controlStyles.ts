import type { CSSProperties } from "react";

import { FONT_FAMILIES, THEMES } from "@/config/theme";

const colors = THEMES.light;

export const PANEL_STYLE: CSSProperties = {
  display: "flex",
  flexDirection: "column",
  gap: 12,
  width: 288,
  margin: "auto",
  padding: 16,
  borderRadius: 16,
  background: colors.surface,
};

export const CONTROL_STYLE: CSSProperties = {
  minHeight: 48,
  padding: "0 12px",
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: 12,
  background: colors.surface,
  color: colors.textPrimary,
  colorScheme: "light",
  font: `16px ${FONT_FAMILIES.medium}, sans-serif`,
};

export const SUBMIT_STYLE: CSSProperties = {
  ...CONTROL_STYLE,
  borderColor: colors.primary,
  background: colors.primary,
  color: colors.onFill,
};
