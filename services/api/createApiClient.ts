import { isJsonObject } from "@taktwell/domain";
import axios, { type AxiosInstance, type AxiosResponse } from "axios";

import type { Services } from "@/services/types";

import { classifyFailure, createUnexpectedResponseError } from "./ApiError";

export const REQUEST_TIMEOUT_MS = 20_000;
const NO_CONTENT = 204;

/** Every failed request rejects with an `ApiError`. */
export type ApiClient = AxiosInstance;

export interface ApiClientOptions {
  serverUrl: string;
  /** Omitted before sign-in. */
  getToken?(): string | null;
}

/** A Wi-Fi portal answers any request with status 200 and a web page. */
function requireApiBody(response: AxiosResponse): AxiosResponse {
  const { config, status, data } = response;
  const hasJsonBody =
    status !== NO_CONTENT &&
    config.method !== "head" &&
    config.responseType !== "arraybuffer";
  if (hasJsonBody && !isJsonObject(data)) {
    throw createUnexpectedResponseError(status);
  }
  return response;
}

export function createApiClient(
  { httpAdapter }: Pick<Services, "httpAdapter">,
  { serverUrl, getToken }: ApiClientOptions,
): ApiClient {
  const client = axios.create({
    adapter: httpAdapter,
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.request.use((config) => {
    const token = getToken?.();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  client.interceptors.response.use(requireApiBody, (error: unknown) => {
    throw classifyFailure(error);
  });
  return client;
}
