import type { parseEnvironment } from "../environment";
import {
  createChatCompletionsModel,
  type LanguageModel,
} from "./createChatCompletionsModel";

/** Returns null when the operator has configured no endpoint. */
export function configureLanguageModel(
  environment: ReturnType<typeof parseEnvironment>,
): LanguageModel | null {
  const { ASSISTANT_URL: url, ASSISTANT_MODEL: model } = environment;
  if (!url && !model) return null;
  if (!url || !model) {
    throw new Error(
      "invalid environment: ASSISTANT_URL and ASSISTANT_MODEL must be set together",
    );
  }
  return createChatCompletionsModel({
    url,
    model,
    apiKey: environment.ASSISTANT_API_KEY,
    timeoutMs: environment.ASSISTANT_TIMEOUT_SEC * 1000,
  });
}
