import { randomUUID } from "node:crypto";

import {
  DEFAULT_SITE_SETTINGS,
  type Role,
  type StoredRecord,
  type WriteLogEntry,
} from "@taktwell/domain";
import type { Mutex } from "async-mutex";

import type { ApiSchemas } from "@/types/records";
import type { Member } from "@/types/sites";

export interface UserState {
  id: string;
  email: string;
  name: string;
  password: string | null;
}

export type MemberState = Member & { userId: string | null };
export type SiteSettings = Omit<ApiSchemas["Site"], "role" | "memberId">;

export interface SiteState {
  settings: SiteSettings;
  members: MemberState[];
  /** Part of every cursor; a restored backup changes it. */
  epoch: string;
  version: number;
  settingsVersion: number;
  restoredCursor: string | null;
  records: Map<string, StoredRecord>;
  writeLog: WriteLogEntry[];
  media: Map<string, { mimeType: string; bytes: Uint8Array }>;
}

export interface ServerState {
  getTime(): string;
  pageSize: number;
  /** Stands in for the transaction, so that no request sees half of a batch. */
  mutex: Mutex;
  users: Map<string, UserState>;
  userIdsByToken: Map<string, string>;
  sites: Map<string, SiteState>;
  /** Their former members get `site_removed`. */
  deletedSites: Map<string, SiteState>;
  /** One per waiting long poll. */
  changeListeners: Set<() => void>;
}

export function notifyListeners(state: ServerState): void {
  for (const listener of state.changeListeners) listener();
}

export function markSettingsChanged(state: ServerState, site: SiteState): void {
  site.version += 1;
  site.settingsVersion = site.version;
  notifyListeners(state);
}

export function findOrCreateUser(state: ServerState, email: string): UserState {
  const normalizedEmail = email.trim().toLowerCase();
  const user = [...state.users.values()].find(
    (candidate) => candidate.email === normalizedEmail,
  ) ?? {
    id: randomUUID(),
    email: normalizedEmail,
    name: normalizedEmail.replace(/@.*/, ""),
    password: null,
  };
  state.users.set(user.id, user);
  return user;
}

export function createSession(state: ServerState, userId: string): string {
  const token = randomUUID();
  state.userIdsByToken.set(token, userId);
  return token;
}

export function createSite(
  state: ServerState,
  settings: Partial<SiteSettings>,
): SiteState {
  const site: SiteState = {
    settings: {
      id: randomUUID(),
      name: "Test plant",
      timezone: "UTC",
      createdAt: state.getTime(),
      ...DEFAULT_SITE_SETTINGS,
      ...settings,
    },
    members: [],
    epoch: randomUUID(),
    version: 0,
    settingsVersion: 0,
    restoredCursor: null,
    records: new Map(),
    writeLog: [],
    media: new Map(),
  };
  state.sites.set(site.settings.id, site);
  return site;
}

export function createMember(
  state: ServerState,
  site: SiteState,
  { id: userId, name, email }: UserState,
  role: Role,
  id: string = randomUUID(),
): MemberState {
  const member = { id, userId, name, email, role, removedAt: null };
  site.members.push(member);
  markSettingsChanged(state, site);
  return member;
}
