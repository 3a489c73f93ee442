import LogIn from "lucide-react-native/icons/log-in";

import { Avatar } from "@/components/ui/Avatar";
import { ListRow } from "@/components/ui/ListRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppSelector } from "@/hooks/useStore";
import { selectAccount } from "@/store/sessionSlice";

/** Leads to the account, or to sign-in when there is none. */
export function AccountRow() {
  const navigation = useAppNavigation();
  const user = useAppSelector(selectAccount)?.user;
  if (!user) {
    return (
      <ListRow
        title="Sign in"
        subtitle="Back up your work and share it with your team"
        icon={LogIn}
        onPress={() => navigation.navigate("SignIn")}
      />
    );
  }
  return (
    <ListRow
      title={user.name}
      subtitle={user.email}
      leading={<Avatar name={user.name} size="regular" />}
      onPress={() => navigation.navigate("Account")}
    />
  );
}
