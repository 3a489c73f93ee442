import type { Reminder } from "@/services/types";

import {
  createReminderScheduler,
  REBUILD_DELAY_MS,
} from "./createReminderScheduler";

const REMINDER: Reminder = {
  id: "action:1:0",
  title: "Action due today",
  body: "Sort lot 2291",
  triggerAt: "2026-03-04T07:00:00.000Z",
  url: "taktwell://open/site/report_8d/report",
};

function createScheduler() {
  const replaceReminders = jest.fn(async (_reminders: Reminder[]) => {});
  const loadReminders = jest.fn(async () => [REMINDER]);
  const scheduler = createReminderScheduler(
    { replaceReminders },
    loadReminders,
  );
  return { scheduler, replaceReminders, loadReminders };
}

describe("createReminderScheduler", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it("rebuilds once after a burst of requests", async () => {
    const { scheduler, loadReminders } = createScheduler();

    scheduler.requestRebuild();
    await jest.advanceTimersByTimeAsync(REBUILD_DELAY_MS - 1);
    scheduler.requestRebuild();
    await jest.advanceTimersByTimeAsync(2 * REBUILD_DELAY_MS);

    expect(loadReminders).toHaveBeenCalledTimes(1);
  });

  it("does not schedule an unchanged list again", async () => {
    const { scheduler, replaceReminders } = createScheduler();

    await scheduler.rebuildNow();
    await scheduler.rebuildNow();

    expect(replaceReminders.mock.calls).toEqual([[[REMINDER]]]);
  });

  it("schedules the same list again after a failure", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const { scheduler, replaceReminders } = createScheduler();
    replaceReminders.mockRejectedValueOnce(new Error("scheduling failed"));

    await scheduler.rebuildNow();
    await scheduler.rebuildNow();

    expect(replaceReminders).toHaveBeenCalledTimes(2);
  });
});
