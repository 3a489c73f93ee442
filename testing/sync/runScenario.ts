import { randomUUID } from "node:crypto";

import {
  getValueAtPath,
  type JsonObject,
  setValueAtPath,
} from "@taktwell/domain";

import type { ServerRecord } from "@/services/sync/pendingWriteRows";

import type { Field, Scenario, Step } from "./scenarioSteps";
import {
  startTestPhone,
  stopTestPhones,
  type TestPhone,
  type TestTeam,
} from "./startTestPhone";
import { listServerRecords, setMemberRole } from "./testTeams";

const ITEM_PREFIX = "item-";

/** What the users did. Every saved value is a unique text. */
interface EditLog {
  recordIds: string[];
  /** By phone, record and field. */
  lastSavedValues: Map<string, string | undefined>;
  /** Values that a user saw and then changed. */
  replacedValues: Set<unknown>;
  /** By phone and record: the data when the user last opened it. */
  openedData: Map<string, JsonObject>;
}

function setField(data: JsonObject, field: Field, value: string | undefined) {
  return field.startsWith(ITEM_PREFIX)
    ? setValueAtPath(data, ["items", field], value && { id: field, value })
    : { ...data, [field]: value };
}

function getField(data: JsonObject, field: Field): unknown {
  return getValueAtPath(
    data,
    field.startsWith(ITEM_PREFIX) ? ["items", field, "value"] : [field],
  );
}

async function runRecordStep(
  step: Extract<Step, { recordIndex: number }>,
  phone: TestPhone,
  editLog: EditLog,
): Promise<void> {
  const id =
    editLog.recordIds[step.recordIndex % editLog.recordIds.length] ?? "";
  const { site, records, writeRecords } = await phone.openSite();
  const [record] = await records.getRecords([id]);
  if (!record || site.role === "viewer") return;

  if (step.kind === "delete" || step.kind === "restore") {
    return writeRecords([{ kind: step.kind, id }]);
  }
  if (step.kind === "addChild") {
    const childId = randomUUID();
    const data = {
      text: "Check",
      status: "open" as const,
      items: [],
      first: randomUUID(),
    };
    editLog.recordIds.push(childId);
    await writeRecords([
      {
        kind: "create",
        record: { type: "action", id: childId, parentId: id, data },
      },
    ]);
    editLog.lastSavedValues.set(
      `${step.phoneIndex} ${childId} first`,
      data.first,
    );
    return;
  }

  const isEdit = step.kind === "edit";
  const field = isEdit ? step.field : "item-1";
  const value = isEdit ? randomUUID() : undefined;
  const viewKey = `${step.phoneIndex} ${id}`;
  const seenData =
    (isEdit && step.isStale && editLog.openedData.get(viewKey)) || record.data;
  // If the app crashes during the save, either value may be the one that is stored.
  editLog.replacedValues.add(getField(seenData, field));
  editLog.lastSavedValues.delete(`${viewKey} ${field}`);
  const editedData = setField(seenData, field, value);
  await writeRecords([{ kind: "update", id, seenData, editedData }]);
  editLog.openedData.set(viewKey, editedData);
  editLog.lastSavedValues.set(`${viewKey} ${field}`, value);
}

async function runStep(
  step: Step,
  phone: TestPhone,
  team: TestTeam,
  editLog: EditLog,
) {
  switch (step.kind) {
    case "sync":
      return phone.syncNow();
    case "toggleNetwork":
      phone.network.isOffline = !phone.network.isOffline;
      return phone
        .getApp()
        .services.connectivity.setConnected(!phone.network.isOffline);
    case "loseReply":
      return phone.network.lostReplyCount++;
    case "toggleRole": {
      const role = step.phoneIndex === 2 ? "viewer" : "editor";
      return setMemberRole(team, team.members[2], role);
    }
    case "crash":
      return phone.getApp().crashAfterWrites(step.writeCount);
    default:
      return runRecordStep(step, phone, editLog);
  }
}

/** The winning value of a conflict does not count: nothing offers to restore it. */
function getKeptContent({ type, data }: ServerRecord): unknown {
  return type === "conflict" ? data?.replacedValue : data;
}

async function reconnectAndSyncPhones(phones: TestPhone[]): Promise<void> {
  for (const phone of phones) {
    Object.assign(phone.network, { isOffline: false, lostReplyCount: 0 });
    await phone.restartApp();
  }
  for (const phone of [...phones, ...phones]) {
    expect(await phone.syncNow()).toBe(true);
  }
}

/** Drives three sync engines through `steps`, and expects that they converge and lose no value. */
export async function runScenario(
  team: TestTeam,
  { clockSkewsMs, steps }: Scenario,
) {
  try {
    await setMemberRole(team, team.members[2], "editor");
    const phones: TestPhone[] = [];
    const rootId = randomUUID();
    for (const [index, member] of team.members.entries()) {
      const phone = await startTestPhone(team, member);
      if (index === 0) {
        const data = { title: "Gearbox", scope: "", items: [] };
        await phone.createRecord({ type: "fmea", id: rootId, data });
        await phone.syncNow();
      }
      phone.device.clock.advanceTime(clockSkewsMs[index] ?? 0);
      phones.push(phone);
    }

    const editLog: EditLog = {
      recordIds: [rootId],
      lastSavedValues: new Map(),
      replacedValues: new Set(),
      openedData: new Map(),
    };
    for (const step of steps) {
      const phone = phones[step.phoneIndex];
      if (!phone)
        throw new Error(`phoneIndex ${step.phoneIndex} is out of range`);
      if (phone.getApp().hasCrashed()) await phone.restartApp();
      await Promise.race([
        runStep(step, phone, team, editLog),
        phone.getApp().crash,
      ]);
    }
    await reconnectAndSyncPhones(phones);

    const serverRecords = await listServerRecords(team);
    const keptContent = serverRecords.map(getKeptContent);
    for (const phone of phones) {
      expect(await phone.listRecords()).toEqual(serverRecords);
      keptContent.push(
        ...(await phone.listRejectedWrites()).map(({ record }) => record),
      );
    }
    const keptText = JSON.stringify(keptContent);
    const lostValues = [...editLog.lastSavedValues].filter(
      ([, value]) =>
        value &&
        !editLog.replacedValues.has(value) &&
        !keptText.includes(value),
    );
    expect(lostValues).toEqual([]);
  } finally {
    await stopTestPhones();
  }
}
