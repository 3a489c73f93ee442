import { existsSync } from "node:fs";

import { MAX_LANGUAGE_MODEL_TIMEOUT_SEC } from "@taktwell/domain";
import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be a postgres:// URL",
  }),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string({ error: "must be a sender address" }).includes("@"),
  MEDIA_DIRECTORY: z.string().default("media"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ASSISTANT_URL: z
    .url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
    .regex(/^[a-z]+:\/\/[^/@]+(\/|$)/i, "must not hold a user name or password")
    .optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, "must be printable ASCII without spaces")
    .optional(),
  ASSISTANT_TIMEOUT_SEC: z.coerce
    .number()
    .min(1)
    .max(MAX_LANGUAGE_MODEL_TIMEOUT_SEC)
    .default(45),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("info"),
});

/** Throws an error that names each invalid variable, and never its value. An empty variable is unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv) {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.map(
    (issue) => `${issue.path.join(".")}: ${issue.message}`,
  );
  throw new Error(`invalid environment: ${issues.join("; ")}`);
}

/** Returns the process's variables, with those of `.env` added where they are unset. */
export function loadEnvironmentVariables(): NodeJS.ProcessEnv {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env;
}
