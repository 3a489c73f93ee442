import { LOTO_PROCEDURE, LOTO_PROCEDURE_ID } from "@/testing/lotoRecords";
import { startTestPhone, stopTestPhones } from "@/testing/sync/startTestPhone";
import { createInMemoryTeam, setMemberRole } from "@/testing/sync/testTeams";

import { loadLockouts } from "./loadLockouts";

afterEach(stopTestPhones);

/** The owner cancels a run while the editor, who is offline, adds a lock to it. */
async function startDivergedPhones() {
  const team = createInMemoryTeam();
  const [owner, editor] = team.members;
  const ownerPhone = await startTestPhone(team, owner);
  await ownerPhone.createRecord(LOTO_PROCEDURE);
  const runId = await ownerPhone.createRecord({
    type: "loto_run",
    parentId: LOTO_PROCEDURE_ID,
    data: {
      procedureId: LOTO_PROCEDURE_ID,
      performerId: owner.memberId,
      startedAt: "2026-03-02T07:00:00.000Z",
      procedure: { ...LOTO_PROCEDURE.data, revision: 1, approvedBy: null },
    },
  });
  await ownerPhone.syncNow();
  const editorPhone = await startTestPhone(team, editor);
  editorPhone.network.isOffline = true;
  await editorPhone.createRecord({
    type: "loto_event",
    parentId: runId,
    data: { kind: "lock_added", memberId: editor.memberId, seenIds: [] },
  });
  await ownerPhone.createRecord({
    type: "loto_event",
    parentId: runId,
    data: {
      kind: "cancelled",
      memberId: owner.memberId,
      seenIds: [],
      reason: "Postponed",
    },
  });
  await ownerPhone.syncNow();
  const ids = { run: runId, procedure: LOTO_PROCEDURE_ID };
  return { team, editor, ownerPhone, editorPhone, ids };
}

const ONE_LOCK = [{ state: "locked", lockCount: 1 }];

describe.each(["run", "procedure"] as const)(
  "after the %s is deleted",
  (target) => {
    it("a late lock reaches the phone that deleted it", async () => {
      const { ownerPhone, editorPhone, ids } = await startDivergedPhones();
      await ownerPhone.writeRecords([{ kind: "delete", id: ids[target] }]);
      await ownerPhone.syncNow();

      editorPhone.network.isOffline = false;
      await editorPhone.syncNow();
      await ownerPhone.syncNow();

      expect(await ownerPhone.getRecord(ids[target])).toMatchObject({
        deletedAt: null,
      });
      expect(await loadLockouts(await ownerPhone.openSite())).toMatchObject(
        ONE_LOCK,
      );
    });

    it("a refused lock stays on its owner's phone", async () => {
      const { team, editor, ownerPhone, editorPhone, ids } =
        await startDivergedPhones();
      await ownerPhone.writeRecords([{ kind: "delete", id: ids[target] }]);
      await ownerPhone.syncNow();
      await setMemberRole(team, editor, "viewer");

      editorPhone.network.isOffline = false;
      await editorPhone.syncNow();

      expect(await editorPhone.listRejectedWrites()).toHaveLength(1);
      expect(await loadLockouts(await editorPhone.openSite())).toMatchObject(
        ONE_LOCK,
      );
    });
  },
);
