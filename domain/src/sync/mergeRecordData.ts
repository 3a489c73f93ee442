import { isJsonObject, type JsonObject } from "../records";
import {
  getAllKeys,
  getItemIds,
  getOwnValue,
  hasSameOrder,
  indexItemsById,
  isAlignedGrid,
  isItemList,
  isSameValue,
  LIST_ORDER_KEY,
  type ListItem,
} from "./dataShapes";

export type MergeSide = "incoming" | "stored";

/** A field that both sides changed. An undefined value was removed by its side. */
export interface FieldConflict {
  path: string[];
  replacedValue: unknown;
  winningValue: unknown;
}

export interface MergeResult {
  data: JsonObject;
  conflicts: FieldConflict[];
}

interface Versions<Value> {
  base: Value;
  incoming: Value;
  stored: Value;
}

interface MergeState {
  winner: MergeSide;
  conflicts: FieldConflict[];
}

/**
 * Takes each field from the side that changed it since `base`. Where both did,
 * `winner` is kept and the other value is reported in `conflicts`.
 */
export function mergeRecordData(
  base: JsonObject,
  incoming: JsonObject,
  stored: JsonObject,
  winner: MergeSide = "incoming",
): MergeResult {
  const state: MergeState = { winner, conflicts: [] };
  const data = mergeObjects({ base, incoming, stored }, [], state);
  return { data, conflicts: state.conflicts };
}

function mapVersions<Input, Output>(
  versions: Versions<Input>,
  mapValue: (value: Input) => Output,
): Versions<Output> {
  return {
    base: mapValue(versions.base),
    incoming: mapValue(versions.incoming),
    stored: mapValue(versions.stored),
  };
}

function getOtherSide(side: MergeSide): MergeSide {
  return side === "incoming" ? "stored" : "incoming";
}

function resolveConflict(
  versions: Versions<unknown>,
  path: string[],
  { winner, conflicts }: MergeState,
): unknown {
  const winningValue = versions[winner];
  const replacedValue = versions[getOtherSide(winner)];
  conflicts.push({ path, replacedValue, winningValue });
  return winningValue;
}

function mergeValues(
  versions: Versions<unknown>,
  path: string[],
  state: MergeState,
): unknown {
  const { base, incoming, stored } = versions;
  if (isSameValue(incoming, base)) return stored;
  if (isSameValue(stored, base) || isSameValue(stored, incoming)) {
    return incoming;
  }

  // A container that both sides added is merged as if it had been empty.
  const baseObject = base ?? {};
  if (
    isJsonObject(baseObject) &&
    isJsonObject(incoming) &&
    isJsonObject(stored)
  ) {
    return mergeObjects({ base: baseObject, incoming, stored }, path, state);
  }
  const baseList = base ?? [];
  if (isItemList(baseList) && isItemList(incoming) && isItemList(stored)) {
    return mergeLists({ base: baseList, incoming, stored }, path, state);
  }
  const grids = [base, incoming, stored];
  if (isAlignedGrid(path, grids)) {
    const [baseGrid = [], incomingGrid = [], storedGrid = []] = grids;
    return baseGrid.map((baseCell, index) =>
      mergeValues(
        {
          base: baseCell,
          incoming: incomingGrid[index],
          stored: storedGrid[index],
        },
        [...path, String(index)],
        state,
      ),
    );
  }
  return resolveConflict(versions, path, state);
}

function mergeObjects(
  objects: Versions<JsonObject>,
  path: string[],
  state: MergeState,
): JsonObject {
  const entries = getAllKeys([objects.stored, objects.incoming]).map((key) => {
    const values = mapVersions(objects, (object) => getOwnValue(object, key));
    return [key, mergeValues(values, [...path, key], state)] as const;
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function mergeLists(
  lists: Versions<ListItem[]>,
  path: string[],
  state: MergeState,
): unknown[] {
  const itemsById = mapVersions(lists, indexItemsById);
  return mergeOrder(mapVersions(lists, getItemIds), path, state)
    .map((id) => {
      const items = mapVersions(itemsById, (index) => index.get(id));
      return mergeValues(items, [...path, id], state);
    })
    .filter((item) => item !== undefined);
}

/** Returns the ids of both sides, in the order of the side that moved items. */
function mergeOrder(
  ids: Versions<string[]>,
  path: string[],
  state: MergeState,
): string[] {
  let leadingSide: MergeSide = "stored";
  if (!hasSameOrder(ids.incoming, ids.stored)) {
    if (hasSameOrder(ids.base, ids.stored)) {
      leadingSide = "incoming";
    } else if (!hasSameOrder(ids.base, ids.incoming)) {
      leadingSide = state.winner;
      resolveConflict(ids, [...path, LIST_ORDER_KEY], state);
    }
  }
  return insertMissingIds(ids[leadingSide], ids[getOtherSide(leadingSide)]);
}

/** Inserts each id that only `otherIds` has before its next shared successor. */
function insertMissingIds(leadingIds: string[], otherIds: string[]): string[] {
  const leadingSet = new Set(leadingIds);
  const predecessorsById = new Map<string, string[]>();
  let pendingIds: string[] = [];
  for (const id of otherIds) {
    if (leadingSet.has(id)) {
      predecessorsById.set(id, pendingIds);
      pendingIds = [];
    } else {
      pendingIds.push(id);
    }
  }
  return leadingIds
    .flatMap((id) => [...(predecessorsById.get(id) ?? []), id])
    .concat(pendingIds);
}
