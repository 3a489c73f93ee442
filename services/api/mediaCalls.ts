import type { SiteRecord } from "@/types/records";

import { ApiError, createUnexpectedResponseError } from "./ApiError";
import type { ApiClient } from "./createApiClient";

/** Allows 15 MB at about 1 Mbit/s. */
const MEDIA_TIMEOUT_MS = 120_000;

export async function uploadMedia(
  client: ApiClient,
  body: FormData,
): Promise<void> {
  const { data, status } = await client.post<{ url?: string }>("/media", body, {
    // Without this header, axios on React Native does not send multipart.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: MEDIA_TIMEOUT_MS,
  });
  if (!data.url) throw createUnexpectedResponseError(status);
}

export async function downloadMedia(
  client: ApiClient,
  { id, siteId }: SiteRecord<"attachment">,
): Promise<Uint8Array> {
  const { data } = await client.get<ArrayBuffer>(`/media/${id}`, {
    params: { siteId },
    responseType: "arraybuffer",
    timeout: MEDIA_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}

export async function hasMedia(
  client: ApiClient,
  { id, siteId, data }: SiteRecord<"attachment">,
): Promise<boolean> {
  try {
    const { headers } = await client.head(`/media/${id}`, {
      params: { siteId },
    });
    return headers["content-type"] === data.mimeType;
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return false;
    throw error;
  }
}
