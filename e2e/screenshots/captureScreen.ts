import { join } from "node:path";

import type { Page } from "@playwright/test";

import { waitUntilRendered } from "../tour/openView";

export const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");

const PHONE = { width: 390, height: 844 };
const NARROW_PHONE = { width: 320, height: 640 };
const TABLET = { width: 820, height: 1180 };
const MAX_HEIGHT = 3000;

export async function saveScreenshot(
  phone: Page,
  variant: string,
  name: string,
) {
  await Promise.all(phone.frames().map((frame) => frame.waitForLoadState()));
  await phone.screenshot({
    path: join(OUTPUT_DIRECTORY, variant, `${name}.png`),
  });
}

async function resizeViewport(phone: Page, size: typeof PHONE) {
  await phone.setViewportSize(size);
  await waitUntilRendered(phone);
}

/** dev/browser/simulateFontScale.ts reads the attribute at the next resize. */
async function setFontScale(phone: Page, fontScale: number) {
  await phone.evaluate((value) => {
    document.documentElement.dataset.fontScale = value;
    visualViewport?.dispatchEvent(new Event("resize"));
  }, String(fontScale));
}

/** Grows the viewport until the screen's scroll view shows all of its content. */
async function fitViewportToContent(phone: Page, size: typeof PHONE) {
  const overflowHeight = await phone.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll("div")]
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .filter((element) => !element.closest("[aria-hidden=true]"))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  const height = Math.min(MAX_HEIGHT, size.height + overflowHeight);
  await resizeViewport(phone, { ...size, height });
}

/**
 * Simulates the system text size at 200% until `resetTextSize`. The browser
 * ignores `maxFontSizeMultiplier`, so it is read from React's fiber.
 */
async function doubleTextSize(phone: Page) {
  await phone.evaluate(() => {
    interface Fiber {
      return: Fiber | null;
      memoizedProps: { maxFontSizeMultiplier?: number } | null;
    }
    const texts = [
      ...document.querySelectorAll<HTMLElement>("[dir=auto], [dir] > span"),
    ].map((element) => {
      let fiber: Fiber | null | undefined = Object.entries(element).find(
        ([key]) => key.startsWith("__reactFiber$"),
      )?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
        fiber = fiber.return;
      }
      const scale = fiber?.memoizedProps?.maxFontSizeMultiplier ?? 2;
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, scale, fontSize, lineHeight };
    });
    for (const { element, scale, fontSize, lineHeight } of texts) {
      element.dataset.normalStyle = element.style.cssText;
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  });
}

async function resetTextSize(phone: Page) {
  await phone.locator("[data-normal-style]").evaluateAll((elements) => {
    for (const { style, dataset } of elements) {
      style.cssText = dataset.normalStyle ?? "";
    }
  });
}

/** Saves the open screen at its full length. */
export async function captureScreen(
  phone: Page,
  variant: string,
  name: string,
) {
  await fitViewportToContent(phone, PHONE);
  await saveScreenshot(phone, variant, name);
  await phone.setViewportSize(PHONE);
}

/** Saves the open screen in both themes, at three widths and with doubled text. */
export async function captureVariants(phone: Page, name: string) {
  // A phone re-measures a multiline field when its width or font changes; react-native-web does not.
  await phone.addStyleTag({ content: "textarea { field-sizing: content }" });
  await captureScreen(phone, "light", name);

  await phone.emulateMedia({ colorScheme: "dark" });
  await waitUntilRendered(phone);
  await captureScreen(phone, "dark", name);
  await phone.emulateMedia({ colorScheme: "light" });

  await resizeViewport(phone, NARROW_PHONE);
  await fitViewportToContent(phone, NARROW_PHONE);
  await saveScreenshot(phone, "narrow", name);
  await resizeViewport(phone, TABLET);
  await saveScreenshot(phone, "tablet", name);

  await setFontScale(phone, 2);
  await resizeViewport(phone, PHONE);
  await doubleTextSize(phone);
  await captureScreen(phone, "large-text", name);
  await resetTextSize(phone);
  await setFontScale(phone, 1);
}
