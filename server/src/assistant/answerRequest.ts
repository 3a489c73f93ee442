import {
  type AssistantRecordType,
  hasSufficientData,
  MAX_FINDING_COUNT,
  writeCalculatedReply,
} from "@taktwell/domain";
import type { z } from "zod";

import type { Dependencies } from "../dependencies";
import { analyzeRequest } from "./analyzeRequest";
import { buildPrompt, describeTask, SYSTEM_PROMPT } from "./buildPrompt";
import type { LanguageModel } from "./createChatCompletionsModel";
import type {
  AssistantRequest,
  assistantResponseSchema,
} from "./requestSchemas";
import { ApiError } from "../http/ApiError";

const LOTO_TYPES: AssistantRecordType[] = ["loto_procedure", "loto_run"];
const LOTO_WORDING_PATTERN =
  /\b(loto\b|lock(ed|ing)?[\s-]?out|tag(ged|ging)?[\s-]?out|de-?energi[sz]|padlock|isolator|zero[\s-]energy)/i;

async function requestModelReply(
  model: LanguageModel,
  prompt: string,
): Promise<string> {
  try {
    return await model.generateReply({ systemPrompt: SYSTEM_PROMPT, prompt });
  } catch (error) {
    throw new ApiError(
      "assistant_unavailable",
      "the language model gave no usable reply",
      {
        cause: error,
      },
    );
  }
}

/**
 * A model only writes the reply text; findings and next steps are always calculated.
 * It is not asked about LOTO or without data, and a reply on isolation is discarded.
 */
export async function answerRequest(
  dependencies: Dependencies,
  request: AssistantRequest,
): Promise<z.infer<typeof assistantResponseSchema>> {
  const analysis = await analyzeRequest(dependencies, request);
  const findings = analysis.findings.slice(0, MAX_FINDING_COUNT);
  const calculatedResponse = {
    reply: writeCalculatedReply(analysis.findings, analysis.subjects.length),
    prompt: describeTask(request),
    findings,
    replySource: "calculated" as const,
  };
  const { languageModel } = dependencies;
  if (
    !languageModel ||
    LOTO_TYPES.includes(request.recordType) ||
    !findings.some(hasSufficientData)
  ) {
    return calculatedResponse;
  }
  const prompt = buildPrompt(request, findings, analysis.subjects);
  const reply = await requestModelReply(languageModel, prompt);
  return LOTO_WORDING_PATTERN.test(reply)
    ? calculatedResponse
    : { reply, prompt, findings, replySource: "model" };
}
