import type { ApiSchemas } from "@/types/records";
import type { Member, Site } from "@/types/sites";

import { createUnexpectedResponseError } from "./ApiError";
import type { ApiClient } from "./createApiClient";

export async function fetchSites(client: ApiClient): Promise<Site[]> {
  const { data, status } = await client.get<{ sites: ApiSchemas["Site"][] }>(
    "/sites",
  );
  if (!Array.isArray(data.sites)) throw createUnexpectedResponseError(status);
  return data.sites.map((site) => ({ ...site, isShared: true }));
}

/** Creates a site that the server has lost again. Every other member becomes a name without an account. */
export async function registerMissingSite(
  client: ApiClient,
  { role, isShared, ...site }: Site,
  members: Member[],
): Promise<void> {
  const namedMembers = members
    .filter(({ id }) => id !== site.memberId)
    .map(({ id, name, removedAt }) => ({ id, name, removedAt }));
  await client.post("/sites", { ...site, namedMembers });
}

/** Creates the site on the server under its local ids and settings. It can be repeated. */
export async function registerLocalSite(
  client: ApiClient,
  site: Site,
): Promise<void> {
  const { id, name, timezone, memberId, rpnThreshold, units, paperSize } = site;
  const sites = await fetchSites(client);
  if (!sites.some((other) => other.memberId === memberId)) {
    await client.post("/sites", { id, name, timezone, memberId });
  }
  const settings = { name, timezone, rpnThreshold, units, paperSize };
  await client.patch(`/sites/${id}`, settings);
}
