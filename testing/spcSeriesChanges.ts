import {
  changeLimitPhases,
  estimateControlLimits,
  getViolationKey,
  type JsonObject,
} from "@taktwell/domain";

import type { Database } from "@/services/database/openDatabase";
import { storeServerRecords } from "@/services/sync/storeServerRecords";
import { loadSpcSeries } from "@/services/tools/spc/loadSpcSeries";
import type { Subgroup } from "@/services/tools/spc/types";
import { buildLocalSite } from "@/services/workspace/buildLocalSite";
import { openLocalWorkspace } from "@/services/workspace/openLocalWorkspace";
import type { NewRecord, RecordData } from "@/types/records";

import { createFakeServices } from "./createFakeServices";
import {
  buildCharacteristic,
  CHARACTERISTIC_ID,
  getHourInstant,
} from "./spcBuilders";

export type ChartSite = Awaited<ReturnType<typeof openChartSite>>;

/** What a change may use: the subgroup that it applies to, and a new time and readings. */
interface ChangeInput {
  subgroup: Subgroup;
  data: RecordData<"subgroup">;
}

function storePulledRecord(
  database: Database,
  subgroup: Subgroup,
  data: JsonObject | null,
) {
  return database.transact((sql) =>
    storeServerRecords(sql, subgroup.siteId, [{ ...subgroup, data }]),
  );
}

/** Opens a site with one characteristic and `subgroups`. */
export async function openChartSite(
  subgroups: NewRecord[],
  characteristicData: Partial<RecordData<"characteristic">> = {},
) {
  const services = createFakeServices();
  services.clock.freezeTime(getHourInstant(0));
  const workspace = await openLocalWorkspace(services, {
    onRecordsChanged() {},
    onSitesChanged() {},
  });
  const { site } = buildLocalSite(services, {
    name: "Harbour works",
    timezone: "Europe/London",
    memberName: "Olivia Owner",
  });
  const siteStore = workspace.openSite(site);
  let idCount = 0;
  const createId = () => `record-${(idCount += 1)}`;

  const createRecords = (records: NewRecord[]) =>
    siteStore.writeRecords(
      records.map((record) => ({
        kind: "create",
        record: { ...record, id: record.id ?? createId() },
      })),
    );

  async function loadCharacteristic() {
    const [characteristic] = await siteStore.records.listRecords({
      type: "characteristic",
    });
    if (!characteristic) throw new Error("the characteristic was not stored");
    return characteristic;
  }

  await createRecords([buildCharacteristic(characteristicData), ...subgroups]);
  return {
    ...siteStore,
    database: workspace.database,
    createId,
    createRecords,
    loadCharacteristic,
    updateRecord: (id: string, editedData: JsonObject) =>
      siteStore.writeRecords([
        { kind: "update", id, seenData: {}, editedData },
      ]),
  };
}

async function changeLimits(site: ChartSite, isFreezing: boolean) {
  const characteristic = await site.loadCharacteristic();
  const { points } = await loadSpcSeries(site.records, characteristic);
  const subgroups = points.slice(-25).map(({ subgroup }) => subgroup);
  const frozenLimits = changeLimitPhases(characteristic.data, {
    id: site.createId(),
    nowMs: Date.parse(getHourInstant(0)),
    lastTakenAt: subgroups[0]?.data.takenAt ?? null,
    estimate: isFreezing
      ? estimateControlLimits(characteristic.data, subgroups)
      : null,
  });
  await site.updateRecord(CHARACTERISTIC_ID, { frozenLimits });
}

/** Every way in which a series can change, on this phone or through a pull. */
export const SERIES_CHANGES = {
  add: (site, { data }) =>
    site.createRecords([
      { type: "subgroup", parentId: CHARACTERISTIC_ID, data },
    ]),
  edit: (site, { subgroup, data }) =>
    site.updateRecord(subgroup.id, { values: data.values }),
  move: (site, { subgroup, data }) =>
    site.updateRecord(subgroup.id, { takenAt: data.takenAt }),
  exclude: (site, { subgroup }) =>
    site.updateRecord(subgroup.id, { exclusionReason: "Setup part" }),
  delete: (site, { subgroup }) =>
    site.writeRecords([{ kind: "delete", id: subgroup.id }]),
  async restore(site) {
    const trash = await site.listTrash(1);
    await site.writeRecords(
      trash.map(({ record }) => ({ kind: "restore", id: record.id })),
    );
  },
  async acknowledge(site, { subgroup }) {
    const characteristic = await site.loadCharacteristic();
    const { alerts } = await loadSpcSeries(site.records, characteristic);
    const alert = alerts.find(
      (point) => point.subgroup.data.takenAt >= subgroup.data.takenAt,
    );
    if (!alert) return;
    const violationKeys = alert.violations.map(getViolationKey);
    await site.updateRecord(alert.subgroup.id, {
      acknowledgement: { violationKeys },
    });
  },
  pullNew: (site, { subgroup, data }) =>
    storePulledRecord(
      site.database,
      { ...subgroup, id: site.createId() },
      data,
    ),
  pullEdit: (site, { subgroup, data }) =>
    storePulledRecord(site.database, subgroup, data),
  pullTombstone: (site, { subgroup }) =>
    storePulledRecord(site.database, subgroup, null),
  freeze: (site) => changeLimits(site, true),
  unfreeze: (site) => changeLimits(site, false),
} satisfies Record<
  string,
  (site: ChartSite, input: ChangeInput) => Promise<unknown>
>;
