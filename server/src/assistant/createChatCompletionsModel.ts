import { sanitizeText, truncateText } from "@taktwell/domain";
import { z } from "zod";

const MAX_REPLY_TOKEN_COUNT = 800;
export const MAX_REPLY_LENGTH = 4_000;
const MAX_RESPONSE_BYTES = 256 * 1024;
const TEMPERATURE = 0.2;

export interface LanguageModel {
  /** Resolves to text that is not blank, or rejects. */
  generateReply(request: {
    systemPrompt: string;
    prompt: string;
  }): Promise<string>;
}

interface ChatCompletionsSettings {
  /** The full URL, which usually ends in `/v1/chat/completions`. */
  url: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

/** `content` is empty or null when a model spends its tokens on `reasoning_content`. */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

async function readBoundedBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const sink = new WritableStream<Uint8Array>({
    write(chunk) {
      byteCount += chunk.byteLength;
      if (byteCount > MAX_RESPONSE_BYTES) {
        throw new Error(`chat completion exceeds ${MAX_RESPONSE_BYTES} bytes`);
      }
      chunks.push(chunk);
    },
  });
  await body?.pipeTo(sink);
  return Buffer.concat(chunks).toString();
}

export function createChatCompletionsModel({
  url,
  model,
  apiKey,
  timeoutMs,
}: ChatCompletionsSettings): LanguageModel {
  return {
    async generateReply({ systemPrompt, prompt }) {
      const response = await fetch(url, {
        method: "POST",
        headers: {
          "Content-Type": "application/json",
          ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
        },
        body: JSON.stringify({
          model,
          messages: [
            { role: "system", content: systemPrompt },
            { role: "user", content: prompt },
          ],
          max_tokens: MAX_REPLY_TOKEN_COUNT,
          temperature: TEMPERATURE,
          stream: false,
        }),
        // Records go to the configured address and nowhere else.
        redirect: "error",
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        // The body stays out of the log, because it may echo the prompt or the key.
        await response.body?.cancel();
        throw new Error(
          `chat completion failed with status ${response.status}`,
        );
      }
      const [choice] = completionSchema.parse(
        JSON.parse(await readBoundedBody(response)),
      ).choices;
      const reply = sanitizeText(choice?.message.content ?? "").trim();
      if (reply === "") {
        throw new Error(
          `chat completion is empty: finish_reason ${choice?.finish_reason}`,
        );
      }
      const isTruncated = choice?.finish_reason === "length";
      return truncateText(isTruncated ? `${reply}…` : reply, MAX_REPLY_LENGTH);
    },
  };
}
