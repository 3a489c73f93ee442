import { canManageSite, DomainError } from "@taktwell/domain";

import {
  fetchSites,
  registerLocalSite,
  registerMissingSite,
} from "@/services/api/siteListCalls";
import { selectSite } from "@/services/database/siteRows";

import type { LocalWorkspace } from "./openLocalWorkspace";
import type { AccountWorkspace } from "./types";

/** Shares a local-only site. Its records and files then go out like any unsent work. */
export async function publishSite(
  account: AccountWorkspace,
  local: LocalWorkspace,
  siteId: string,
): Promise<void> {
  const sites = [...(await local.listSites()), ...(await account.listSites())];
  const site = sites.find((stored) => stored.site.id === siteId)?.site;
  if (!site) {
    throw new DomainError("not_found", `siteId ${siteId} matches no site`);
  }
  if (site.isShared) return;
  await registerLocalSite(account.client, site);
  await local.moveSite(siteId, account);
  (await account.engine.getSiteSync(siteId)).requestSend();
}

/**
 * Sends back a site that the server has lost. The next pull gets `cursor_reset`, and
 * its recovery queues the records. Rejects with `id_in_use` if the server has the site.
 */
export async function republishSite(
  { client, database, engine }: AccountWorkspace,
  siteId: string,
): Promise<void> {
  const stored = await database.read((sql) => selectSite(sql, siteId));
  if (!stored || !canManageSite(stored.site.role)) {
    throw new DomainError("forbidden", `role must be owner in site ${siteId}`);
  }
  await registerMissingSite(client, stored.site, stored.members);
  (await engine.getSiteSync(siteId)).requestSend();
}

/** A site is in both workspaces if the app ended between the copy and the erasure. */
export async function finishInterruptedMoves(
  account: AccountWorkspace,
  local: LocalWorkspace,
): Promise<void> {
  const accountSites = await account.listSites();
  for (const { site } of await local.listSites()) {
    if (accountSites.some((stored) => stored.site.id === site.id)) {
      await local.moveSite(site.id, account);
    }
  }
}

/**
 * Adds the sites that are new to this phone, and resumes an interrupted
 * publication. Changes and removals arrive through each site's own pull.
 */
export async function refreshSiteList(
  account: AccountWorkspace,
  local: LocalWorkspace,
): Promise<void> {
  const serverSites = await fetchSites(account.client);
  const sites = [...(await local.listSites()), ...(await account.listSites())];
  for (const site of serverSites) {
    const knownSite = sites.find((stored) => stored.site.id === site.id)?.site;
    if (!knownSite) {
      await account.saveSite({ site, members: [] });
    } else if (!knownSite.isShared && knownSite.memberId === site.memberId) {
      await publishSite(account, local, site.id);
    }
  }
}
