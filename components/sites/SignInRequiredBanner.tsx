import LogIn from "lucide-react-native/icons/log-in";

import { Banner } from "@/components/ui/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsSignInRequired } from "@/store/syncSlice";

export function SignInRequiredBanner() {
  const navigation = useAppNavigation();
  if (!useAppSelector(selectIsSignInRequired)) return null;
  return (
    <Banner
      tone="warning"
      icon={LogIn}
      title="Sign in again"
      message="Your session has ended. Your work is safe on this phone."
      onPress={() => navigation.navigate("SignIn")}
    />
  );
}
