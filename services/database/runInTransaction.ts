import type { SqlConnection } from "@/services/types";

export async function runInTransaction<Result>(
  sql: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await sql.execAsync("BEGIN");
  try {
    const result = await operation();
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    await sql.execAsync("ROLLBACK");
    throw error;
  }
}
