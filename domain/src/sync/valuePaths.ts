import { DomainError, isJsonObject, type JsonObject } from "../records";
import {
  getItemIds,
  getOwnValue,
  isItemList,
  LIST_ORDER_KEY,
  type ListItem,
} from "./dataShapes";

function getChildValue(container: unknown, segment: string): unknown {
  if (isItemList(container)) {
    return segment === LIST_ORDER_KEY
      ? getItemIds(container)
      : container.find((item) => item.id === segment);
  }
  if (Array.isArray(container)) return container[Number(segment)];
  return isJsonObject(container) ? getOwnValue(container, segment) : undefined;
}

/** `path` holds object keys, list item ids or grid indices. Returns undefined if it is absent. */
export function getValueAtPath(
  data: JsonObject,
  path: readonly string[],
): unknown {
  return path.reduce<unknown>(getChildValue, data);
}

function createPathError(segment: string): DomainError {
  return new DomainError(
    "path_not_found",
    `path segment "${segment}" has no container in data`,
  );
}

/** Items that `orderedIds` does not name keep their index. */
function reorderItems(list: ListItem[], orderedIds: unknown[]): unknown[] {
  const movedItems = orderedIds.flatMap((id) =>
    list.filter((item) => item.id === id),
  );
  return list.map((item) =>
    orderedIds.includes(item.id) ? movedItems.shift() : item,
  );
}

function setListItem(
  list: ListItem[],
  segment: string,
  value: unknown,
): unknown[] {
  if (segment === LIST_ORDER_KEY && Array.isArray(value)) {
    return reorderItems(list, value);
  }
  if (value === undefined) return list.filter((item) => item.id !== segment);
  if (!isJsonObject(value)) throw createPathError(segment);
  return getItemIds(list).includes(segment)
    ? list.map((item) => (item.id === segment ? value : item))
    : [...list, value];
}

function setChildValue(
  container: unknown,
  segment: string,
  value: unknown,
): unknown {
  if (isItemList(container)) return setListItem(container, segment, value);
  if (Array.isArray(container) && Number(segment) < container.length) {
    return container.map((cell: unknown, index) =>
      index === Number(segment) ? (value ?? null) : cell,
    );
  }
  if (!isJsonObject(container)) throw createPathError(segment);
  const entries = Object.entries({ ...container, [segment]: value });
  return Object.fromEntries(entries.filter((entry) => entry[1] !== undefined));
}

function setNestedValue(
  container: unknown,
  [segment, ...remainingPath]: readonly string[],
  value: unknown,
): unknown {
  if (segment === undefined) return value;
  const child = getChildValue(container, segment);
  return setChildValue(
    container,
    segment,
    setNestedValue(child, remainingPath, value),
  );
}

/**
 * Returns a copy of `data` with `value` at `path`. An undefined `value` removes
 * the key or list item, and a list item that is absent is appended. Throws
 * `path_not_found` if the object, item or grid cell around it no longer exists.
 */
export function setValueAtPath(
  data: JsonObject,
  path: readonly string[],
  value: unknown,
): JsonObject {
  const updatedData = setNestedValue(data, path, value);
  if (!isJsonObject(updatedData)) {
    throw new DomainError(
      "invalid_value",
      `value must be an object when path is empty, received ${typeof value}`,
    );
  }
  return updatedData;
}
