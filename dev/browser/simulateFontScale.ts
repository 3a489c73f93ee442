import { Dimensions } from "react-native";

/**
 * react-native-web always reports a `fontScale` of 1. From the next resize on,
 * this reports the `data-font-scale` attribute of the root element instead.
 */
export function simulateFontScale(): void {
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
