import { createCoalescedTask } from "@/services/sync/createCoalescedTask";
import type { Notifications, Reminder } from "@/services/types";

export const REBUILD_DELAY_MS = 1_500;

export interface ReminderScheduler {
  /** Rebuilds once no further request has come for `REBUILD_DELAY_MS`. */
  requestRebuild(): void;
  /** Never rejects: a failure is logged, and the next rebuild repeats the work. */
  rebuildNow(): Promise<void>;
  cancelRequest(): void;
}

/** Keeps the phone's scheduled notifications equal to the result of `loadReminders`. */
export function createReminderScheduler(
  notifications: Pick<Notifications, "replaceReminders">,
  loadReminders: () => Promise<Reminder[]>,
): ReminderScheduler {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  /** Null while the phone's list is unknown. */
  let scheduledJson: string | null = null;

  const rebuildTask = createCoalescedTask(async () => {
    const reminders = await loadReminders();
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = null;
    await notifications.replaceReminders(reminders);
    scheduledJson = json;
  });

  const cancelRequest = () => clearTimeout(timeoutId);

  async function rebuildNow() {
    cancelRequest();
    try {
      await rebuildTask.run();
    } catch (error) {
      console.warn("rebuilding the reminders failed", error);
    }
  }

  return {
    rebuildNow,
    cancelRequest,
    requestRebuild() {
      cancelRequest();
      timeoutId = setTimeout(rebuildNow, REBUILD_DELAY_MS);
    },
  };
}
