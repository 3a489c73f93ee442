import type { AccountWorkspace } from "./types";

/** Erases every site, file and rejected write of a deleted account from this phone. */
export async function eraseAccountData(
  account: AccountWorkspace,
): Promise<void> {
  for (const { site } of await account.listSites()) {
    await account.removeSite(site.id);
  }
  const records = await account.database.transact((sql) =>
    sql.getAllAsync<{ id: string; type: string }>(
      "DELETE FROM rejected_writes RETURNING id, rejection ->> '$.record.type' AS type",
      [],
    ),
  );
  await account.files.deleteFiles(records);
}
