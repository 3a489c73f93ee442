/** "D0 to D3" for a signature of some sections; null for the whole record. */
export function formatSections(sections: string[] | null): string | null {
  if (!sections) return null;
  return sections.length > 2
    ? `${sections[0]} to ${sections.at(-1)}`
    : sections.join(" and ");
}
