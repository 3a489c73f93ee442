import type { JsonObject } from "@taktwell/domain";
import { expect } from "vitest";

import {
  buildFmeaWrites,
  postAssistant,
  requestReply,
} from "../support/assistantRequests";
import { buildSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { it } from "../support/fixtures";
import { buildDeletion, storeWrites } from "../support/syncRequests";

const range = { from: "2026-03-01", to: "2026-03-02" };
const [fmea, row] = buildFmeaWrites();

it.for([
  ["owner", 200],
  ["editor", 200],
  ["viewer", 403],
  ["nonMember", 404],
  ["anonymous", 401],
] as const)(
  "answers the %s with status %i",
  async ([caller, expectedStatus], { site }) => {
    expect((await postAssistant(site, { range }, caller)).status).toBe(
      expectedStatus,
    );
  },
);

it("replies with linked findings and next steps when no model is configured", async ({
  site,
}) => {
  await storeWrites(site.owner, [fmea, row]);

  expect(await requestReply(site, { recordId: fmea.id })).toMatchObject({
    replySource: "calculated",
    reply: expect.stringMatching(/RPN 120.*\nNext step: /),
    findings: [
      {
        record: { type: "fmea", id: fmea.id, title: "Press line" },
        partId: row.id,
      },
    ],
  });
});

it("reads nothing of another site", async ({ server, site }) => {
  const [otherFmea, otherRow] = buildFmeaWrites();
  const otherSite = await buildSite(server);
  await storeWrites(otherSite.owner, [otherFmea, otherRow]);

  expectError(
    await postAssistant(site, { recordId: otherFmea.id }),
    404,
    "not_found",
  );
  expect((await requestReply(site, { range })).reply).toBe(
    "There are no records in this period.",
  );
});

it("ignores another site's child that names this site's record as its parent", async ({
  server,
  site,
}) => {
  const [ownFmea, foreignRow] = buildFmeaWrites();
  const otherSite = await buildSite(server);
  await storeWrites(otherSite.owner, [foreignRow]);
  await storeWrites(site.owner, [ownFmea]);

  expect(
    (await requestReply(site, { recordId: ownFmea.id })).reply,
  ).not.toContain("Torque");
});

it("does not find a record in the trash", async ({ site }) => {
  const [trashedFmea, child] = buildFmeaWrites();
  await storeWrites(site.owner, [
    trashedFmea,
    child,
    buildDeletion(trashedFmea),
  ]);

  expectError(
    await postAssistant(site, { recordId: trashedFmea.id }),
    404,
    "not_found",
  );
  expect((await requestReply(site, { range })).findings).toEqual([]);
});

it("leaves out a child in the trash", async ({ site }) => {
  const [parent, trashedRow] = buildFmeaWrites();
  await storeWrites(site.owner, [
    parent,
    trashedRow,
    buildDeletion(trashedRow),
  ]);

  expect(
    (await requestReply(site, { recordId: parent.id })).reply,
  ).not.toContain("Torque");
});

it.for<[string, JsonObject]>([
  ["neither a record nor a range", {}],
  ["both a record and a range", { recordId: fmea.id, range }],
  ["a reversed range", { range: { from: range.to, to: range.from } }],
  ["a range of 367 days", { range: { from: "2025-03-01", to: "2026-03-02" } }],
  ["the year 9999", { range: { from: "9999-12-31", to: "9999-12-31" } }],
  ["an unknown kind", { range, kind: "approve" }],
  ["a type without rules", { range, recordType: "signature" }],
])("refuses %s", async ([_description, fields], { site }) => {
  expectError(await postAssistant(site, fields), 400, "invalid_request");
});

it("limits each user to 30 requests", async ({ site }) => {
  for (let count = 0; count < 30; count++) await requestReply(site, { range });

  expectError(await postAssistant(site, { range }), 429, "rate_limited");
  expect((await postAssistant(site, { range }, "owner")).status).toBe(200);
});
