export const JPEG_QUALITY = 0.7;
const MAX_EDGE_PX = 1600;

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales down to the stored size, and never up. */
export function fitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
