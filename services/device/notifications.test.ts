import { MS_PER_DAY } from "@taktwell/domain";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { Reminder } from "@/services/types";

import { createNotifications } from "./notifications";

const mockState: { scheduledIds: string[]; lastResponse: object | null } = {
  scheduledIds: [],
  lastResponse: null,
};

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: false }),
  cancelAllScheduledNotificationsAsync: async () =>
    mockState.scheduledIds.splice(0),
  scheduleNotificationAsync: async ({ identifier }: { identifier: string }) =>
    mockState.scheduledIds.push(identifier),
  getLastNotificationResponse: () => mockState.lastResponse,
  clearLastNotificationResponse: () => (mockState.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

function buildReminder(dayOffset: number): Reminder {
  return {
    id: `day ${dayOffset}`,
    title: "Action due",
    body: "Replace the die",
    url: "taktwell://work",
    triggerAt: new Date(Date.now() + dayOffset * MS_PER_DAY).toISOString(),
  };
}

beforeEach(() => jest.clearAllMocks());

it("schedules only the 60 earliest reminders", async () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    buildReminder(70 - index),
  );

  await createNotifications().replaceReminders(reminders);

  expect(mockState.scheduledIds).toEqual(
    Array.from({ length: 60 }, (_, index) => `day ${index + 1}`),
  );
});

it("skips a reminder whose time has passed", async () => {
  await createNotifications().replaceReminders([
    buildReminder(-1),
    buildReminder(1),
  ]);

  expect(mockState.scheduledIds).toEqual(["day 1"]);
});

it("keeps only the later of two overlapping replacements", async () => {
  const { replaceReminders } = createNotifications();

  await Promise.all([
    replaceReminders([buildReminder(1), buildReminder(2)]),
    replaceReminders([buildReminder(3)]),
  ]);

  expect(mockState.scheduledIds).toEqual(["day 3"]);
});

it("reports a refused permission", async () => {
  expect(await createNotifications().requestPermission()).toBe(false);
});

it("creates a channel for the permission prompt on Android only", async () => {
  await createNotifications().requestPermission();

  expect(ExpoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Number(Platform.OS === "android"),
  );
});

it("reports the tap that launched the app once", () => {
  mockState.lastResponse = {
    notification: {
      request: { content: { data: { url: "taktwell://work" } } },
    },
  };
  const { subscribeToTaps } = createNotifications();
  const onTap = jest.fn();

  subscribeToTaps(onTap);
  subscribeToTaps(onTap);

  expect(onTap.mock.calls).toEqual([["taktwell://work"]]);
});
