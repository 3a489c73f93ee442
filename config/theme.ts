const lightColors = {
  topBar: "#00529B",
  primary: "#00529B",
  accent: "#2563EB",
  tint: "#EFF6FF",
  background: "#F8FAFC",
  surface: "#FFFFFF",
  surfaceMuted: "#F1F5F9",
  /** The selected segment, which is lighter than its track in both themes. */
  surfaceRaised: "#FFFFFF",
  border: "#E2E8F0",
  borderStrong: "#CBD5E1",
  textPrimary: "#0F172A",
  textLabel: "#334155",
  // Darker than slate 500, to keep a contrast of 4.5 on surfaceMuted and tint.
  textSecondary: "#5B6B82",
  danger: "#DC2626",
  success: "#059669",
  warning: "#D97706",
  /** Text and icons on topBar, primary and dangerFill. */
  onFill: "#FFFFFF",
  onFillMuted: "#DBEAFE",
  dangerFill: "#DC2626",
  successFill: "#047857",
  scrim: "#020617",
  inverseSurface: "#0F172A",
  inverseAccent: "#93C5FD",
  heroStart: "#003A70",
  heroEnd: "#1459C7",
  /** Signatures and QR labels are dark on white in both themes. */
  paper: "#FFFFFF",
  ink: "#0F172A",
  neutralSoft: "#F1F5F9",
  neutralText: "#475569",
  infoSoft: "#DBEAFE",
  infoText: "#1E40AF",
  warningSoft: "#FEF3C7",
  warningText: "#92400E",
  successSoft: "#DCFCE7",
  successText: "#166534",
  dangerSoft: "#FEE2E2",
  dangerText: "#991B1B",
  violetSoft: "#EDE9FE",
  violetText: "#5B21B6",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...lightColors,
  topBar: "#0B2545",
  primary: "#2563EB",
  accent: "#60A5FA",
  tint: "#16294A",
  background: "#0B1220",
  surface: "#151E2E",
  surfaceMuted: "#1E293B",
  surfaceRaised: "#475872",
  border: "#273449",
  borderStrong: "#3B4A61",
  textPrimary: "#F1F5F9",
  textLabel: "#CBD5E1",
  textSecondary: "#94A3B8",
  danger: "#F87171",
  success: "#34D399",
  warning: "#FBBF24",
  inverseSurface: "#334155",
  heroStart: "#06162B",
  heroEnd: "#173E86",
  neutralSoft: "#273449",
  neutralText: "#CBD5E1",
  infoSoft: "#1B3260",
  infoText: "#BFDBFE",
  warningSoft: "#452E0B",
  warningText: "#FDE68A",
  successSoft: "#0F3A2A",
  successText: "#A7F3D0",
  dangerSoft: "#4A1A1E",
  dangerText: "#FECACA",
  violetSoft: "#2E2159",
  violetText: "#DDD6FE",
};

/** The only colour literals of the app. Tailwind, navigation, charts and PDFs read them. */
export const THEMES = { light: lightColors, dark: darkColors };

export type Tone =
  "neutral" | "info" | "warning" | "success" | "danger" | "violet";

/** Indexed by 5S score, 0 to 5. */
export const SCORE_COLORS = [
  { background: "#FEE2E2", border: "#EF4444", text: "#991B1B" },
  { background: "#FFEDD5", border: "#F97316", text: "#9A3412" },
  { background: "#FEF9C3", border: "#EAB308", text: "#854D0E" },
  { background: "#ECFCCB", border: "#84CC16", text: "#3F6212" },
  { background: "#DCFCE7", border: "#22C55E", text: "#166534" },
  { background: "#D1FAE5", border: "#059669", text: "#065F46" },
] as const;

/** For score badges in the dark theme, where a grid of pastels would glare. */
export const DARK_SCORE_COLORS = [
  { background: "#4A1A1E", border: "#DC2626", text: "#FECACA" },
  { background: "#4A2410", border: "#EA580C", text: "#FED7AA" },
  { background: "#42340B", border: "#CA8A04", text: "#FEF08A" },
  { background: "#2A3B10", border: "#65A30D", text: "#D9F99D" },
  { background: "#11391F", border: "#16A34A", text: "#BBF7D0" },
  { background: "#0A4536", border: "#34D399", text: "#A7F3D0" },
] as const;

/** One family per weight, because Android does not select weights within a loaded family. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const SHADOWS = {
  card: "0 1px 2px rgba(15, 23, 42, 0.05)",
  raised: "0 6px 16px rgba(15, 23, 42, 0.22)",
};

/** From this window width, in points, the tablet layouts apply. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;
