import { existsSync } from "node:fs";

import { Client, DatabaseError, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL =
  "postgres://taktwell:taktwell@127.0.0.1:5432/taktwell_dev";
const CONNECTION_TIMEOUT_MS = 5_000;
const INVALID_CATALOG_NAME = "3D000";

/** Reads DATABASE_URL from the environment, then from `.env`, then the default. */
export function getDevelopmentDatabaseUrl(): string {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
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

async function runStatement(databaseUrl: string, statement: string) {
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

export async function createDatabaseIfMissing(databaseUrl: string) {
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

export async function dropDatabase(databaseUrl: string) {
  await runStatement(
    replaceDatabaseName(databaseUrl, "postgres"),
    `drop database ${getQuotedDatabaseName(databaseUrl)}`,
  );
}
