import {
  DOWNTIME_REASONS,
  isGoodCountValid,
  isShiftLengthValid,
  MAX_SHIFT_HOURS,
  SHIFT_STATES,
} from "@taktwell/domain";
import { z } from "zod";

import { instantSchema, partCountSchema, textSchema } from "./fields";

export const oeeSchemas = {
  /** Parent: a `machine`. */
  shift_log: z
    .looseObject({
      start: instantSchema,
      /** The scheduled end until the shift is closed. */
      end: instantSchema,
      plannedMin: z.number().min(0),
      totalCount: partCountSchema,
      goodCount: partCountSchema,
      /** Until it is `closed`, an open `downtime` decides between running and stopped. */
      state: z.enum(SHIFT_STATES),
      /** A copy, so that editing the machine does not change history. */
      idealCycleSec: z.number().positive().optional(),
      product: textSchema.optional(),
    })
    .refine(isGoodCountValid, {
      path: ["goodCount"],
      error: "goodCount must not exceed totalCount",
    })
    .refine(isShiftLengthValid, {
      path: ["end"],
      error: `end must be 0 to ${MAX_SHIFT_HOURS} hours after start`,
    }),
  /** Parent: a `shift_log`. */
  downtime: z
    .looseObject({
      start: instantSchema,
      /** Null while the machine is stopped. */
      end: instantSchema.nullish(),
      /** Null until the operator names it. */
      reason: z.enum(DOWNTIME_REASONS).nullable(),
      note: textSchema,
    })
    .refine(({ start, end }) => !end || Date.parse(end) >= Date.parse(start), {
      path: ["end"],
      error: "end must not precede start",
    }),
};
