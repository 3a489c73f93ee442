import { createHash, randomUUID } from "node:crypto";

import {
  decideWrite,
  type IncomingWrite,
  type WriteContext,
  type WriteResult,
} from "@taktwell/domain";

import type { Dependencies } from "../dependencies";
import { createBatchStore, type WriteReference } from "./createBatchStore";
import { findSchemaViolation } from "./findSchemaViolation";
import { incrementSiteVersion } from "../sites/incrementSiteVersion";
import { requireMember } from "../sites/requireMember";

export interface SiteCaller {
  siteId: string;
  userId: string;
}

interface WriteBatch {
  context: WriteContext;
  applyWrite(write: IncomingWrite): Promise<WriteResult>;
}

/** Runs `applyBatch` in one transaction under the site's lock, and saves its writes. */
export async function runWriteBatch<Result>(
  { database, clock }: Dependencies,
  { siteId, userId }: SiteCaller,
  expectedWrites: WriteReference[],
  applyBatch: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const versionCount = expectedWrites.length;
    const reservedVersion = await incrementSiteVersion(transaction, siteId, {
      versionCount,
    });
    // The role is read under the lock, so no write commits after a demotion.
    const member = await requireMember(transaction, siteId, userId);
    const store = createBatchStore(transaction, member.siteId);
    await store.prefetchWrites(expectedWrites);

    let lastVersion = reservedVersion - versionCount;
    const context: WriteContext = {
      siteId: member.siteId,
      member,
      serverTime: clock.getTime().toISOString(),
      reader: store.reader,
      allocateVersion: () => (lastVersion += 1),
      createUuid: randomUUID,
      hashText: (text) => createHash("sha256").update(text).digest("hex"),
      findSchemaViolation,
    };
    const result = await applyBatch({
      context,
      async applyWrite(write) {
        const decision = await decideWrite(write, context);
        store.bufferDecision(decision);
        return decision.result;
      },
    });

    await store.saveChanges(context.serverTime);
    if (lastVersion > reservedVersion) {
      await incrementSiteVersion(transaction, siteId, {
        versionCount: lastVersion - reservedVersion,
      });
    }
    return result;
  });
}
