import { randomUUID } from "node:crypto";

import {
  getLotoEventReference,
  type JsonObject,
  LOTO_CHECKS,
} from "@taktwell/domain";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { buildSite, type TestSite } from "./support/builders";
import { startTestServer, type TestServer } from "./support/startTestServer";
import {
  buildDeletion,
  buildEdit,
  buildSignatureWrite,
  buildWrite,
  EARLIER,
  LATER,
  pullChanges,
  pushWrite,
  pushWrites,
  type Write,
} from "./support/syncRequests";

type Author = "owner" | "editor";

const PROCEDURE_DATA = {
  equipment: "Press 3",
  energySources: [{ id: "electric", type: "electric", isolationPoint: "Q1" }],
  steps: [{ id: "isolator", text: "Lock Q1", requiresPhoto: true }],
};
const FORCED_REMOVAL = {
  reason: "Gone home",
  checks: LOTO_CHECKS.lock_force_removed,
};

let server: TestServer;
let site: TestSite;
let procedure: Write;
let run: Write;

function sendWrite(write: Write, author: Author = "owner") {
  return pushWrite(site[author], site.siteId, write);
}

async function storeWrites(writes: Write[], author: Author = "owner") {
  const results = await pushWrites(site[author], site.siteId, writes);
  expect(results.filter(({ status }) => status !== 200)).toEqual([]);
}

function buildRun(): Write {
  return buildWrite({
    type: "loto_run",
    parentId: procedure.id,
    data: {
      procedureId: procedure.id,
      performerId: site.owner.memberId,
      startedAt: EARLIER,
      procedure: { ...PROCEDURE_DATA, revision: 1, approvedBy: null },
    },
  });
}

function buildEvent(kind: string, author: Author, fields: JsonObject = {}) {
  const data = {
    kind,
    memberId: site[author].memberId,
    seenIds: [],
    ...fields,
  };
  return buildWrite({ type: "loto_event", parentId: run.id, data });
}

function buildEventSignature(event: Write) {
  return buildSignatureWrite(run, site.owner.memberId, {
    signedSections: [getLotoEventReference(event.id)],
  });
}

async function releaseRun() {
  const lock = buildEvent("lock_added", "owner");
  const verification = buildEvent("verified", "owner", {
    checks: ["electric"],
  });
  const release = buildEvent("released", "owner", {
    checks: LOTO_CHECKS.released,
    seenIds: [lock.id, verification.id],
  });
  const signatures = [verification, release].map(buildEventSignature);
  await storeWrites([lock, verification, release, ...signatures]);
}

async function listDeletedIds() {
  const { records } = await pullChanges(site.owner, site.siteId);
  return records.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  site = await buildSite(server);
  procedure = buildWrite({ type: "loto_procedure", data: PROCEDURE_DATA });
  run = buildRun();
  await storeWrites([procedure, run]);
});

const IMMUTABLE = { status: 422, error: { code: "record_immutable" } };
const WRONG_MEMBER = { status: 403, error: { code: "lock_owner_mismatch" } };
const ACTIVE = { status: 422, error: { code: "lockout_active" } };

describe("an event", () => {
  it("cannot be edited", async () => {
    const lock = buildEvent("lock_added", "owner");
    await storeWrites([lock]);

    expect(
      await sendWrite(buildEdit(lock, { kind: "release_stopped" })),
    ).toMatchObject(IMMUTABLE);
  });

  it("cannot be deleted", async () => {
    const lock = buildEvent("lock_added", "owner");
    await storeWrites([lock]);

    expect(await sendWrite(buildDeletion(lock))).toMatchObject(IMMUTABLE);
  });

  it.each(["lock_added", "lock_removed", "released"])(
    "of kind %s is refused in another member's name",
    async (kind) => {
      const event = buildEvent(kind, "editor", { lockId: randomUUID() });

      expect(await sendWrite(event, "owner")).toMatchObject(WRONG_MEMBER);
    },
  );

  it("cannot remove another member's lock", async () => {
    const lock = buildEvent("lock_added", "editor");
    await storeWrites([lock], "editor");
    const removal = buildEvent("lock_removed", "owner", { lockId: lock.id });

    expect(await sendWrite(removal)).toMatchObject(WRONG_MEMBER);
  });
});

describe("a forced removal", () => {
  const fields = { ...FORCED_REMOVAL, lockId: randomUUID() };

  it("is accepted from an owner", async () => {
    const removal = buildEvent("lock_force_removed", "owner", fields);

    expect(await sendWrite(removal)).toMatchObject({ status: 200 });
  });

  it("is refused from an editor", async () => {
    const removal = buildEvent("lock_force_removed", "editor", fields);

    expect(await sendWrite(removal, "editor")).toMatchObject(WRONG_MEMBER);
  });

  it.each([{ reason: " " }, { checks: ["worker_off_site"] }])(
    "is refused with %j",
    async (change) => {
      const removal = buildEvent("lock_force_removed", "owner", {
        ...fields,
        ...change,
      });

      expect(await sendWrite(removal)).toMatchObject({
        status: 422,
        error: { code: "invalid_record" },
      });
    },
  );
});

describe("a run", () => {
  it("cannot be started in another member's name", async () => {
    expect(await sendWrite(buildRun(), "editor")).toMatchObject(WRONG_MEMBER);
  });

  it("keeps its copy of the procedure", async () => {
    const copy = {
      ...PROCEDURE_DATA,
      steps: [],
      revision: 1,
      approvedBy: null,
    };

    expect(await sendWrite(buildEdit(run, { procedure: copy }))).toMatchObject(
      IMMUTABLE,
    );
  });

  it("keeps its photos", async () => {
    const photo = buildWrite({
      type: "attachment",
      parentId: run.id,
      data: {
        fieldKey: "isolator",
        mimeType: "image/jpeg",
        contentHash: "0".repeat(64),
        byteCount: 1,
      },
    });
    await storeWrites([photo]);

    expect(await sendWrite(buildDeletion(photo))).toMatchObject(IMMUTABLE);
  });
});

describe("deletion", () => {
  it("of an active run is refused", async () => {
    expect(await sendWrite(buildDeletion(run))).toMatchObject(ACTIVE);
  });

  it("of an active run's procedure is refused", async () => {
    const response = await site.owner.client
      .delete(`/records/loto_procedure/${procedure.id}`)
      .query({ siteId: site.siteId });

    expect(response).toMatchObject({
      status: 422,
      body: { code: "lockout_active" },
    });
  });

  it("is refused for a run that arrives deleted after its lock", async () => {
    run = buildRun();
    await storeWrites([buildEvent("lock_added", "editor")], "editor");

    expect(await sendWrite({ ...run, deletedAt: LATER })).toMatchObject(ACTIVE);
  });

  it("of a released run is refused after a late lock", async () => {
    await releaseRun();
    await storeWrites([buildEvent("lock_added", "editor")], "editor");

    expect(await sendWrite(buildDeletion(run))).toMatchObject(ACTIVE);
  });

  it("of a released run and its procedure is undone by a late lock", async () => {
    await releaseRun();
    await storeWrites([buildDeletion(run), buildDeletion(procedure)]);
    expect(await listDeletedIds()).toHaveLength(2);

    await storeWrites([buildEvent("lock_added", "editor")], "editor");

    expect(await listDeletedIds()).toEqual([]);
  });

  it("of a procedure is undone by a run that was started offline", async () => {
    await releaseRun();
    await storeWrites([buildDeletion(procedure), buildRun()]);

    expect(await listDeletedIds()).toEqual([]);
  });
});
