import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 48;
const MIN_GLOVE_TARGET_SIZE = 56;

/** The accessible names of Run, Stop, the 5S scores and the lockout controls. */
const GLOVE_TARGET_NAME =
  /^(Run$|Stop$|[0-5] (None|Poor|Partly|Mostly|Good|Excellent)$|Lock$|.* my lock$|.*lock of |Start release|Finish release|Verify zero energy|Zero energy: )/;

const CONTROL_SELECTOR =
  "input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider], [role=link]";

/** These rules describe an HTML document and have no counterpart in a native app. */
const DOCUMENT_RULES = [
  "landmark-one-main",
  "region",
  "page-has-heading-one",
  // Native scroll views are reached by the screen reader's gestures, not by the Tab key.
  "scrollable-region-focusable",
];

function createAxe(phone: Page): AxeBuilder {
  // Legacy mode skips an extra page per run. A frame holds a report, not app controls.
  return new AxeBuilder({ page: phone })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ["violations"] });
}

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

export function listAxeViolations(phone: Page): Promise<string[]> {
  return listViolations(createAxe(phone).disableRules(DOCUMENT_RULES));
}

export function listContrastViolations(phone: Page): Promise<string[]> {
  return listViolations(createAxe(phone).withRules("color-contrast"));
}

export async function listSmallTargets(phone: Page): Promise<string[]> {
  const targets = await phone
    .locator(CONTROL_SELECTOR)
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility())
        .map((control) => {
          const { width, height } = control.getBoundingClientRect();
          return {
            name: control.ariaLabel ?? control.textContent ?? "",
            size: Math.round(Math.min(width, height)),
          };
        }),
    );
  return targets.flatMap(({ name, size }) => {
    const minSize = GLOVE_TARGET_NAME.test(name)
      ? MIN_GLOVE_TARGET_SIZE
      : MIN_TARGET_SIZE;
    return size < minSize
      ? `target-size: "${name}" is ${size}, expected at least ${minSize}`
      : [];
  });
}
