import { TEST_LOGINS } from "@/dev/testLogins";

import { signIn } from "./support/session";
import { expect, test } from "./support/test";
import {
  listAxeViolations,
  listContrastViolations,
  listSmallTargets,
} from "./tour/accessibilityChecks";
import { ALTERNATE_VIEWS, ROUTE_VIEWS } from "./tour/demoViews";
import { openView, waitUntilRendered } from "./tour/openView";

// No other spec may use a test login: a sign-in code is single use and specs run in parallel.
test("every route has roles, names, contrast and target sizes, in light and dark", async ({
  openPhone,
}) => {
  test.slow();
  // axe skips the contrast of text that is scrolled out of view.
  const phone = await openPhone({ viewport: { width: 390, height: 2000 } });
  await signIn(phone, TEST_LOGINS.owner);

  // Each view starts in the theme that the last one ended in, which saves a render.
  let colorScheme: "light" | "dark" = "light";
  for (const view of [...ROUTE_VIEWS, ...ALTERNATE_VIEWS]) {
    await openView(phone, view);
    const violations = [
      ...(await listAxeViolations(phone)),
      ...(await listSmallTargets(phone)),
    ];
    colorScheme = colorScheme === "light" ? "dark" : "light";
    await phone.emulateMedia({ colorScheme });
    await waitUntilRendered(phone);
    violations.push(...(await listContrastViolations(phone)));

    expect.soft(violations, view.name).toEqual([]);
  }
});
