/** A position in a site's changes feed. Only a server may interpret a cursor. */
export interface Cursor {
  /** Changes when a backup is restored, because versions are then reused. */
  epoch: string;
  version: number;
}

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

/** Returns null if `text` is not a cursor. */
export function parseCursor(text: string): Cursor | null {
  const [, epoch, version] = /^([\w-]+)\.(\d{1,15})$/.exec(text) ?? [];
  return epoch ? { epoch, version: Number(version) } : null;
}

/** Returns the `seenVersion` of a write, or undefined if `seenCursor` is not of `epoch`. */
export function getSeenVersion(
  seenCursor: string | null | undefined,
  epoch: string,
): number | undefined {
  const cursor = parseCursor(seenCursor ?? "");
  return cursor?.epoch === epoch ? cursor.version : undefined;
}

/**
 * Returns the version up to which the history behind `since` survived in the backup
 * that ends at `restoredCursor`, or 0 if the two are not of one epoch.
 */
export function getRestoredVersion(
  restoredCursor: string | null,
  since: string,
): number {
  const cursor = parseCursor(since);
  return (cursor && getSeenVersion(restoredCursor, cursor.epoch)) ?? 0;
}
