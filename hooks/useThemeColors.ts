import { createContext, useContext } from "react";

import { type ThemeColors, THEMES } from "@/config/theme";

export const ThemeContext = createContext<ThemeColors>(THEMES.light);

/** For props that take no class, such as an icon's `color` or an SVG `fill`. */
export function useThemeColors(): ThemeColors {
  return useContext(ThemeContext);
}
