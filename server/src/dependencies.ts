import type PgBoss from "pg-boss";
import type { Logger } from "pino";

import type { Database } from "./database/connectDatabase";
import type { RateLimiter } from "./http/createRateLimiter";
import type { Mailer } from "./mail/createSmtpMailer";

export interface Clock {
  getTime(): Date;
}

/** Everything that an entry point passes to routes and jobs. */
export interface Dependencies {
  database: Database;
  jobQueue: PgBoss;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  generateSignInCode: () => string;
  clock: Clock;
  logger: Logger;
}
