import type { User } from "@/services/api/accountCalls";
import type { Services } from "@/services/types";

const ACCOUNT_KEY = "session.account";

export interface Account {
  serverUrl: string;
  user: User;
  signedInAt: string;
}

type Storage = Pick<Services, "hashing" | "keyValueStore" | "tokenStore">;

/** Hashed, because the token store refuses the characters of a URL in a key. */
async function getTokenKey({ hashing }: Storage, { serverUrl, user }: Account) {
  return `session.token.${await hashing.hashText(`${serverUrl} ${user.id}`)}`;
}

export async function loadAccount(storage: Storage): Promise<Account | null> {
  const storedText = await storage.keyValueStore.getItem(ACCOUNT_KEY);
  return storedText ? (JSON.parse(storedText) as Account) : null;
}

export function saveAccount(storage: Storage, account: Account): Promise<void> {
  return storage.keyValueStore.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function removeAccount(storage: Storage): Promise<void> {
  return storage.keyValueStore.removeItem(ACCOUNT_KEY);
}

/**
 * The iOS keychain outlives an uninstall and the key-value store does not, so a
 * token is only ever read for a stored account.
 */
export async function loadToken(storage: Storage, account: Account) {
  return storage.tokenStore.getToken(await getTokenKey(storage, account));
}

export async function saveToken(
  storage: Storage,
  account: Account,
  token: string,
): Promise<void> {
  await storage.tokenStore.setToken(await getTokenKey(storage, account), token);
}

export async function removeToken(storage: Storage, account: Account) {
  await storage.tokenStore.deleteToken(await getTokenKey(storage, account));
}
