import { isJsonEqual, isJsonObject } from "../records";
import {
  getAllKeys,
  getItemIds,
  getOwnValue,
  hasSameOrder,
  indexItemsById,
  isAlignedGrid,
  isItemList,
  LIST_ORDER_KEY,
  type ListItem,
} from "./dataShapes";
import type { FieldChange } from "./types";

function listItemChanges(
  oldList: ListItem[],
  newList: ListItem[],
  path: string[],
): FieldChange[] {
  const oldIds = getItemIds(oldList);
  const newIds = getItemIds(newList);
  const oldItems = indexItemsById(oldList);
  const newItems = indexItemsById(newList);
  const changes = [...new Set([...oldIds, ...newIds])].flatMap((id) =>
    listFieldChanges(oldItems.get(id), newItems.get(id), [...path, id]),
  );
  if (hasSameOrder(oldIds, newIds)) return changes;
  const orderPath = [...path, LIST_ORDER_KEY];
  return [...changes, { path: orderPath, oldValue: oldIds, newValue: newIds }];
}

/** Lists the differences at the granularity of `mergeRecordData`. */
export function listFieldChanges(
  oldValue: unknown,
  newValue: unknown,
  path: string[] = [],
): FieldChange[] {
  if (isJsonObject(oldValue) && isJsonObject(newValue)) {
    return getAllKeys([newValue, oldValue]).flatMap((key) =>
      listFieldChanges(getOwnValue(oldValue, key), getOwnValue(newValue, key), [
        ...path,
        key,
      ]),
    );
  }
  if (isJsonEqual(oldValue, newValue)) return [];
  if (isItemList(oldValue) && isItemList(newValue)) {
    return listItemChanges(oldValue, newValue, path);
  }
  const grids = [oldValue, newValue];
  if (isAlignedGrid(path, grids)) {
    const [oldGrid = [], newGrid = []] = grids;
    return oldGrid.flatMap((oldCell, index) =>
      listFieldChanges(oldCell, newGrid[index], [...path, String(index)]),
    );
  }
  return [{ path, oldValue, newValue }];
}
