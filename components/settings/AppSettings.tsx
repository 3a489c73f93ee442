import { TRASH_RETENTION_DAYS } from "@taktwell/domain";
import SunMoon from "lucide-react-native/icons/sun-moon";
import Trash2 from "lucide-react-native/icons/trash-2";

import { describeSyncState } from "@/components/sync/describeSyncState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppSelector } from "@/hooks/useStore";
import { useSyncState } from "@/hooks/useSyncState";
import { savePreferences } from "@/store/sessionThunks";

import { ChoiceRow } from "./ChoiceRow";

const THEME_OPTIONS = [
  { value: "system", label: "Same as the phone" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function AppSettings() {
  const navigation = useAppNavigation();
  const theme = useAppSelector(({ session }) => session.preferences.theme);
  const syncState = useSyncState();
  const { title, icon, tone } = describeSyncState(syncState);
  return (
    <RowGroup>
      {syncState.isShared && (
        <ListRow
          title="Sync"
          subtitle={title}
          icon={icon}
          tone={tone}
          onPress={() => navigation.navigate("Sync")}
        />
      )}
      <ListRow
        title="Trash"
        subtitle={`Deleted records stay for ${TRASH_RETENTION_DAYS} days`}
        icon={Trash2}
        tone="neutral"
        onPress={() => navigation.navigate("Trash")}
      />
      <ChoiceRow
        title="Theme"
        icon={SunMoon}
        tone="neutral"
        options={THEME_OPTIONS}
        value={theme}
        saveValue={(value) => savePreferences({ theme: value })}
      />
    </RowGroup>
  );
}
