import {
  hasUnstorableText,
  type JsonObject,
  MS_PER_DAY,
  toStorableJson,
} from "../records";
import { findLimitViolation } from "./findLimitViolation";
import type { IncomingWrite, WriteContext } from "./types";
import { WriteRejection } from "./WriteRejection";

// createdAt orders rows and decides no conflict, so ordinary clock skew is kept.
const CREATED_AT_TOLERANCE_MS = MS_PER_DAY;

function normalizeData(type: string, data: JsonObject): JsonObject {
  const violation = findLimitViolation(type, data);
  if (violation) throw new WriteRejection(422, "limit_exceeded", violation);
  return hasUnstorableText(JSON.stringify(data))
    ? JSON.parse(toStorableJson(data))
    : data;
}

function clampInstant(
  instant: string,
  serverTime: string,
  toleranceMs: number,
): string {
  const timeMs = Date.parse(instant);
  if (timeMs > Date.parse(serverTime) + toleranceMs) return serverTime;
  // Instants are compared as text, so all must have milliseconds.
  return timeMs >= 0 && instant.length === serverTime.length
    ? instant
    : new Date(Math.max(0, timeMs)).toISOString();
}

/** Validates the content, removes unstorable characters and clamps future times. */
export function normalizeWrite(
  write: IncomingWrite,
  { serverTime, findSchemaViolation }: WriteContext,
): IncomingWrite {
  const { type, base } = write;
  const data = normalizeData(type, write.data);
  const violation = findSchemaViolation(type, data);
  if (violation) throw new WriteRejection(422, "invalid_record", violation);
  return {
    ...write,
    data,
    base: base && { ...base, data: normalizeData(type, base.data) },
    createdAt: clampInstant(
      write.createdAt,
      serverTime,
      CREATED_AT_TOLERANCE_MS,
    ),
    updatedAt: clampInstant(write.updatedAt, serverTime, 0),
  };
}
