import { eq } from "drizzle-orm";
import type PgBoss from "pg-boss";

import { invites } from "../database/tables/invites";
import { sites } from "../database/tables/sites";
import type { Dependencies } from "../dependencies";
import { buildInviteMail } from "../mail/mailTemplates";

export const INVITE_MAIL_QUEUE = "invite-mail";

/** Delays double from about 2 seconds, so the retries span more than a day. */
const RETRY_POLICY = { retryLimit: 16, retryDelay: 2, retryBackoff: true };
const POLLING_INTERVAL_SEC = 0.5;

interface InviteMailJob {
  inviteId: string;
}

export async function enqueueInviteMail(jobQueue: PgBoss, inviteId: string) {
  const job: InviteMailJob = { inviteId };
  await jobQueue.send(INVITE_MAIL_QUEUE, job, RETRY_POLICY);
}

async function sendInviteMail(
  { database, mailer }: Dependencies,
  inviteId: string,
): Promise<void> {
  const [row] = await database
    .select({ invite: invites, siteName: sites.name })
    .from(invites)
    .innerJoin(sites, eq(sites.id, invites.siteId))
    .where(eq(invites.id, inviteId));
  // No row: the invite was accepted or revoked before its mail went out.
  if (row) await mailer.sendMail(buildInviteMail(row.invite, row.siteName));
}

export async function startInviteMailWorker(dependencies: Dependencies) {
  const { jobQueue, logger } = dependencies;
  await jobQueue.work<InviteMailJob>(
    INVITE_MAIL_QUEUE,
    { pollingIntervalSeconds: POLLING_INTERVAL_SEC },
    async (jobs) => {
      for (const { data } of jobs) {
        try {
          await sendInviteMail(dependencies, data.inviteId);
        } catch (error) {
          logger.warn({ err: error, ...data }, "invite mail was not sent");
          throw error;
        }
      }
    },
  );
}
