import { createHash } from "node:crypto";

import { SEC_PER_DAY } from "@taktwell/domain";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { ApiError } from "./ApiError";
import type { Database } from "../database/connectDatabase";
import { rateLimits } from "../database/tables/rateLimits";

const QUARTER_HOUR_SEC = 15 * 60;

const RATE_LIMITS = {
  codeRequestsPerEmail: { count: 5, windowSec: QUARTER_HOUR_SEC },
  /** Each new code allows more guesses, so this bounds a slow search for one. */
  dailyCodeRequestsPerEmail: { count: 20, windowSec: SEC_PER_DAY },
  passwordAttemptsPerEmail: { count: 10, windowSec: QUARTER_HOUR_SEC },
  /** Loose, because a whole plant shares one IP address. */
  signInRequestsPerIpAddress: { count: 600, windowSec: QUARTER_HOUR_SEC },
  passwordChangesPerUser: { count: 10, windowSec: QUARTER_HOUR_SEC },
  assistantRequestsPerUser: { count: 30, windowSec: QUARTER_HOUR_SEC },
  invitesPerUser: { count: 100, windowSec: QUARTER_HOUR_SEC },
  inviteAttemptsPerUser: { count: 20, windowSec: QUARTER_HOUR_SEC },
};

type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request for `key`, and throws `rate_limited` past the limit. */
  countRequest(name: RateLimitName, key: string): Promise<void>;
}

/** The counters are in PostgreSQL, so that the limits hold across processes. */
export function createRateLimiter(
  database: Database,
  { limitMultiplier = 1 } = {},
): RateLimiter {
  const limiters = new Map<RateLimitName, RateLimiterPostgres>();

  function getLimiter(name: RateLimitName): RateLimiterPostgres {
    const limiter =
      limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: "pool",
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: name,
        points: RATE_LIMITS[name].count * limitMultiplier,
        duration: RATE_LIMITS[name].windowSec,
      });
    limiters.set(name, limiter);
    return limiter;
  }

  return {
    async countRequest(name, key) {
      const limiter = getLimiter(name);
      try {
        // Hashing bounds the key's length and keeps e-mail addresses out of the table.
        await limiter.consume(createHash("sha256").update(key).digest("hex"));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(
          "rate_limited",
          `${name} must be at most ${limiter.points} in ${limiter.duration} seconds`,
          { retryAfterSec: Math.ceil(error.msBeforeNext / 1000) },
        );
      }
    },
  };
}
