import type { Role } from "@taktwell/domain";

import type { ApiSchemas } from "@/types/records";
import type { Member } from "@/types/sites";

import type { ApiClient } from "./createApiClient";

export type Invite = ApiSchemas["Invite"];
export type SiteSettingsPatch = ApiSchemas["UpdateSiteRequest"];
export type MemberPatch = ApiSchemas["UpdateMemberRequest"];

type SiteResponse = ApiSchemas["SiteResponse"];
type MemberResponse = ApiSchemas["MemberResponse"];

export async function createSite(
  client: ApiClient,
  request: ApiSchemas["CreateSiteRequest"],
): Promise<ApiSchemas["Site"]> {
  return (await client.post<SiteResponse>("/sites", request)).data.site;
}

export async function updateSite(
  client: ApiClient,
  siteId: string,
  patch: SiteSettingsPatch,
): Promise<void> {
  await client.patch(`/sites/${siteId}`, patch);
}

export async function deleteSite(client: ApiClient, siteId: string) {
  await client.delete(`/sites/${siteId}`);
}

export async function createMember(
  client: ApiClient,
  siteId: string,
  request: ApiSchemas["AddMemberRequest"],
): Promise<Member> {
  const path = `/sites/${siteId}/members`;
  return (await client.post<MemberResponse>(path, request)).data.member;
}

export async function updateMember(
  client: ApiClient,
  siteId: string,
  memberId: string,
  patch: MemberPatch,
): Promise<Member> {
  const path = `/sites/${siteId}/members/${memberId}`;
  return (await client.patch<MemberResponse>(path, patch)).data.member;
}

export async function deleteMember(
  client: ApiClient,
  siteId: string,
  memberId: string,
): Promise<void> {
  await client.delete(`/sites/${siteId}/members/${memberId}`);
}

export async function fetchInvites(
  client: ApiClient,
  siteId: string,
): Promise<Invite[]> {
  const { data } = await client.get<ApiSchemas["InviteListResponse"]>(
    `/sites/${siteId}/invites`,
  );
  return data.invites;
}

export async function createInvite(
  client: ApiClient,
  siteId: string,
  request: { email: string; role: Role },
): Promise<void> {
  await client.post(`/sites/${siteId}/invites`, request);
}

export async function deleteInvite(
  client: ApiClient,
  siteId: string,
  inviteId: string,
): Promise<void> {
  await client.delete(`/sites/${siteId}/invites/${inviteId}`);
}

export async function acceptInvite(
  client: ApiClient,
  code: string,
): Promise<ApiSchemas["Site"]> {
  const { data } = await client.post<SiteResponse>("/invites/accept", { code });
  return data.site;
}
