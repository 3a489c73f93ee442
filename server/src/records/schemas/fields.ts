import { MAX_PART_COUNT, MAX_TEXT_LENGTH } from "@taktwell/domain";
import { z } from "zod";

export const idSchema = z.guid();
export const textSchema = z.string().max(MAX_TEXT_LENGTH);
/** UTC, ISO 8601. */
export const instantSchema = z.iso.datetime();
/** YYYY-MM-DD in the site's time zone. */
export const dateSchema = z.iso.date();
/** The responsible member. Without it, a record belongs to its creator. */
export const ownerIdSchema = idSchema.nullish();
/** The part of the parent that a child belongs to: `before`, `D3`, an item id. */
export const fieldKeySchema = z.string().max(100).nullish();

export const partCountSchema = z.int().min(0).max(MAX_PART_COUNT);
