import {
  type BrowserContextOptions,
  type Page,
  test as baseTest,
} from "@playwright/test";

import { BROWSER_STORAGE_KEYS } from "@/dev/browser/browserSettings";

import { API_URL } from "./settings";

export { expect } from "@playwright/test";

interface Fixtures {
  /** Starts the app on a newly installed phone, which has its own storage. */
  openPhone(options?: BrowserContextOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, provideFixture) => {
    const phones: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async (options) => {
      const context = await browser.newContext(options);
      await context.addInitScript(
        ({ key, url }) => {
          if (window === window.top) localStorage.setItem(key, url);
        },
        { key: BROWSER_STORAGE_KEYS.serverUrl, url: API_URL },
      );
      const phone = await context.newPage();
      phones.push(phone);
      phone.on("pageerror", (error) => uncaughtErrors.push(error));
      await phone.goto("/");
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.context().close()));
    if (uncaughtErrors.length > 0) throw uncaughtErrors[0];
  },
});
