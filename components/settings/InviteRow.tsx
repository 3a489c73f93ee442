import Mail from "lucide-react-native/icons/mail";
import MailX from "lucide-react-native/icons/mail-x";
import Send from "lucide-react-native/icons/send";

import { MenuSheet } from "@/components/ui/MenuSheet";
import { ROLE_CONFIGS } from "@/config/roles";
import { useSite } from "@/hooks/useSite";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { useToast } from "@/hooks/useToast";
import type { Invite } from "@/services/api/siteCalls";
import { revokeInvite, sendInvite } from "@/store/memberThunks";
import type { AppThunk } from "@/store/types";
import { formatShortDate, getInstantDate } from "@/utils/dates";

import { SheetRow } from "./SheetRow";

interface InviteRowProps {
  invite: Invite;
  onChange(): void;
}

export function InviteRow({ invite, onChange }: InviteRowProps) {
  const runThunk = useThunkRunner();
  const showToast = useToast();
  const { site } = useSite();
  const expiryDate = getInstantDate(invite.expiresAt, site.timezone);

  async function changeInvite(thunk: AppThunk, message: string) {
    if ((await runThunk(thunk)) === null) return;
    showToast({ message });
    onChange();
  }

  return (
    <SheetRow
      title={invite.email}
      subtitle={`${ROLE_CONFIGS[invite.role].label} · code ${invite.code}\nWorks until ${formatShortDate(expiryDate)}`}
      icon={Mail}
      tone="warning"
      renderSheet={(onClose) => (
        <MenuSheet
          title={invite.email}
          onClose={onClose}
          items={[
            {
              label: "Send again",
              icon: Send,
              onPress: () =>
                void changeInvite(sendInvite(site.id, invite), "Invite sent"),
            },
            {
              label: "Revoke invite",
              icon: MailX,
              isDestructive: true,
              onPress: () =>
                void changeInvite(
                  revokeInvite(site.id, invite.id),
                  "Invite revoked",
                ),
            },
          ]}
        />
      )}
    />
  );
}
