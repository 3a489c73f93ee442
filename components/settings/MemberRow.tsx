import { canManageSite, type Role, ROLES } from "@taktwell/domain";
import Crown from "lucide-react-native/icons/crown";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Pill } from "@/components/ui/Pill";
import { ROLE_CONFIGS } from "@/config/roles";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useSite } from "@/hooks/useSite";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { changeMember, removeMember } from "@/store/memberThunks";
import type { Member } from "@/types/sites";

import { NameSheet } from "./NameSheet";
import { SheetRow } from "./SheetRow";

/** Below this width, at the standard font size, the role pill and the e-mail do not fit on one line. */
const MIN_PILL_LAYOUT_WIDTH = 360;

const ROLE_ICONS = { owner: Crown, editor: Pencil, viewer: Eye };

export function MemberRow({ member }: { member: Member }) {
  const runThunk = useThunkRunner();
  const requestConfirmation = useConfirmation();
  const { site } = useSite();
  const [isRenaming, setIsRenaming] = useState(false);
  const isSelf = member.id === site.memberId;
  const hasAccount = member.email !== null;
  const { label, tone } = ROLE_CONFIGS[member.role];
  const { width, fontScale } = useWindowDimensions();
  const hasPill = width / fontScale >= MIN_PILL_LAYOUT_WIDTH;
  const roleLine = hasAccount && !hasPill ? `\n${label}` : "";

  async function changeRole(role: Role) {
    const isConfirmed =
      !isSelf ||
      (await requestConfirmation({
        title: "Stop being an owner?",
        message: "Only another owner can give you the role back.",
        confirmLabel: `Become ${role}`,
        isDestructive: true,
      }));
    if (isConfirmed) await runThunk(changeMember(site, member.id, { role }));
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${member.name}?`,
      message: hasAccount
        ? "They lose access to this site. Their records and signatures stay."
        : "Their name stays on the actions they own.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(removeMember(site, member));
  }

  const roleItems = ROLES.map(
    (role) =>
      hasAccount &&
      role !== member.role && {
        label: `Make ${role}`,
        icon: ROLE_ICONS[role],
        onPress: () => void changeRole(role),
      },
  );

  return (
    <>
      <SheetRow
        title={isSelf ? `${member.name} (you)` : member.name}
        subtitle={(member.email ?? "No account") + roleLine}
        leading={<Avatar name={member.name} size="regular" />}
        trailing={hasAccount && hasPill && <Pill label={label} tone={tone} />}
        isEditable={canManageSite(site.role)}
        renderSheet={(onClose) => (
          <MenuSheet
            title={member.name}
            onClose={onClose}
            items={[
              ...roleItems,
              !hasAccount && {
                label: "Rename",
                icon: Pencil,
                onPress: () => setIsRenaming(true),
              },
              !isSelf && {
                label: "Remove from site",
                icon: UserMinus,
                isDestructive: true,
                onPress: () => void confirmRemoval(),
              },
            ]}
          />
        )}
      />
      {isRenaming && (
        <NameSheet
          title="Rename person"
          label="Name"
          name={member.name}
          saveName={(name) => changeMember(site, member.id, { name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
