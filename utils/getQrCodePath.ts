import { create as createQrCode } from "qrcode";

/** Level Q still decodes with about a quarter of the code scratched or soiled. */
const ERROR_CORRECTION_LEVEL = "Q";

/** Returns the SVG path of the dark modules, in a square of `size` modules without a margin. */
export function getQrCodePath(text: string): { path: string; size: number } {
  const { size, data } = createQrCode(text, {
    errorCorrectionLevel: ERROR_CORRECTION_LEVEL,
  }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : "",
  ).join("");
  return { path, size };
}
