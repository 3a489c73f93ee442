import { eq } from "drizzle-orm";

import { seedDemoRecords } from "./seedDemoRecords";
import { DEMO_MEMBER_IDS, DEMO_SITE } from "../../dev/demo/demoPlant";
import { TEST_LOGINS } from "../../dev/testLogins";
import { findOrCreateUser } from "../src/accounts/users";
import { members } from "../src/database/tables/members";
import { sites } from "../src/database/tables/sites";
import type { Dependencies } from "../src/dependencies";
import { changeSite } from "../src/sites/changeSite";
import { addNamedMember } from "../src/sites/members";
import { createSite } from "../src/sites/sites";

async function seedSiteAndMembers(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  const siteId = DEMO_SITE.id;
  const owner = await findOrCreateUser(
    dependencies,
    TEST_LOGINS.owner.email,
    TEST_LOGINS.owner.name,
  );
  await createSite(dependencies, owner, {
    ...DEMO_SITE,
    memberId: DEMO_MEMBER_IDS.owner,
  });

  await changeSite(database, { siteId, userId: owner.id }, async (change) => {
    for (const role of ["editor", "viewer"] as const) {
      const { email, name } = TEST_LOGINS[role];
      const user = await findOrCreateUser(dependencies, email, name);
      await change.transaction.insert(members).values({
        siteId,
        id: DEMO_MEMBER_IDS[role],
        userId: user.id,
        email,
        name: user.name,
        role,
        version: change.version,
      });
    }
    await addNamedMember(change, {
      id: DEMO_MEMBER_IDS.nameOnly,
      name: "Tom Becker",
    });
  });
}

/** Does nothing while the demo plant exists, so that edits to it survive a restart. */
export async function seedDemoPlant(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  if ((await database.$count(sites, eq(sites.id, DEMO_SITE.id))) > 0) return;
  await seedSiteAndMembers(dependencies);
  await seedDemoRecords(dependencies);
}
