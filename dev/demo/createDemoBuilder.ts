import { createHash } from "node:crypto";

import { addDays, getSiteDate, MS_PER_DAY } from "@taktwell/domain";

import type { NewRecord, SiteRecord } from "@/types/records";

import { DEMO_MEMBER_IDS, DEMO_SITE } from "./demoPlant";

export interface DemoStamp {
  /** May be fractional. */
  daysAgo?: number;
  author?: "owner" | "editor";
}

/** Returns the same UUID for the same key, so that tools and tests can refer to a demo record. */
export function getDemoId(key: string): string {
  return createHash("sha256")
    .update(key)
    .digest("hex")
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

export type DemoBuilder = ReturnType<typeof createDemoBuilder>;

export function createDemoBuilder(nowMs: number) {
  const records: SiteRecord[] = [];
  const getInstant = (daysAgo: number) =>
    new Date(nowMs - daysAgo * MS_PER_DAY).toISOString();

  return {
    nowMs,
    records,
    /** The bytes of each attachment, by attachment id. */
    files: new Map<string, Uint8Array>(),
    getInstant,
    getDate: (daysAhead: number) =>
      addDays(getSiteDate(nowMs, DEMO_SITE.timezone), daysAhead),

    /** Returns the record's id. */
    addRecord(
      record: NewRecord,
      { daysAgo = 0, author = "owner" }: DemoStamp = {},
    ): string {
      const id = record.id ?? getDemoId(`record-${records.length}`);
      records.push({
        ...record,
        id,
        siteId: DEMO_SITE.id,
        parentId: record.parentId ?? null,
        version: 0,
        createdAt: getInstant(daysAgo),
        createdBy: DEMO_MEMBER_IDS[author],
        updatedAt: getInstant(daysAgo),
        updatedBy: DEMO_MEMBER_IDS[author],
        deletedAt: null,
      });
      return id;
    },
  };
}
