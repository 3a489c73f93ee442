import { deleteExpiredSessions } from "../accounts/sessions";
import { deleteExpiredSignInCodes } from "../accounts/signInCodes";
import type { Dependencies } from "../dependencies";
import { startInviteMailWorker } from "../invites/inviteMailJob";
import { deleteExpiredInvites } from "../invites/invites";
import { purgeTrash } from "../records/purgeTrash";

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
  await startInviteMailWorker(dependencies);
  await scheduleHourlyJob(dependencies, "purge-trash", purgeTrash);
  await scheduleHourlyJob(
    dependencies,
    "delete-expired-invites",
    deleteExpiredInvites,
  );
  await scheduleHourlyJob(
    dependencies,
    "delete-expired-sign-in-codes",
    deleteExpiredSignInCodes,
  );
  await scheduleHourlyJob(
    dependencies,
    "delete-expired-sessions",
    deleteExpiredSessions,
  );
}
