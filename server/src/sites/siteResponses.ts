import { eq } from "drizzle-orm";
import type { z } from "zod";

import type { memberSchema, siteSchema } from "./siteSchemas";
import type { Queryable } from "../database/connectDatabase";
import { members, type MemberRow } from "../database/tables/members";
import type { SiteRow } from "../database/tables/sites";

export type Site = z.infer<typeof siteSchema>;
export type Member = z.infer<typeof memberSchema>;

/** `caller` is the member who receives the response. */
export function toSite(site: SiteRow, caller: MemberRow): Site {
  return {
    id: site.id,
    name: site.name,
    timezone: site.timezone,
    rpnThreshold: site.rpnThreshold,
    units: site.units,
    paperSize: site.paperSize,
    createdAt: site.createdAt.toISOString(),
    role: caller.role,
    memberId: caller.id,
  };
}

export function toMember(member: MemberRow): Member {
  return {
    id: member.id,
    name: member.name,
    email: member.email,
    role: member.role,
    removedAt: member.removedAt?.toISOString() ?? null,
  };
}

/** Includes removed members, because records refer to their ids. */
export async function listMembers(
  database: Queryable,
  siteId: string,
): Promise<Member[]> {
  const rows = await database
    .select()
    .from(members)
    .where(eq(members.siteId, siteId))
    .orderBy(members.name, members.id);
  return rows.map(toMember);
}
