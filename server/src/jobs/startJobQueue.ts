import PgBoss from "pg-boss";
import type { Logger } from "pino";

import type { Database } from "../database/connectDatabase";
import { INVITE_MAIL_QUEUE } from "../invites/inviteMailJob";

/** pg-boss creates and migrates its own `pgboss` schema. */
export async function startJobQueue(
  database: Database,
  logger: Logger,
): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  jobQueue.on("error", (error) => {
    logger.error({ err: error }, "job queue failed");
  });
  await jobQueue.start();
  await jobQueue.createQueue(INVITE_MAIL_QUEUE);
  return jobQueue;
}
