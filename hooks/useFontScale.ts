import { clampValue } from "@taktwell/domain";
import { useWindowDimensions } from "react-native";

/** The largest `maxFontSizeMultiplier` of the `Text` variants. */
const MAX_FONT_SCALE = 2;
/** The window width, divided by the font scale, that a row with two text columns needs. */
const MIN_ROW_LAYOUT_WIDTH = 280;

/** The system font scale, from 1 to `maxScale`, for lengths that must grow with their text. */
export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  return clampValue(useWindowDimensions().fontScale, 1, maxScale);
}

/** True when the system font is too large for text columns to share a row. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
