import { canManageSite } from "@taktwell/domain";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";

import { InviteRow } from "@/components/settings/InviteRow";
import { InviteSheet } from "@/components/settings/InviteSheet";
import { MemberRow } from "@/components/settings/MemberRow";
import { NameSheet } from "@/components/settings/NameSheet";
import { RequestFailure } from "@/components/sites/RequestFailure";
import { SignInRequiredBanner } from "@/components/sites/SignInRequiredBanner";
import { AddRow } from "@/components/ui/AddRow";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useRequest } from "@/hooks/useRequest";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { addPerson, loadInvites } from "@/store/memberThunks";

export function MembersScreen() {
  const { hashing } = useServices();
  const { site, members } = useSite();
  const [isInviting, setIsInviting] = useState(false);
  const [newPersonId, setNewPersonId] = useState<string | null>(null);
  const canManage = site.isShared && canManageSite(site.role);
  const currentMembers = members
    .filter(({ removedAt }) => !removedAt)
    .sort((first, second) => first.name.localeCompare(second.name));
  const accountMembers = currentMembers.filter(({ email }) => email !== null);
  const namedPeople = currentMembers.filter(({ email }) => email === null);
  // A member who joins has used up an invite.
  const inviteRequest = useRequest(
    canManage ? loadInvites(site.id) : null,
    `${canManage} ${accountMembers.length}`,
  );
  const invites = (canManage && inviteRequest.data) || [];

  return (
    <Screen
      title="Members"
      subtitle={site.name}
      footer={
        canManage && (
          <Footer>
            <Button
              label="Invite by e-mail"
              icon={UserPlus}
              onPress={() => setIsInviting(true)}
              className="flex-1"
            />
          </Footer>
        )
      }
    >
      <SignInRequiredBanner />
      <RowGroup>
        {accountMembers.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      {invites.length > 0 && <SectionLabel>Invited</SectionLabel>}
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            onChange={inviteRequest.reload}
          />
        ))}
      </RowGroup>
      {canManage && (
        <RequestFailure title="Invites did not load" request={inviteRequest} />
      )}
      {(canManage || namedPeople.length > 0) && (
        <SectionLabel>People without an account</SectionLabel>
      )}
      <RowGroup>
        {namedPeople.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
        {canManage && (
          <AddRow
            label="Add a person by name"
            onPress={() => setNewPersonId(hashing.createUuid())}
          />
        )}
      </RowGroup>
      {isInviting && (
        <InviteSheet
          onSent={inviteRequest.reload}
          onClose={() => setIsInviting(false)}
        />
      )}
      {newPersonId !== null && (
        <NameSheet
          title="Add a person"
          label="Name"
          hint="They can own actions, but cannot sign in."
          name=""
          saveName={(name) => addPerson(site, { id: newPersonId, name })}
          onClose={() => setNewPersonId(null)}
        />
      )}
    </Screen>
  );
}
