import type { ThemeColors } from "../config/theme";

/** `surfaceMuted` becomes `surface-muted`, as in the class `bg-surface-muted`. */
export function toClassColorName(colorName: string): string {
  return colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5]
    .map((index) => Number.parseInt(hexColor.slice(index, index + 2), 16))
    .join(" ");
}

/** Returns the CSS variables that the Tailwind colours refer to. */
export function getThemeVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [
      `--color-${toClassColorName(name)}`,
      toRgbChannels(hexColor),
    ]),
  );
}
