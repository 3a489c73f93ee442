import type { Role } from "@taktwell/domain";

import {
  createInvite,
  createMember,
  deleteInvite,
  deleteMember,
  fetchInvites,
  type Invite,
  type MemberPatch,
  updateMember,
} from "@/services/api/siteCalls";
import type { Member, Site } from "@/types/sites";
import { getCurrentInstant } from "@/utils/dates";
import { upsertItem } from "@/utils/upsertItem";

import { changeStoredSite } from "./siteThunks";
import type { AppThunk } from "./types";

export function storeMember(site: Site, member: Member): AppThunk {
  return changeStoredSite(site, (stored) => ({
    site:
      member.id === site.memberId
        ? { ...stored.site, role: member.role }
        : stored.site,
    members: upsertItem(stored.members, member),
  }));
}

/** Repeating `person.id` after a timeout does not add a second person. */
export function addPerson(
  site: Site,
  person: { id: string; name: string },
): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    const { client } = workspaces.getAccount();
    const member = await createMember(client, site.id, person);
    await dispatch(storeMember(site, member));
  };
}

export function changeMember(
  site: Site,
  memberId: string,
  patch: MemberPatch,
): AppThunk {
  return async (dispatch, _getState, { workspaces }) => {
    const { client } = workspaces.getAccount();
    const member = await updateMember(client, site.id, memberId, patch);
    await dispatch(storeMember(site, member));
  };
}

export function removeMember(site: Site, member: Member): AppThunk {
  return async (dispatch, _getState, { services, workspaces }) => {
    await deleteMember(workspaces.getAccount().client, site.id, member.id);
    const removedAt = getCurrentInstant(services.clock);
    await dispatch(storeMember(site, { ...member, removedAt }));
  };
}

export function loadInvites(siteId: string): AppThunk<Invite[]> {
  return async (_dispatch, _getState, { workspaces }) =>
    fetchInvites(workspaces.getAccount().client, siteId);
}

export function sendInvite(
  siteId: string,
  { email, role }: { email: string; role: Role },
): AppThunk {
  return async (_dispatch, _getState, { workspaces }) =>
    createInvite(workspaces.getAccount().client, siteId, { email, role });
}

export function revokeInvite(siteId: string, inviteId: string): AppThunk {
  return async (_dispatch, _getState, { workspaces }) =>
    deleteInvite(workspaces.getAccount().client, siteId, inviteId);
}
