import { DEFAULT_SITE_SETTINGS } from "@taktwell/domain";
import { and, eq, isNull } from "drizzle-orm";
import type { z } from "zod";

import type { SiteChange } from "./changeSite";
import { listAccountMembers } from "./memberRows";
import { insertSiteRemovals } from "./siteRemovals";
import type { createSiteSchema, updateSiteSchema } from "./siteRequestSchemas";
import { toSite, type Site } from "./siteResponses";
import type { Queryable } from "../database/connectDatabase";
import { requireRow } from "../database/requireRow";
import { members } from "../database/tables/members";
import { sites } from "../database/tables/sites";
import type { UserRow } from "../database/tables/users";
import type { Dependencies } from "../dependencies";
import { ApiError } from "../http/ApiError";

const INITIAL_VERSION = 1;

async function selectSites(
  database: Queryable,
  userId: string,
  siteId?: string,
): Promise<Site[]> {
  const rows = await database
    .select({ site: sites, member: members })
    .from(members)
    .innerJoin(sites, eq(sites.id, members.siteId))
    .where(
      and(
        eq(members.userId, userId),
        isNull(members.removedAt),
        siteId ? eq(sites.id, siteId) : undefined,
      ),
    )
    .orderBy(sites.name, sites.id);
  return rows.map(({ site, member }) => toSite(site, member));
}

export function listSites(database: Queryable, userId: string) {
  return selectSites(database, userId);
}

export async function findSite(
  database: Queryable,
  userId: string,
  siteId: string,
): Promise<Site | undefined> {
  const [site] = await selectSites(database, userId, siteId);
  return site;
}

/** An owner who repeats an `id` gets that site unchanged, so that publishing can resume. */
export function createSite(
  { database, clock }: Dependencies,
  user: UserRow,
  {
    memberId,
    createdAt,
    namedMembers = [],
    ...settings
  }: z.infer<typeof createSiteSchema>,
): Promise<Site> {
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(sites)
      .values({
        ...DEFAULT_SITE_SETTINGS,
        ...settings,
        createdAt: createdAt ? new Date(createdAt) : clock.getTime(),
        version: INITIAL_VERSION,
        settingsVersion: INITIAL_VERSION,
      })
      .onConflictDoNothing();
    if (rowCount === 1) {
      const sharedColumns = { siteId: settings.id, version: INITIAL_VERSION };
      const { id: userId, email, name } = user;
      await transaction
        .insert(members)
        .values([
          {
            ...sharedColumns,
            id: memberId,
            userId,
            email,
            name,
            role: "owner",
          },
          ...namedMembers.map((member) => ({
            ...sharedColumns,
            ...member,
            role: "viewer" as const,
            removedAt: member.removedAt ? new Date(member.removedAt) : null,
          })),
        ])
        .onConflictDoNothing();
    }
    const site = await findSite(transaction, user.id, settings.id);
    if (site?.role !== "owner") {
      throw new ApiError("id_in_use", `id ${settings.id} is already in use`);
    }
    return site;
  });
}

export async function updateSite(
  { transaction, version, caller }: SiteChange,
  settings: z.infer<typeof updateSiteSchema>,
): Promise<Site> {
  const rows = await transaction
    .update(sites)
    .set({ ...settings, version })
    .where(eq(sites.id, caller.siteId))
    .returning();
  return toSite(requireRow(rows), caller);
}

export async function deleteSite({ transaction, caller }: SiteChange) {
  const accountMembers = await listAccountMembers(transaction, caller.siteId);
  await insertSiteRemovals(transaction, accountMembers);
  await transaction.delete(sites).where(eq(sites.id, caller.siteId));
}
