import { MS_PER_DAY } from "./timeUnits";

const MEGABYTE = 1024 * 1024;

export const MAX_TEXT_LENGTH = 20_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_UNIT_LENGTH = 20;
export const MAX_PART_COUNT = 1_000_000_000;
export const MAX_RECORD_BYTES = MEGABYTE;
export const MAX_SIGNATURE_BYTES = 4 * MEGABYTE;
export const MAX_BATCH_WRITE_COUNT = 200;
export const MAX_BATCH_BYTES = 8 * MEGABYTE;
export const MAX_JSON_DEPTH = 20;
export const MAX_MEDIA_BYTES = 15 * MEGABYTE;
export const MAX_IMPORT_BYTES = 10 * MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const TRASH_RETENTION_DAYS = 30;
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * MS_PER_DAY;
