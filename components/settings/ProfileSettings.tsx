import UserRound from "lucide-react-native/icons/user-round";

import { AccountRow } from "@/components/sites/AccountRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useSite } from "@/hooks/useSite";
import { storeMember } from "@/store/memberThunks";

import { NameSheet } from "./NameSheet";
import { SheetRow } from "./SheetRow";

export function ProfileSettings() {
  const { site, members } = useSite();
  const member = members.find(({ id }) => id === site.memberId);
  return (
    <RowGroup>
      <AccountRow />
      {!site.isShared && member && (
        <SheetRow
          title="Your name in this site"
          subtitle={member.name}
          icon={UserRound}
          renderSheet={(onClose) => (
            <NameSheet
              title="Change your name"
              label="Your name"
              name={member.name}
              saveName={(name) => storeMember(site, { ...member, name })}
              onClose={onClose}
            />
          )}
        />
      )}
    </RowGroup>
  );
}
