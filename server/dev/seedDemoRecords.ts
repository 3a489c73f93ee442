import { randomUUID } from "node:crypto";

import { MAX_BATCH_WRITE_COUNT, splitIntoChunks } from "@taktwell/domain";

import { buildDemoPlant } from "../../dev/demo/buildDemoPlant";
import { DEMO_MEMBER_IDS, DEMO_SITE } from "../../dev/demo/demoPlant";
import { TEST_LOGINS } from "../../dev/testLogins";
import { findOrCreateUser } from "../src/accounts/users";
import type { Dependencies } from "../src/dependencies";
import { storeUpload } from "../src/media/storeUpload";
import { pushWrites } from "../src/records/writeRecords";

/** Writes the demo records through the same validation as a phone's. */
export async function seedDemoRecords(
  dependencies: Dependencies,
): Promise<void> {
  const siteId = DEMO_SITE.id;
  const { records, files } = buildDemoPlant(
    dependencies.clock.getTime().getTime(),
  );

  for (const author of ["owner", "editor"] as const) {
    const { email, name } = TEST_LOGINS[author];
    const user = await findOrCreateUser(dependencies, email, name);
    const writes = records
      .filter(({ createdBy }) => createdBy === DEMO_MEMBER_IDS[author])
      .map((record) => ({ ...record, writeId: randomUUID(), base: null }));
    for (const batch of splitIntoChunks(writes, MAX_BATCH_WRITE_COUNT)) {
      const { results } = await pushWrites(
        dependencies,
        { siteId, userId: user.id },
        batch,
      );
      const refusal = results.find(({ status }) => status !== 200);
      if (refusal)
        throw new Error(`A demo write was refused: ${JSON.stringify(refusal)}`);
    }
  }

  for (const { id, parentId } of records) {
    const bytes = files.get(id);
    if (!bytes) continue;
    const parent = records.find((record) => record.id === parentId);
    await storeUpload(dependencies, {
      siteId,
      recordType: parent?.type ?? "attachment",
      recordId: parentId ?? id,
      attachmentId: id,
      bytes: Buffer.from(bytes),
    });
  }
}
