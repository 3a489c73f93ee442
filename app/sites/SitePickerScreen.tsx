import Factory from "lucide-react-native/icons/factory";
import { useState } from "react";

import { CreateSiteSheet } from "@/components/sites/CreateSiteSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export function SitePickerScreen() {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen title="Sites">
      <EmptyState
        icon={Factory}
        title="Create your first site"
        message="A site holds one plant's records, machines and people."
      >
        <Button label="New site" onPress={() => setIsCreating(true)} />
      </EmptyState>
      {isCreating && <CreateSiteSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
