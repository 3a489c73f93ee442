import { isJsonEqual, isJsonObject, type JsonObject } from "../records";

/** The last path segment that addresses the order of a list's item ids. */
export const LIST_ORDER_KEY = "#order";

/** The MSA fields whose cells are edited separately, and their dimension counts. */
const GRID_DIMENSION_COUNTS = new Map([
  ["readings", 3],
  ["operatorNames", 1],
]);

export type ListItem = JsonObject & { id: string };

function isListItem(value: unknown): value is ListItem {
  return isJsonObject(value) && typeof value.id === "string";
}

/** True for a list whose items have unique string ids, including an empty one. */
export function isItemList(value: unknown): value is ListItem[] {
  return (
    Array.isArray(value) &&
    value.every(isListItem) &&
    new Set(getItemIds(value)).size === value.length
  );
}

export function getItemIds(list: ListItem[]): string[] {
  return list.map((item) => item.id);
}

export function indexItemsById(list: ListItem[]): Map<string, ListItem> {
  return new Map(list.map((item) => [item.id, item]));
}

/** True if the ids that both lists contain are in the same order. */
export function hasSameOrder(leftIds: string[], rightIds: string[]): boolean {
  const leftSet = new Set(leftIds);
  const rightSet = new Set(rightIds);
  return isJsonEqual(
    leftIds.filter((id) => rightSet.has(id)),
    rightIds.filter((id) => leftSet.has(id)),
  );
}

/** Ignores inherited properties, because keys such as `constructor` are valid data. */
export function getOwnValue(object: JsonObject, key: string): unknown {
  return Object.hasOwn(object, key) ? object[key] : undefined;
}

export function getAllKeys(objects: JsonObject[]): string[] {
  return [...new Set(objects.flatMap((object) => Object.keys(object)))];
}

/** Like `isJsonEqual`, but an absent value differs from null. */
export function isSameValue(left: unknown, right: unknown): boolean {
  return (
    (left === undefined) === (right === undefined) && isJsonEqual(left, right)
  );
}

function describeShape(value: unknown, dimensionCount: number): unknown {
  if (dimensionCount === 0) return 0;
  if (!Array.isArray(value)) return "invalid";
  return value.map((member) => describeShape(member, dimensionCount - 1));
}

/** True if `path` is in a grid field, above its cells, and `values` have one shape. */
export function isAlignedGrid(
  path: string[],
  values: unknown[],
): values is unknown[][] {
  const gridDimensionCount = GRID_DIMENSION_COUNTS.get(path[0] ?? "");
  if (!gridDimensionCount || path.length > gridDimensionCount) return false;
  const dimensionCount = gridDimensionCount + 1 - path.length;
  const shapes = values.map((value) =>
    JSON.stringify(describeShape(value, dimensionCount)),
  );
  return shapes.every(
    (shape) => shape === shapes[0] && !shape.includes("invalid"),
  );
}
