/** Trusted HTML. Construct it directly only from the app's own constants. */
export class Markup {
  constructor(readonly source: string) {}
}

/** Text and numbers are escaped; null, undefined and false render as nothing. */
export type Content =
  Markup | string | number | null | undefined | false | readonly Content[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function renderContent(content: Content): string {
  if (content === null || content === undefined || content === false) return "";
  if (content instanceof Markup) return content.source;
  if (typeof content === "object") return content.map(renderContent).join("");
  return String(content).replace(
    /[&<>"']/g,
    (character) => ENTITIES[character] ?? "",
  );
}

function renderTemplate(
  template: TemplateStringsArray,
  ...values: Content[]
): Markup {
  const parts = template.map(
    (literal, index) =>
      literal.replace(/\s*\n\s*/g, " ") + renderContent(values[index]),
  );
  return new Markup(parts.join(""));
}

/**
 * Escapes every value that is not `Markup`. The template's own line breaks
 * become spaces, so the only ones that a report shows are those in the values.
 * The tag is named `html` because editors and Prettier recognise that name.
 */
export const html = renderTemplate;
