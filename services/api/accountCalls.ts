import type { ApiSchemas } from "@/types/records";

import { createUnexpectedResponseError } from "./ApiError";
import type { ApiClient } from "./createApiClient";

const HEALTH_TIMEOUT_MS = 8000;

export type User = ApiSchemas["User"];
export type SignInResponse = ApiSchemas["SignInResponse"];

/** Rejects unless a Taktwell server answers. */
export async function checkHealth(client: ApiClient): Promise<void> {
  const { data, status } = await client.get<ApiSchemas["Health"]>("/health", {
    timeout: HEALTH_TIMEOUT_MS,
  });
  if (data.service !== "taktwell") throw createUnexpectedResponseError(status);
}

export async function requestCode(
  client: ApiClient,
  email: string,
): Promise<void> {
  await client.post("/auth/code/request", { email });
}

export type Credentials =
  ApiSchemas["VerifyCodeRequest"] | ApiSchemas["LoginRequest"];

export async function createSession(
  client: ApiClient,
  credentials: Credentials,
): Promise<SignInResponse> {
  const path = "code" in credentials ? "/auth/code/verify" : "/auth/login";
  const { data, status } = await client.post<SignInResponse>(path, credentials);
  if (!data.token) throw createUnexpectedResponseError(status);
  return data;
}

export async function revokeSession(client: ApiClient): Promise<void> {
  await client.post("/auth/logout");
}

export async function fetchUser(client: ApiClient): Promise<User> {
  const { data, status } = await client.get<ApiSchemas["UserResponse"]>("/me");
  if (!data.user) throw createUnexpectedResponseError(status);
  return data.user;
}

export async function renameUser(
  client: ApiClient,
  name: string,
): Promise<User> {
  const { data } = await client.patch<ApiSchemas["UserResponse"]>("/me", {
    name,
  });
  return data.user;
}

export async function setPassword(
  client: ApiClient,
  request: ApiSchemas["SetPasswordRequest"],
): Promise<void> {
  await client.put("/me/password", request);
}

export async function deleteUser(client: ApiClient): Promise<void> {
  await client.delete("/me");
}
