import { createHash } from "node:crypto";

import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Database } from "../database/connectDatabase";
import { rateLimits } from "../database/tables/rateLimits";

import { ApiError } from "./ApiError";

const WINDOW_SEC = 15 * 60;

/** Requests per 15 minutes. A whole plant shares one IP address, so those limits are looser. */
const RATE_LIMITS = {
  codeRequestsPerEmail: 5,
  passwordAttemptsPerEmail: 10,
  signInRequestsPerIpAddress: 600,
  passwordChangesPerUser: 10,
  invitesPerUser: 100,
  inviteAttemptsPerUser: 20,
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
        points: RATE_LIMITS[name] * limitMultiplier,
        duration: WINDOW_SEC,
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
          `${name} must be at most ${limiter.points} in ${WINDOW_SEC} seconds`,
          { retryAfterSec: Math.ceil(error.msBeforeNext / 1000) },
        );
      }
    },
  };
}
