import { randomUUID } from "node:crypto";

import {
  getLotoEventReference,
  type JsonObject,
  LOTO_CHECKS,
} from "@taktwell/domain";
import { describe, expect } from "vitest";

import type { TestMember, TestSite } from "./support/builders";
import { it } from "./support/fixtures";
import {
  buildDeletion,
  buildEdit,
  buildSignatureWrite,
  buildWrite,
  EARLIER,
  LATER,
  pullChanges,
  pushWrite,
  storeWrites,
  type Write,
} from "./support/syncRequests";

const PROCEDURE_DATA = {
  equipment: "Press 3",
  energySources: [{ id: "electric", type: "electric", isolationPoint: "Q1" }],
  steps: [{ id: "isolator", text: "Lock Q1", requiresPhoto: true }],
};
const FORCED_REMOVAL = {
  reason: "Gone home",
  checks: LOTO_CHECKS.lock_force_removed,
};

let procedure: Write;
let run: Write;

function buildRun(performer: TestMember): Write {
  return buildWrite({
    type: "loto_run",
    parentId: procedure.id,
    data: {
      procedureId: procedure.id,
      performerId: performer.memberId,
      startedAt: EARLIER,
      procedure: { ...PROCEDURE_DATA, revision: 1, approvedBy: null },
    },
  });
}

function buildEvent(kind: string, author: TestMember, fields: JsonObject = {}) {
  const data = {
    kind,
    memberId: author.memberId,
    seenIds: [],
    ...fields,
  };
  return buildWrite({ type: "loto_event", parentId: run.id, data });
}

function buildEventSignature(event: Write, signer: TestMember) {
  return buildSignatureWrite(run, signer.memberId, {
    signedSections: [getLotoEventReference(event.id)],
  });
}

async function releaseRun(site: TestSite) {
  const lock = buildEvent("lock_added", site.owner);
  const verification = buildEvent("verified", site.owner, {
    checks: ["electric"],
  });
  const release = buildEvent("released", site.owner, {
    checks: LOTO_CHECKS.released,
    seenIds: [lock.id, verification.id],
  });
  const signatures = [verification, release].map((event) =>
    buildEventSignature(event, site.owner),
  );
  await storeWrites(site.owner, [lock, verification, release, ...signatures]);
}

async function listDeletedIds(site: TestSite) {
  const { records } = await pullChanges(site.owner);
  return records.filter(({ deletedAt }) => deletedAt).map(({ id }) => id);
}

it.beforeEach(async ({ site }) => {
  procedure = buildWrite({ type: "loto_procedure", data: PROCEDURE_DATA });
  run = buildRun(site.owner);
  await storeWrites(site.owner, [procedure, run]);
});

const IMMUTABLE_REJECTION = {
  status: 422,
  error: { code: "record_immutable" },
};
const OWNER_MISMATCH_REJECTION = {
  status: 403,
  error: { code: "lock_owner_mismatch" },
};
const ACTIVE_LOCKOUT_REJECTION = {
  status: 422,
  error: { code: "lockout_active" },
};

describe("an event", () => {
  it("cannot be edited", async ({ site }) => {
    const lock = buildEvent("lock_added", site.owner);
    await storeWrites(site.owner, [lock]);

    expect(
      await pushWrite(site.owner, buildEdit(lock, { kind: "release_stopped" })),
    ).toMatchObject(IMMUTABLE_REJECTION);
  });

  it("cannot be deleted", async ({ site }) => {
    const lock = buildEvent("lock_added", site.owner);
    await storeWrites(site.owner, [lock]);

    expect(await pushWrite(site.owner, buildDeletion(lock))).toMatchObject(
      IMMUTABLE_REJECTION,
    );
  });

  it.for(["lock_added", "lock_removed", "released"])(
    "of kind %s is refused in another member's name",
    async (kind, { site }) => {
      const event = buildEvent(kind, site.editor, { lockId: randomUUID() });

      expect(await pushWrite(site.owner, event)).toMatchObject(
        OWNER_MISMATCH_REJECTION,
      );
    },
  );

  it("cannot remove another member's lock", async ({ site }) => {
    const lock = buildEvent("lock_added", site.editor);
    await storeWrites(site.editor, [lock]);
    const removal = buildEvent("lock_removed", site.owner, { lockId: lock.id });

    expect(await pushWrite(site.owner, removal)).toMatchObject(
      OWNER_MISMATCH_REJECTION,
    );
  });
});

describe("a forced removal", () => {
  const fields = { ...FORCED_REMOVAL, lockId: randomUUID() };

  it("is accepted from an owner", async ({ site }) => {
    const removal = buildEvent("lock_force_removed", site.owner, fields);

    expect(await pushWrite(site.owner, removal)).toMatchObject({ status: 200 });
  });

  it("is refused from an editor", async ({ site }) => {
    const removal = buildEvent("lock_force_removed", site.editor, fields);

    expect(await pushWrite(site.editor, removal)).toMatchObject(
      OWNER_MISMATCH_REJECTION,
    );
  });

  it.for([{ reason: " " }, { checks: ["worker_off_site"] }])(
    "is refused with %j",
    async (change, { site }) => {
      const removal = buildEvent("lock_force_removed", site.owner, {
        ...fields,
        ...change,
      });

      expect(await pushWrite(site.owner, removal)).toMatchObject({
        status: 422,
        error: { code: "invalid_record" },
      });
    },
  );
});

describe("a run", () => {
  it("cannot be started in another member's name", async ({ site }) => {
    expect(await pushWrite(site.editor, buildRun(site.owner))).toMatchObject(
      OWNER_MISMATCH_REJECTION,
    );
  });

  it("keeps its copy of the procedure", async ({ site }) => {
    const copy = {
      ...PROCEDURE_DATA,
      steps: [],
      revision: 1,
      approvedBy: null,
    };

    expect(
      await pushWrite(site.owner, buildEdit(run, { procedure: copy })),
    ).toMatchObject(IMMUTABLE_REJECTION);
  });

  it("keeps its photos", async ({ site }) => {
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
    await storeWrites(site.owner, [photo]);

    expect(await pushWrite(site.owner, buildDeletion(photo))).toMatchObject(
      IMMUTABLE_REJECTION,
    );
  });
});

describe("deletion", () => {
  it("of an active run is refused", async ({ site }) => {
    expect(await pushWrite(site.owner, buildDeletion(run))).toMatchObject(
      ACTIVE_LOCKOUT_REJECTION,
    );
  });

  it("of an active run's procedure is refused", async ({ site }) => {
    const response = await site.owner.client
      .delete(`/records/loto_procedure/${procedure.id}`)
      .query({ siteId: site.siteId });

    expect(response).toMatchObject({
      status: 422,
      body: { code: "lockout_active" },
    });
  });

  it("is refused for a run that arrives deleted after its lock", async ({
    site,
  }) => {
    run = buildRun(site.owner);
    await storeWrites(site.editor, [buildEvent("lock_added", site.editor)]);

    expect(
      await pushWrite(site.owner, { ...run, deletedAt: LATER }),
    ).toMatchObject(ACTIVE_LOCKOUT_REJECTION);
  });

  it("of a released run is refused after a late lock", async ({ site }) => {
    await releaseRun(site);
    await storeWrites(site.editor, [buildEvent("lock_added", site.editor)]);

    expect(await pushWrite(site.owner, buildDeletion(run))).toMatchObject(
      ACTIVE_LOCKOUT_REJECTION,
    );
  });

  it("of a released run and its procedure is undone by a late lock", async ({
    site,
  }) => {
    await releaseRun(site);
    await storeWrites(site.owner, [
      buildDeletion(run),
      buildDeletion(procedure),
    ]);
    expect(await listDeletedIds(site)).toHaveLength(2);

    await storeWrites(site.editor, [buildEvent("lock_added", site.editor)]);

    expect(await listDeletedIds(site)).toEqual([]);
  });

  it("of a procedure is undone by a run that was started offline", async ({
    site,
  }) => {
    await releaseRun(site);
    await storeWrites(site.owner, [
      buildDeletion(procedure),
      buildRun(site.owner),
    ]);

    expect(await listDeletedIds(site)).toEqual([]);
  });
});
