/** Returns the latest `updatedAt`, or an empty string when `items` is empty. */
export function getLatestUpdate(items: { updatedAt: string }[]): string {
  return items.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    "",
  );
}
