import { MAX_LANGUAGE_MODEL_TIMEOUT_SEC } from "@taktwell/domain";

import type { AssistantRequest } from "@/types/assistant";
import type { ApiSchemas } from "@/types/records";

import { type ApiClient, REQUEST_TIMEOUT_MS } from "./createApiClient";

const ASSISTANT_TIMEOUT_MS =
  REQUEST_TIMEOUT_MS + MAX_LANGUAGE_MODEL_TIMEOUT_SEC * 1000;

export async function fetchAssistantReply(
  client: ApiClient,
  request: AssistantRequest,
) {
  const { data } = await client.post<ApiSchemas["AssistantResponse"]>(
    "/assistant",
    request,
    {
      timeout: ASSISTANT_TIMEOUT_MS,
    },
  );
  return data;
}
