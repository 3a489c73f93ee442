const FIRST_FULL_WIDTH_CODE_POINT = 0x2e80;

function getCharacterWidthEm(character: string): number {
  if ((character.codePointAt(0) ?? 0) >= FIRST_FULL_WIDTH_CODE_POINT) return 1;
  if (/[\sfijlrtI.,:;'!|()]/.test(character)) return 0.33;
  if (/[mwMW%@…]/.test(character)) return 0.93;
  return character === character.toLowerCase() ? 0.61 : 0.71;
}

/** An estimate for Inter; SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce(
    (width, character) => width + getCharacterWidthEm(character) * fontSize,
    0,
  );
}

interface WrapOptions {
  maxWidth: number;
  fontSize: number;
  /** Longer text ends in an ellipsis. */
  maxLineCount?: number;
}

/** The length of the longest prefix that fits, and at least 1. */
function countFittingCharacters(
  characters: string[],
  maxWidth: number,
  fontSize: number,
): number {
  let width = 0;
  const overflowIndex = characters.findIndex((character) => {
    width += getCharacterWidthEm(character) * fontSize;
    return width > maxWidth;
  });
  return overflowIndex === -1 ? characters.length : Math.max(1, overflowIndex);
}

/** Breaks at spaces, and inside a word that is wider than a line. */
export function wrapText(
  text: string,
  { maxWidth, fontSize, maxLineCount = Infinity }: WrapOptions,
): string[] {
  const lines: string[] = [];
  const characters = [...text.trim().replace(/\s+/g, " ")];

  while (characters.length > 0) {
    const fittingCount = countFittingCharacters(characters, maxWidth, fontSize);
    if (fittingCount === characters.length)
      return [...lines, characters.join("")];
    if (lines.length + 1 >= maxLineCount) {
      const prefixWidth = maxWidth - estimateTextWidth("…", fontSize);
      const prefix = characters.slice(
        0,
        countFittingCharacters(characters, prefixWidth, fontSize),
      );
      return [...lines, `${prefix.join("").trimEnd()}…`];
    }
    const spaceIndex = characters.lastIndexOf(" ", fittingCount);
    const lineLength = spaceIndex > 0 ? spaceIndex + 1 : fittingCount;
    lines.push(characters.splice(0, lineLength).join("").trimEnd());
  }
  return lines;
}
