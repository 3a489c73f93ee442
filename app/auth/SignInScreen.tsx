import CloudOff from "lucide-react-native/icons/cloud-off";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useAppDispatch } from "@/hooks/useStore";
import { savePreferences } from "@/store/sessionThunks";

export function SignInScreen() {
  const dispatch = useAppDispatch();
  return (
    <Screen title="Taktwell">
      <Button
        label="Continue offline"
        variant="secondary"
        icon={CloudOff}
        onPress={() => dispatch(savePreferences({ isOfflineMode: true }))}
      />
    </Screen>
  );
}
