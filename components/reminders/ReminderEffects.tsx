import { useEffect, useEffectEvent } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useThunkRunner } from "@/hooks/useThunkRunner";
import { startReminderUpdates } from "@/store/reminderThunks";
import { selectAvailableSites } from "@/store/selectAvailableSites";
import { savePreferences } from "@/store/sessionThunks";
import { parseRecordLink } from "@/utils/recordLinks";

/** Schedules reminders and opens the tapped one. Mount it after the navigator, which a launch tap needs. */
export function ReminderEffects() {
  const dispatch = useAppDispatch();
  const runThunk = useThunkRunner();
  const navigation = useAppNavigation();
  const { notifications } = useServices();
  const sites = useAppSelector(selectAvailableSites);

  const openReminder = useEffectEvent((url: string) => {
    const target = parseRecordLink(url);
    if (!target) return;
    navigation.navigate("RecordLink", target);
    if (sites.some(({ site }) => site.id === target.siteId)) {
      void runThunk(savePreferences({ activeSiteId: target.siteId }));
    }
  });

  useEffect(() => dispatch(startReminderUpdates()), [dispatch]);
  useEffect(
    () => notifications.subscribeToTaps((url) => openReminder(url)),
    [notifications],
  );
  return null;
}
