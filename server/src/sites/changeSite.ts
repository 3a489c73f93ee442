import { incrementSiteVersion } from "./incrementSiteVersion";
import { requireOwner } from "./requireMember";
import type { Database, Transaction } from "../database/connectDatabase";
import type { MemberRow } from "../database/tables/members";

/** A change to a site or its members, inside a transaction that holds the site's lock. */
export interface SiteChange {
  transaction: Transaction;
  version: number;
  caller: MemberRow;
}

export function incrementSettingsVersion(
  transaction: Transaction,
  siteId: string,
): Promise<number> {
  return incrementSiteVersion(transaction, siteId, { isSettingsChange: true });
}

/** Authorizes after taking the lock, so that two owners cannot demote each other at once. */
export function changeSite<Result>(
  database: Database,
  {
    siteId,
    userId,
    authorize = requireOwner,
  }: { siteId: string; userId: string; authorize?: typeof requireOwner },
  applyChange: (change: SiteChange) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const version = await incrementSettingsVersion(transaction, siteId);
    const caller = await authorize(transaction, siteId, userId);
    return applyChange({ transaction, version, caller });
  });
}
