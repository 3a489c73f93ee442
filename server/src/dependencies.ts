import type PgBoss from "pg-boss";
import type { Logger } from "pino";

import type { LanguageModel } from "./assistant/createChatCompletionsModel";
import type { Database } from "./database/connectDatabase";
import type { RateLimiter } from "./http/createRateLimiter";
import type { Mailer } from "./mail/createSmtpMailer";
import type { MediaStore } from "./media/createFileMediaStore";
import type { ChangeListener } from "./records/startChangeListener";

interface Clock {
  getTime(): Date;
}

/** Everything that an entry point passes to routes and jobs. */
export interface Dependencies {
  database: Database;
  jobQueue: PgBoss;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  mediaStore: MediaStore;
  changeListener: ChangeListener;
  /** Null when none is configured; the assistant then replies with its findings. */
  languageModel: LanguageModel | null;
  generateSignInCode: () => string;
  clock: Clock;
  logger: Logger;
}
