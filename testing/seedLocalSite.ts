import { buildLocalSite } from "@/services/workspace/buildLocalSite";
import { createWorkspaces } from "@/services/workspace/createWorkspaces";
import { PREFERENCES_KEY } from "@/store/sessionThunks";
import type { NewRecord } from "@/types/records";
import type { Site } from "@/types/sites";

import type { FakeServices } from "./createFakeServices";

/** Stores a local-only site with `records` and makes it the active one. */
export async function seedLocalSite(
  services: FakeServices,
  records: NewRecord[] = [],
  siteOverrides: Partial<Site> = {},
) {
  const { site, members } = buildLocalSite(services, {
    name: "Harbour works",
    timezone: "Europe/London",
    memberName: "Olivia Owner",
  });
  const workspaces = createWorkspaces(services, {
    onRecordsChanged() {},
    onSitesChanged() {},
  });
  const workspace = await workspaces.getWorkspace(site);
  await workspace.saveSite({ site: { ...site, ...siteOverrides }, members });
  const siteStore = workspace.openSite(site);
  await siteStore.writeRecords(
    records.map((record) => ({
      kind: "create",
      record: { ...record, id: record.id ?? services.hashing.createUuid() },
    })),
  );
  await services.keyValueStore.setItem(
    PREFERENCES_KEY,
    JSON.stringify({ isOfflineMode: true, activeSiteId: site.id }),
  );
  return siteStore;
}
