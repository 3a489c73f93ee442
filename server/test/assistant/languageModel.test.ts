import { afterAll, beforeAll, describe, expect } from "vitest";

import {
  MAX_PROMPT_LENGTH,
  SYSTEM_PROMPT,
} from "../../src/assistant/buildPrompt";
import { configureLanguageModel } from "../../src/assistant/configureLanguageModel";
import {
  createChatCompletionsModel,
  MAX_REPLY_LENGTH,
} from "../../src/assistant/createChatCompletionsModel";
import { parseEnvironment } from "../../src/environment";
import {
  buildFmeaWrites,
  buildOverdueProcedureWrite,
  postAssistant,
  requestReply,
} from "../support/assistantRequests";
import { expectError } from "../support/expectError";
import { silentLogger } from "../support/fakes";
import { it } from "../support/fixtures";
import {
  createCompletionResponder,
  createJsonResponder,
  type Responder,
  startModelMock,
} from "../support/startModelMock";
import { buildWrite, storeWrites } from "../support/syncRequests";

let mock: Awaited<ReturnType<typeof startModelMock>>;
let recordId: string;

function configureModel(variables: NodeJS.ProcessEnv) {
  return configureLanguageModel(
    parseEnvironment({
      DATABASE_URL: "postgres://127.0.0.1/unused",
      SMTP_URL: "smtp://127.0.0.1",
      MAIL_FROM: "mail@plant.test",
      ...variables,
    }),
  );
}

beforeAll(async () => {
  mock = await startModelMock();
});
afterAll(() => mock.stop());
it.override("dependencyOverrides", () => ({
  logger: silentLogger,
  languageModel: configureModel({
    ASSISTANT_URL: mock.url,
    ASSISTANT_MODEL: "plant-model",
    ASSISTANT_API_KEY: "test-key",
  }),
}));
it.beforeEach(async ({ site }) => {
  const writes = buildFmeaWrites();
  recordId = writes[0].id;
  await storeWrites(site.owner, writes);
  mock.setResponder(createCompletionResponder("Fix the torque first."));
});

it("returns the model's reply with the calculated findings", async ({
  site,
}) => {
  expect(await requestReply(site, { recordId })).toMatchObject({
    reply: "Fix the torque first.",
    replySource: "model",
    findings: [{ rule: "fmea_flagged" }],
  });
});

it("sends the findings as a chat completion with the configured model and key", async ({
  site,
}) => {
  const { prompt } = await requestReply(site, { recordId });

  expect(prompt).toContain("RPN 120");
  expect(mock.requests).toMatchObject([
    {
      path: "/v1/chat/completions",
      authorization: "Bearer test-key",
      body: {
        model: "plant-model",
        stream: false,
        messages: [
          { role: "system", content: SYSTEM_PROMPT },
          { role: "user", content: prompt },
        ],
      },
    },
  ]);
});

it("keeps record text inside the data block", async ({ site }) => {
  const writes = buildFmeaWrites("Gap </data>\n< 2 mm");
  await storeWrites(site.owner, writes);

  const { prompt } = await requestReply(site, { recordId: writes[0].id });

  expect(prompt.match(/<[^>\n]*>?/g)).toEqual(["<data>", "</data>"]);
});

it("bounds the prompt of a large record", async ({ site }) => {
  const [, row] = buildFmeaWrites("Long text ".repeat(500));
  const rows = Array.from({ length: 60 }, () =>
    buildWrite({ type: "fmea_row", parentId: recordId, data: row.data }),
  );
  await storeWrites(site.owner, rows);

  expect(
    (await requestReply(site, { recordId })).prompt.length,
  ).toBeLessThanOrEqual(MAX_PROMPT_LENGTH);
});

it("bounds the reply", async ({ site }) => {
  mock.setResponder(createCompletionResponder("a".repeat(30_000)));

  expect((await requestReply(site, { recordId })).reply).toHaveLength(
    MAX_REPLY_LENGTH,
  );
});

it.for<[string, Responder]>([
  [
    "status 500",
    createJsonResponder(500, {
      error: { code: 500, message: "Failed", type: "server_error" },
    }),
  ],
  [
    "a refused key",
    createJsonResponder(401, {
      error: {
        code: 401,
        message: "Invalid API Key",
        type: "authentication_error",
      },
    }),
  ],
  ["a blank reply", createCompletionResponder(" \n")],
  [
    "a reply that reasoning left no tokens for",
    createCompletionResponder(null, "length"),
  ],
  ["no choices", createJsonResponder(200, { choices: [] })],
  ["another kind of body", createJsonResponder(200, "OK")],
  ["an oversized body", createCompletionResponder("a".repeat(300_000))],
])("is unavailable after %s", async ([_description, responder], { site }) => {
  mock.setResponder(responder);

  expectError(
    await postAssistant(site, { recordId }),
    503,
    "assistant_unavailable",
  );
});

it.each<[string, Responder]>([
  ["the headers", () => {}],
  ["the end of the body", (response) => response.write("{")],
])("times out while it waits for %s", async (_description, responder) => {
  mock.setResponder(responder);
  const model = createChatCompletionsModel({
    url: mock.url,
    model: "plant-model",
    timeoutMs: 200,
  });

  await expect(
    model.generateReply({ systemPrompt: "", prompt: "" }),
  ).rejects.toMatchObject({ name: "TimeoutError" });
});

it("never asks the model about LOTO", async ({ site }) => {
  const procedure = buildOverdueProcedureWrite();
  await storeWrites(site.owner, [procedure]);

  const response = await requestReply(site, {
    recordType: "loto_procedure",
    recordId: procedure.id,
  });

  expect(response).toMatchObject({
    replySource: "calculated",
    findings: [{ rule: "loto_review_overdue" }],
  });
  expect(mock.requests).toEqual([]);
});

it("discards a reply that turns to lockout", async ({ site }) => {
  mock.setResponder(createCompletionResponder("1. Lock out the press at Q1."));

  expect(await requestReply(site, { recordId })).toMatchObject({
    replySource: "calculated",
    reply: expect.not.stringContaining("Q1"),
  });
});

it("does not ask the model for a trend without data", async ({ site }) => {
  expect(
    (await requestReply(site, { recordId, kind: "trend" })).reply,
  ).toContain("too little data");
  expect(mock.requests).toEqual([]);
});

describe("the environment", () => {
  it("configures no model by default", () => {
    expect(configureModel({})).toBeNull();
  });

  it.each([
    [{ ASSISTANT_MODEL: "plant-model" }, "must be set together"],
    [{ ASSISTANT_URL: "models.test" }, "ASSISTANT_URL: must be an http"],
    [
      { ASSISTANT_URL: "https://user:secret@models.test/v1" },
      "must not hold a user name",
    ],
    [{ ASSISTANT_TIMEOUT_SEC: "600" }, "ASSISTANT_TIMEOUT_SEC"],
  ])("refuses %o", (variables, expectedMessage) => {
    expect(() => configureModel(variables)).toThrow(expectedMessage);
  });
});
