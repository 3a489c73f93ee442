import type { LanguageModel } from "../src/assistant/createChatCompletionsModel";

/** Stands in for a chat-completions server, so that a model-written reply can be seen in development. */
export const cannedLanguageModel: LanguageModel = {
  generateReply: () =>
    Promise.resolve(
      "Start with the first finding, which is the most pressing. Give its next step an owner and a date, then ask again once it is done. (Canned reply from the development server.)",
    ),
};
