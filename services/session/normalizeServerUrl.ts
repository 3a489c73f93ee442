const ADDRESS_PATTERN =
  /^(https?:\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;

/**
 * Returns the one spelling under which a server's data is stored, or null if
 * `text` is not an HTTP address. The scheme defaults to HTTPS.
 */
export function normalizeServerUrl(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, scheme = "https://", host = "", port = "", path = ""] = match;
  return `${scheme}${host}${port}`.toLowerCase() + path.replace(/\/+$/, "");
}
