/** localStorage keys through which a developer or a test controls the preview. */
export const BROWSER_STORAGE_KEYS = {
  /** Replaces the default server address. It is read at start-up. */
  serverUrl: "taktwell.dev.serverUrl",
  /** "denied" makes the camera and the QR scanner report a refused permission. */
  cameraPermission: "taktwell.dev.cameraPermission",
  /** "denied" refuses the notification permission. */
  notificationPermission: "taktwell.dev.notificationPermission",
  /** Output: the scheduled reminders, as a JSON array. */
  reminders: "taktwell.dev.reminders",
};

export function isCameraDenied(): boolean {
  return (
    localStorage.getItem(BROWSER_STORAGE_KEYS.cameraPermission) === "denied"
  );
}
