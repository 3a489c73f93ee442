import type { JsonObject } from "@taktwell/domain";
import type { AxiosAdapter } from "axios";

import { selectRecords } from "@/services/database/recordRows";
import type { RecordEdit } from "@/services/database/writeRecords";
import { selectRejectedWrites } from "@/services/sync/rejectedWriteRows";
import type { SiteSyncStatus, SyncNotice } from "@/services/sync/types";
import { createWorkspaces } from "@/services/workspace/createWorkspaces";
import type { AccountCredentials } from "@/services/workspace/types";
import type { NewRecord, SiteRecord } from "@/types/records";

import { createCrashableServices } from "./createCrashableServices";
import { createTestNetwork } from "./createTestNetwork";
import { addPhoto } from "../addPhoto";
import { createFakeServices } from "../createFakeServices";

export interface TestMember extends AccountCredentials {
  token: string;
  memberId: string;
}

/** A shared site with an owner and two editors. */
export interface TestTeam {
  httpAdapter: AxiosAdapter;
  siteId: string;
  members: [TestMember, TestMember, TestMember];
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

const runningPhones: { stop(): Promise<void> }[] = [];

/** Ends the long polls and retry timers of every phone. Call it in `afterEach`. */
export async function stopTestPhones(): Promise<void> {
  for (const phone of runningPhones.splice(0)) await phone.stop();
}

/** Starts the real workspaces and sync engine on a fake device, signed in and synced. */
export async function startTestPhone(
  { httpAdapter, siteId }: TestTeam,
  member: TestMember,
) {
  const network = createTestNetwork(httpAdapter);
  const device = createFakeServices({ httpAdapter: network.httpAdapter });
  const events: {
    notices: SyncNotice[];
    statuses: SiteSyncStatus[];
    isSignInRequired: boolean;
  } = { notices: [], statuses: [], isSignInRequired: false };

  async function launchApp() {
    const run = createCrashableServices(device);
    const workspaces = createWorkspaces(run.services, {
      onRecordsChanged() {},
      onSitesChanged() {},
      onStatusChange: (status) => events.statuses.push(status),
      onNotice: (notice) => events.notices.push(notice),
      onSignInRequiredChange: (value) => (events.isSignInRequired = value),
    });
    workspaces.setActiveSiteId(siteId);
    await workspaces.openAccount(member);
    return { ...run, workspaces };
  }

  let app = await launchApp();

  async function openSite(id = siteId) {
    const sites = await app.workspaces.listSites();
    const site = sites.find((stored) => stored.site.id === id)?.site;
    if (!site) throw new Error(`site ${id} is not on the phone`);
    return (await app.workspaces.getWorkspace(site)).openSite(site);
  }

  const writeRecords = async (edits: RecordEdit[]) =>
    (await openSite()).writeRecords(edits);

  const phone = {
    device,
    network,
    events,
    openSite,
    writeRecords,
    getApp: () => app,
    getStatus: () =>
      events.statuses.findLast((status) => status.siteId === siteId),
    syncNow: () => app.workspaces.syncNow(siteId),
    stop: () => app.crashNow(),

    async restartApp(): Promise<void> {
      await app.crashNow();
      app = await launchApp();
    },

    async createRecord(record: NewRecord): Promise<string> {
      const id = record.id ?? device.hashing.createUuid();
      await writeRecords([{ kind: "create", record: { ...record, id } }]);
      return id;
    },

    addPhoto: async (parentId: string, bytes?: Uint8Array) =>
      addPhoto(device, await openSite(), parentId, { bytes }),

    async getRecord(id: string): Promise<SiteRecord | undefined> {
      const [record] = await (await openSite()).records.getRecords([id]);
      return record;
    },

    async updateRecord(id: string, fields: JsonObject): Promise<void> {
      const seenData = (await phone.getRecord(id))?.data ?? {};
      await writeRecords([
        {
          kind: "update",
          id,
          seenData,
          editedData: { ...seenData, ...fields },
        },
      ]);
    },

    /** Includes deleted records. Ordered by id. */
    listRecords: (id = siteId) =>
      app.workspaces
        .getAccount()
        .database.read((sql) =>
          selectRecords(
            sql,
            "FROM records AS record WHERE site_id = ? ORDER BY id",
            [id],
          ),
        ),

    listRejectedWrites: () =>
      app.workspaces
        .getAccount()
        .database.read((sql) => selectRejectedWrites(sql, siteId)),
  };

  runningPhones.push(phone);
  await app.workspaces.refreshSites();
  await phone.syncNow();
  return phone;
}
