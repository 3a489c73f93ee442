// Crockford's base 32, which omits the easily misread I, L, O and U.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const SUFFIX_BIT_OFFSETS = [15, 10, 5, 0];

/**
 * Returns for example `8D-2701-K7QM`. It derives from immutable fields (the UTC
 * month of `createdAt`, 20 bits of `id`), so it needs no server and never changes.
 */
export function getReportNumber(
  prefix: string,
  record: { id: string; createdAt: string },
): string {
  const yearMonth = record.createdAt.slice(2, 4) + record.createdAt.slice(5, 7);
  const idBits = Number.parseInt(record.id.slice(0, 5), 16);
  const suffix = SUFFIX_BIT_OFFSETS.map((offset) =>
    ALPHABET.charAt((idBits >> offset) & 31),
  ).join("");
  return `${prefix}-${yearMonth}-${suffix}`;
}
