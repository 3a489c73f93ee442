import type { RootType } from "@/config/tools";
import type { RecordTree, RecordType, SiteRecord } from "@/types/records";

import { findRoots, type RootReference } from "./findRoots";
import type { Database } from "./openDatabase";
import { buildQueryFilter, NO_LIMIT, type RecordQuery } from "./recordQuery";
import { selectRecords, selectRecordsById } from "./recordRows";
import { loadRecordTrees } from "./recordTrees";
import { selectLinks } from "./selectLinks";
import { selectLiveShiftLogs } from "./selectLiveShiftLogs";

/** Reads the records of one site. */
export interface RecordReader {
  /** Includes deleted records. Unknown ids are omitted. */
  getRecords(ids: string[]): Promise<SiteRecord[]>;
  listRecords<Type extends RecordType>(
    query: RecordQuery<Type>,
  ): Promise<SiteRecord<Type>[]>;
  countRecords(query: RecordQuery): Promise<number>;
  loadTrees(rootIds: string[]): Promise<RecordTree<RootType>[]>;
  findRoots(recordIds: string[]): Promise<RootReference[]>;
  /** The links with an end in `rootIds`, oldest first. */
  listLinks(rootIds: string[]): Promise<SiteRecord<"link">[]>;
  /** The shifts that are not closed, earliest start first. */
  listLiveShiftLogs(): Promise<SiteRecord<"shift_log">[]>;
}

export function createRecordReader(
  database: Database,
  siteId: string,
): RecordReader {
  return {
    getRecords: (ids) =>
      database.read((sql) => selectRecordsById(sql, siteId, ids)),

    listRecords(query) {
      const { clauses, parameters } = buildQueryFilter(siteId, query);
      const direction = query.order === "descending" ? "DESC" : "ASC";
      return database.read((sql) =>
        selectRecords(
          sql,
          `${clauses} ORDER BY record.sort_key ${direction}, record.id ${direction} LIMIT ? OFFSET ?`,
          [...parameters, query.limit ?? NO_LIMIT, query.offset ?? 0],
        ),
      );
    },

    async countRecords(query) {
      const { clauses, parameters } = buildQueryFilter(siteId, query);
      const [row] = await database.read((sql) =>
        sql.getAllAsync<{ recordCount: number }>(
          `SELECT count(*) AS recordCount ${clauses}`,
          parameters,
        ),
      );
      return row?.recordCount ?? 0;
    },

    loadTrees: (rootIds) =>
      database.read((sql) => loadRecordTrees(sql, siteId, rootIds)),

    findRoots: (recordIds) =>
      database.read((sql) => findRoots(sql, siteId, recordIds)),

    listLinks: (rootIds) =>
      database.read((sql) => selectLinks(sql, siteId, rootIds)),

    listLiveShiftLogs: () =>
      database.read((sql) => selectLiveShiftLogs(sql, siteId)),
  };
}
