import { vars } from "nativewind";
import type { ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import { THEMES } from "@/config/theme";
import { useAppSelector } from "@/hooks/useStore";
import { ThemeContext } from "@/hooks/useThemeColors";
import { getThemeVariables } from "@/utils/themeVariables";

const THEME_VARIABLES = {
  light: vars(getThemeVariables(THEMES.light)),
  dark: vars(getThemeVariables(THEMES.dark)),
};

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useAppSelector(({ session }) => session.preferences.theme);
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = preference === "system" ? systemTheme : preference;
  return (
    <ThemeContext value={THEMES[theme]}>
      <View className="flex-1 bg-background" style={THEME_VARIABLES[theme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
