import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Server from "lucide-react-native/icons/server";
import UserRound from "lucide-react-native/icons/user-round";
import UserRoundX from "lucide-react-native/icons/user-round-x";

import { ErasureSheet } from "@/components/settings/ErasureSheet";
import { NameSheet } from "@/components/settings/NameSheet";
import { PasswordSheet } from "@/components/settings/PasswordSheet";
import { SheetRow } from "@/components/settings/SheetRow";
import { SignInRequiredBanner } from "@/components/sites/SignInRequiredBanner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { useRequest } from "@/hooks/useRequest";
import { useSignOut } from "@/hooks/useSignOut";
import { useAppSelector } from "@/hooks/useStore";
import {
  deleteAccount,
  refreshUser,
  renameAccount,
} from "@/store/accountThunks";
import { selectAccount } from "@/store/sessionSlice";

const DELETION_CONSEQUENCES = [
  "Sites that only you use are erased, and so is work on this phone that has not been sent.",
  "In other sites your records stay, under “Former member”. Signed records keep your name.",
];

export function AccountScreen() {
  const signOut = useSignOut();
  const account = useAppSelector(selectAccount);
  // Without a connection, the stored details are shown.
  useRequest(refreshUser());
  if (!account) return null;
  const { user, serverUrl } = account;

  return (
    <Screen title="Your account">
      <SignInRequiredBanner />
      <RowGroup>
        <SheetRow
          title="Name"
          subtitle={user.name}
          icon={UserRound}
          renderSheet={(onClose) => (
            <NameSheet
              title="Change your name"
              label="Your name"
              hint="It changes in all your shared sites. Signatures keep the name they were signed with."
              name={user.name}
              saveName={renameAccount}
              onClose={onClose}
            />
          )}
        />
        <SheetRow
          title="Password"
          subtitle={user.hasPassword ? "Set" : "Not set"}
          icon={KeyRound}
          renderSheet={(onClose) => (
            <PasswordSheet hasPassword={user.hasPassword} onClose={onClose} />
          )}
        />
        <ListRow
          title="E-mail"
          subtitle={user.email}
          icon={Mail}
          tone="neutral"
        />
        <ListRow
          title="Server"
          subtitle={serverUrl}
          icon={Server}
          tone="neutral"
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Sign out"
          icon={LogOut}
          tone="neutral"
          onPress={() => void signOut()}
        />
        <SheetRow
          title="Delete account"
          icon={UserRoundX}
          tone="danger"
          renderSheet={(onClose) => (
            <ErasureSheet
              title="Delete your account?"
              consequences={DELETION_CONSEQUENCES}
              request={deleteAccount()}
              successMessage="Your account is deleted."
              onClose={onClose}
            />
          )}
        />
      </RowGroup>
    </Screen>
  );
}
