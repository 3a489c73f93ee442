import type { Page } from "@playwright/test";

import type { DemoView } from "./demoViews";

const IDLE_FRAME_COUNT = 6;

/** Resolves after a few frames without a skeleton, a DOM change or a SQLite query. */
export async function waitUntilRendered(phone: Page): Promise<void> {
  await phone.evaluate(async (expectedFrameCount) => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    // The preview's SQLite runs in a worker.
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...parameters: unknown[]) {
      idleFrameCount = 0;
      Reflect.apply(postMessage, this, parameters);
    };
    while (idleFrameCount < expectedFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoading = [
        ...document.querySelectorAll("[role=progressbar][aria-label=Loading]"),
      ].some((element) => element.checkVisibility());
      idleFrameCount = isLoading ? 0 : idleFrameCount + 1;
    }
    observer.disconnect();
    Worker.prototype.postMessage = postMessage;
  }, IDLE_FRAME_COUNT);
}

/** Replaces the navigation stack without a page load. */
export async function openPath(phone: Page, path: string): Promise<void> {
  await phone.evaluate((nextPath) => {
    // For a URL that it has seen, React Navigation would reuse the mounted screens.
    const url = new URL(nextPath, location.origin);
    url.searchParams.set("openedAt", String(performance.now()));
    history.replaceState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
}

export async function openView(
  phone: Page,
  { path, presses = [] }: DemoView,
): Promise<void> {
  await openPath(phone, path);
  await waitUntilRendered(phone);
  for (const name of presses) {
    await phone
      .getByRole("button", { name, exact: true })
      .or(phone.getByRole("tab", { name, exact: true }))
      .or(phone.getByRole("radio", { name, exact: true }))
      .first()
      .click();
    await waitUntilRendered(phone);
  }
}
