const DEV_SERVER_PORT = 4000;

/** The development server runs on the computer that serves the app's bundle. */
export function getDevServerUrl(hostname: string): string {
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
