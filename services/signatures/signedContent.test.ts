import { EMPTY_FMEA_ROW } from "@/services/tools/fmea/emptyFmeaRow";
import { loadTree, signRecord } from "@/testing/signRecord";
import { stopTestPhones } from "@/testing/sync/startTestPhone";
import { createInMemoryTeam, startTwoPhones } from "@/testing/sync/testTeams";
import { listDescendants } from "@/utils/recordTree";

import { listSignedChanges, listSignedGroups } from "./describeSignedContent";
import { hasUnseenChange } from "./hasUnseenChange";

const TEXT_CONTEXT = { timeZone: "UTC", members: [] };

afterEach(stopTestPhones);

async function startPhonesWithSignedFmea() {
  const team = await startTwoPhones(createInMemoryTeam());
  const { ownerPhone, id } = team;
  const store = await ownerPhone.openSite();
  const rowId = await ownerPhone.createRecord({
    type: "fmea_row",
    parentId: id,
    data: { ...EMPTY_FMEA_ROW, failureMode: "Torque too low", severity: 8 },
  });
  await signRecord(ownerPhone.device, store, id);
  const signedTree = await loadTree(store, id);
  const [signature] = listDescendants(signedTree, "signature");
  if (!signature) throw new Error("signRecord stored no signature");
  return {
    ...team,
    store,
    rowId,
    signedTree,
    signature,
    loadFmea: () => loadTree(store, id),
  };
}

it("names a changed field by its part and its label", async () => {
  const { ownerPhone, rowId, signature, loadFmea } =
    await startPhonesWithSignedFmea();

  await ownerPhone.updateRecord(rowId, { severity: 3 });

  expect(
    listSignedChanges(await loadFmea(), signature, TEXT_CONTEXT),
  ).toMatchObject([
    {
      label: "Torque too low · Severity",
      kind: "changed",
      oldText: "8",
      newText: "3",
    },
  ]);
});

it("lists an added photo without its hash", async () => {
  const { ownerPhone, rowId, signature, loadFmea } =
    await startPhonesWithSignedFmea();

  await ownerPhone.addPhoto(rowId);

  expect(
    listSignedChanges(await loadFmea(), signature, TEXT_CONTEXT),
  ).toMatchObject([{ label: "Photo or file", kind: "added", newText: "" }]);
});

it("still shows a row that was deleted after signing", async () => {
  const { ownerPhone, rowId, signature, loadFmea } =
    await startPhonesWithSignedFmea();

  await ownerPhone.writeRecords([{ kind: "delete", id: rowId }]);

  expect(
    listSignedGroups(await loadFmea(), signature, TEXT_CONTEXT)[1]?.fields,
  ).toEqual([
    { label: "Failure mode", text: "Torque too low" },
    { label: "Severity", text: "8" },
  ]);
});

it("counts a colleague's edit as unseen by the signer", async () => {
  const { ownerPhone, editorPhone, id, store, signedTree, loadFmea } =
    await startPhonesWithSignedFmea();

  await editorPhone.updateRecord(id, { scope: "Line 2" });
  await editorPhone.syncNow();
  await ownerPhone.syncNow();

  expect(
    hasUnseenChange(signedTree, await loadFmea(), null, store.site.memberId),
  ).toBe(true);
});

it("counts the signer's own late autosave as seen", async () => {
  const { ownerPhone, id, store, signedTree, loadFmea } =
    await startPhonesWithSignedFmea();

  await ownerPhone.updateRecord(id, { scope: "Line 2" });

  expect(
    hasUnseenChange(signedTree, await loadFmea(), null, store.site.memberId),
  ).toBe(false);
});
