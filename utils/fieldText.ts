import { isJsonObject, LIST_ORDER_KEY } from "@taktwell/domain";

import { isRootType, type RootType, TOOLS } from "@/config/tools";

import { formatDate, formatDateTime } from "./dates";
import { formatNumberInput } from "./numbers";

/** The fields of the types that every tool shares. */
const SHARED_FIELD_LABELS: Record<string, string> = {
  ownerId: "Owner",
  due: "Due date",
  doneAt: "Done",
  doneNote: "Note",
  approverId: "Approver",
  decidedAt: "Decided",
  signedSections: "Sections",
  machineId: "Machine",
  memberId: "Person",
  // An 8D and an A3 sign the content of their linked analyses.
  mode: "Method",
  rootWhyId: "Root cause",
  rootCauseId: "Root cause",
  [LIST_ORDER_KEY]: "Order",
};

const SHARED_RECORD_NOUNS: Record<string, string> = {
  attachment: "photo or file",
  approval: "approval request",
  signature_void: "signature withdrawal",
  downtime: "stop",
  conflict: "decision on a conflict",
};

/** These identify or check a record, and mean nothing to a reader. */
const HIDDEN_FIELDS = new Set([
  "id",
  "fieldKey",
  "contentHash",
  "byteCount",
  "mimeType",
  "recordHash",
  "signedContent",
  "imageUrl",
  "seenIds",
  "violationKeys",
  "importId",
  "partId",
  "referencePhotoIds",
]);

/** The stored codes that do not read as words. */
const CODE_LABELS = new Map([
  ["five_whys", "5 Whys"],
  ["xbar_r", "Mean and range"],
]);

/** Shows every typed digit of a reading, without the noise of a calculated value. */
const SIGNIFICANT_DIGIT_COUNT = 10;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const DATE = /^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/;
const SNAKE_CASE_WORDS = /^[a-z]+(_[a-z]+)+$/;

export interface FieldTextContext {
  /** The tool whose `fieldLabels` apply. */
  rootType: RootType | undefined;
  timeZone: string;
  members: { id: string; name: string }[];
  /** The text of the list items that a field can refer to, by id. */
  itemTexts?: Map<string, string>;
}

/** Returns the id and text of each list item in `value`, such as a cause. */
export function listItemTexts(value: unknown): [string, string][] {
  if (Array.isArray(value)) return value.flatMap(listItemTexts);
  if (!isJsonObject(value)) return [];
  const text = value.text ?? value.isolationPoint;
  return typeof value.id === "string" && typeof text === "string"
    ? [[value.id, text]]
    : listItemTexts(Object.values(value));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** As it reads within a sentence: "FMEA", "row", "action". */
export function getRecordNoun(type: string): string {
  if (isRootType(type)) return TOOLS[type].recordNoun;
  return SHARED_RECORD_NOUNS[type] ?? type.slice(type.lastIndexOf("_") + 1);
}

export function isShownPath(path: string[]): boolean {
  return !HIDDEN_FIELDS.has(path.at(-1) ?? "");
}

/** List item ids are left out, and grid indices count from 1. */
export function getFieldLabel(
  path: string[],
  { rootType }: FieldTextContext,
): string {
  const labels = {
    ...SHARED_FIELD_LABELS,
    ...(rootType && TOOLS[rootType].fieldLabels),
  };
  return path
    .filter((segment) => !UUID.test(segment))
    .map((segment) => {
      if (Object.hasOwn(labels, segment)) return labels[segment];
      if (/^\d+$/.test(segment)) return Number(segment) + 1;
      return capitalizeText(
        segment.replace(
          /(?<=[a-z])[A-Z]/g,
          (letter) => ` ${letter.toLowerCase()}`,
        ),
      );
    })
    .join(" · ");
}

function formatText(
  text: string,
  { members, itemTexts, timeZone }: FieldTextContext,
): string {
  if (UUID.test(text))
    return (
      members.find(({ id }) => id === text)?.name ??
      itemTexts?.get(text) ??
      "A linked item"
    );
  if (DATE.test(text) && !Number.isNaN(Date.parse(text))) {
    return text.includes("T")
      ? formatDateTime(text, timeZone)
      : formatDate(text);
  }
  if (!SNAKE_CASE_WORDS.test(text)) return text;
  return CODE_LABELS.get(text) ?? text.replaceAll("_", " ");
}

/** A grid of readings gets a line for each part and a bar between operators. */
function getListSeparator([firstItem]: unknown[]): string {
  if (!Array.isArray(firstItem)) return "; ";
  return Array.isArray(firstItem[0]) ? "\n" : " | ";
}

/** Returns an empty text for an absent or blank value. */
export function formatFieldValue(
  value: unknown,
  context: FieldTextContext,
): string {
  if (typeof value === "string") return formatText(value, context);
  if (typeof value === "number")
    return formatNumberInput(
      Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
    );
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (Array.isArray(value)) {
    return value
      .map((item) => formatFieldValue(item, context))
      .filter(Boolean)
      .join(getListSeparator(value));
  }
  if (!isJsonObject(value)) return "";
  return Object.entries(value)
    .flatMap(([key, member]) => {
      const text = isShownPath([key]) && formatFieldValue(member, context);
      return text
        ? [getFieldLabel([key], context), text].filter(Boolean).join(": ")
        : [];
    })
    .join(", ");
}
