import { Client, DatabaseError, escapeIdentifier } from "pg";

import { loadEnvironmentVariables } from "../src/environment";

const DEFAULT_DATABASE_URL =
  "postgres://taktwell:taktwell@127.0.0.1:5432/taktwell_dev";
const CONNECTION_TIMEOUT_MS = 5_000;
const INVALID_CATALOG_NAME = "3D000";

/** Reads DATABASE_URL from the environment, then from `.env`, then the default. */
export function getDevelopmentDatabaseUrl(): string {
  return loadEnvironmentVariables().DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  const { pathname } = new URL(databaseUrl);
  return escapeIdentifier(decodeURIComponent(pathname.slice(1)));
}

export async function runStatement(databaseUrl: string, statement: string) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function connectOrCreateDatabase(databaseUrl: string) {
  try {
    await runStatement(databaseUrl, "select 1");
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME;
    if (!isMissing) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, "postgres"),
      `create database ${getQuotedDatabaseName(databaseUrl)}`,
    );
  }
}

/** Omits the password, and the query string, which can also hold one. */
function describeAddress(databaseUrl: string): string {
  if (!URL.canParse(databaseUrl)) return "a DATABASE_URL that is not a URL";
  const url = new URL(databaseUrl);
  url.password = "";
  url.search = "";
  return url.href;
}

export class DatabaseSetupError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    // A host name with several addresses fails with one error for each.
    const reason = cause instanceof AggregateError ? cause.errors : cause;
    super(
      [
        `Cannot use PostgreSQL at ${describeAddress(databaseUrl)} (${String(reason)}).`,
        "Start PostgreSQL, or set another address in the environment or in server/.env:",
        "  DATABASE_URL=postgres://user:password@host:5432/taktwell_dev",
        "The user needs the CREATEDB privilege.",
      ].join("\n"),
    );
  }
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  try {
    await connectOrCreateDatabase(databaseUrl);
  } catch (cause) {
    throw new DatabaseSetupError(databaseUrl, cause);
  }
}

export async function dropDatabase(databaseUrl: string) {
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
