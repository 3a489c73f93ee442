import {
  isJsonObject,
  type JsonObject,
  LIST_ORDER_KEY,
  listFieldChanges,
} from "@taktwell/domain";

import { type RootType, TOOLS } from "@/config/tools";
import { getToolDefinition } from "@/services/tools";
import type { RecordTree, SiteRecord } from "@/types/records";
import {
  type FieldTextContext,
  formatFieldValue,
  getFieldLabel,
  isShownPath,
  listItemTexts,
} from "@/utils/fieldText";
import { joinDetails } from "@/utils/text";

type TextContext = Omit<FieldTextContext, "rootType">;

export interface SignedChange {
  key: string;
  label: string;
  kind: "added" | "removed" | "changed";
  oldText: string;
  newText: string;
}

/** One card of the signed revision: the record's own fields, or one of its parts. */
export interface SignedGroup {
  key: string;
  title: string;
  fields: { label: string; text: string }[];
  attachmentIds: string[];
}

const ATTACHMENT_LABEL = "Photo or file";

function isSignedAttachment(value: unknown): value is { id: string } {
  return (
    isJsonObject(value) &&
    typeof value.id === "string" &&
    "contentHash" in value
  );
}

/** Names `path` from its innermost part on: "Bore oversize · Severity". */
function getPathLabel(
  tree: RecordTree<RootType>,
  path: string[],
  context: FieldTextContext,
): string {
  const definition = getToolDefinition(tree.root.type);
  const partLabels = path.map((segment) =>
    definition.getPartLabel?.(tree, segment),
  );
  const partIndex = partLabels.findLastIndex(Boolean);
  return joinDetails(
    partLabels[partIndex],
    getFieldLabel(path.slice(partIndex + 1), context),
  );
}

/** Compares what `signature` covers with the record as it is now. */
export function listSignedChanges(
  tree: RecordTree<RootType>,
  { data }: SiteRecord<"signature">,
  textContext: TextContext,
): SignedChange[] {
  const content = getToolDefinition(tree.root.type).getSignedContent?.(
    tree,
    data.signedSections,
  );
  const itemTexts = new Map(listItemTexts([data.signedContent, content]));
  const context = { ...textContext, itemTexts, rootType: tree.root.type };
  return listFieldChanges(data.signedContent, content ?? {}).map(
    ({ path, oldValue, newValue }) => {
      const isAttachment = [oldValue, newValue].some(isSignedAttachment);
      const hasText = isShownPath(path) && path.at(-1) !== LIST_ORDER_KEY;
      const isAdded = oldValue === undefined;
      const isRemoved = newValue === undefined;
      return {
        key: path.join("/"),
        label: isAttachment
          ? ATTACHMENT_LABEL
          : getPathLabel(tree, path, context),
        kind: isAdded ? "added" : isRemoved ? "removed" : "changed",
        oldText: hasText ? formatFieldValue(oldValue, context) : "",
        newText: hasText ? formatFieldValue(newValue, context) : "",
      };
    },
  );
}

/** Lays out the content that `signature` holds, without its blank fields. */
export function listSignedGroups(
  tree: RecordTree<RootType>,
  { data }: SiteRecord<"signature">,
  textContext: TextContext,
): SignedGroup[] {
  const itemTexts = new Map(listItemTexts(data.signedContent));
  const context = { ...textContext, itemTexts, rootType: tree.root.type };
  // Stored keys have no fixed order, so fields follow the order of the tool's labels, unlabelled ones last.
  const labelledKeys = Object.keys(TOOLS[tree.root.type].fieldLabels);
  const getKeyIndex = (key: string) =>
    labelledKeys.includes(key)
      ? labelledKeys.indexOf(key)
      : labelledKeys.length;

  function listGroups(object: JsonObject, path: string[]): SignedGroup[] {
    const group: SignedGroup = {
      key: path.join("/"),
      title: getPathLabel(tree, path, context) || "Details",
      fields: [],
      attachmentIds: [],
    };
    const childGroups: SignedGroup[] = [];
    const keys = Object.keys(object)
      .filter((key) => isShownPath([key]))
      .sort(
        (left, right) =>
          getKeyIndex(left) - getKeyIndex(right) || left.localeCompare(right),
      );
    for (const key of keys) {
      const value = object[key];
      if (isJsonObject(value)) {
        childGroups.push(...listGroups(value, [...path, key]));
      } else if (Array.isArray(value) && value.every(isSignedAttachment)) {
        group.attachmentIds.push(...value.map(({ id }) => id));
      } else if (Array.isArray(value) && value.every(isJsonObject)) {
        childGroups.push(
          ...value.flatMap((item, index) =>
            listGroups(item, [...path, key, String(item.id ?? index)]),
          ),
        );
      } else {
        const text = formatFieldValue(value, context);
        if (text)
          group.fields.push({
            label: getPathLabel(tree, [key], context),
            text,
          });
      }
    }
    const isEmpty = group.fields.length + group.attachmentIds.length === 0;
    return isEmpty ? childGroups : [group, ...childGroups];
  }

  return listGroups(data.signedContent, []);
}
