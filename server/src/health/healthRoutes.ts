import { sql } from "drizzle-orm";
import { z } from "zod";

import { ApiError } from "../http/ApiError";
import { definePublicRoute } from "../http/defineRoute";

/** `service` lets the app tell this server from a proxy or a Wi-Fi portal. */
const healthSchema = z
  .object({ status: z.literal("ok"), service: z.literal("taktwell") })
  .meta({ id: "Health" });

export const healthRoutes = [
  definePublicRoute({
    method: "get",
    path: "/health",
    summary: "Check the server and its database",
    result: healthSchema,
    async handle(_input, { database }) {
      try {
        await database.execute(sql`select 1`);
      } catch (cause) {
        throw new ApiError(
          "database_unavailable",
          "PostgreSQL is unreachable",
          {
            cause,
          },
        );
      }
      return { status: "ok", service: "taktwell" } as const;
    },
  }),
];
