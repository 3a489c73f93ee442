import BellOff from "lucide-react-native/icons/bell-off";
import { useEffect, useEffectEvent, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useServices } from "@/hooks/useServices";
import { useSite } from "@/hooks/useSite";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { readReminderOptIn, saveReminderOptIn } from "@/store/reminderThunks";

export function ReminderSettings() {
  const runThunk = useThunkRunner();
  const { photoPicker } = useServices();
  const { canEdit } = useSite();
  const [state, setState] = useState<"off" | "on" | "denied">("off");

  const readOptIn = useEffectEvent(() => runThunk(readReminderOptIn()));
  useEffect(() => {
    void readOptIn().then((isEnabled) => {
      if (isEnabled) setState("on");
    });
  }, []);

  async function updateOptIn(isRequested: boolean) {
    const isEnabled = await runThunk(saveReminderOptIn(isRequested));
    if (isEnabled === null) return;
    if (isEnabled) setState("on");
    else setState(isRequested ? "denied" : "off");
  }

  // A viewer has no reminders in this site, but can turn off those of other sites.
  if (!canEdit && state !== "on") return null;
  return (
    <>
      <SectionLabel>Reminders</SectionLabel>
      <RowGroup>
        <CheckRow
          title="Remind me on this phone"
          subtitle="When my actions, 8D deadlines, 5S audits and LOTO reviews are due"
          isChecked={state === "on"}
          onChange={updateOptIn}
        />
      </RowGroup>
      {state === "denied" && (
        <Banner
          tone="warning"
          icon={BellOff}
          title="Notifications are off for Taktwell"
          message="Allow them in your phone's settings, then tick the box again."
        >
          <Button
            label="Open settings"
            variant="secondary"
            size="compact"
            onPress={photoPicker.openPermissionSettings}
          />
        </Banner>
      )}
    </>
  );
}
