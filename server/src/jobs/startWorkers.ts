import { deleteExpiredSessions } from "../accounts/sessions";
import type { Dependencies } from "../dependencies";

/** Runs `task` once an hour, in one of the server processes. */
async function scheduleHourlyJob(
  dependencies: Dependencies,
  queueName: string,
  task: (dependencies: Dependencies) => Promise<unknown>,
): Promise<void> {
  const { jobQueue, logger } = dependencies;
  await jobQueue.createQueue(queueName);
  await jobQueue.schedule(queueName, "0 * * * *");
  await jobQueue.work(queueName, { pollingIntervalSeconds: 60 }, async () => {
    try {
      await task(dependencies);
    } catch (error) {
      logger.error({ err: error, queueName }, "job failed");
      throw error;
    }
  });
}

export async function startWorkers(dependencies: Dependencies): Promise<void> {
  await scheduleHourlyJob(
    dependencies,
    "delete-expired-sessions",
    deleteExpiredSessions,
  );
}
