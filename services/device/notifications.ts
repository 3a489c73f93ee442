import { Mutex } from "async-mutex";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { Notifications, Reminder } from "@/services/types";

const CHANNEL_ID = "reminders";
// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60;

// Android 13 shows the permission prompt only after a channel exists.
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function selectUpcomingReminders(reminders: Reminder[]): Reminder[] {
  return reminders
    .filter(({ triggerAt }) => Date.parse(triggerAt) > Date.now())
    .sort(
      (left, right) => Date.parse(left.triggerAt) - Date.parse(right.triggerAt),
    )
    .slice(0, MAX_REMINDER_COUNT);
}

async function replaceScheduledReminders(reminders: Reminder[]): Promise<void> {
  await createChannel();
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, url, triggerAt } of selectUpcomingReminders(
    reminders,
  )) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(triggerAt),
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(onTap: (url: string) => void): () => void {
  function reportTap(response: ExpoNotifications.NotificationResponse | null) {
    const url = response?.notification.request.content.data?.url;
    if (typeof url !== "string") return;
    // Otherwise the next subscriber would receive the same tap again.
    ExpoNotifications.clearLastNotificationResponse();
    onTap(url);
  }

  reportTap(ExpoNotifications.getLastNotificationResponse());
  const subscription =
    ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder is dropped while the app is in front.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const scheduleMutex = new Mutex();

  return {
    async requestPermission() {
      await createChannel();
      const permission = await ExpoNotifications.requestPermissionsAsync();
      return permission.granted;
    },
    replaceReminders: (reminders) =>
      scheduleMutex.runExclusive(() => replaceScheduledReminders(reminders)),
    subscribeToTaps,
  };
}
