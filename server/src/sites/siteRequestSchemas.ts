import { ROLES } from "@taktwell/domain";
import { z } from "zod";

import { siteSchema } from "./siteSchemas";
import { nameSchema } from "../accounts/accountSchemas";
import { idSchema, instantSchema } from "../records/schemas/fields";

/** Keeps one INSERT below PostgreSQL's 65,535 parameters. */
const MAX_NAMED_MEMBER_COUNT = 5000;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

const timeZoneSchema = z
  .string()
  .refine(isTimeZone, "must be an IANA time zone, such as Europe/London");

const optionalSettings = {
  rpnThreshold: siteSchema.shape.rpnThreshold.optional(),
  units: siteSchema.shape.units.optional(),
  paperSize: siteSchema.shape.paperSize.optional(),
};

export const siteParamsSchema = z.object({ siteId: idSchema });

export const createSiteSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    timezone: timeZoneSchema,
    /** Publishing a local-only site keeps the member id that its records use. */
    memberId: idSchema.optional(),
    createdAt: instantSchema.optional(),
    /** People without an account. A site that is sent back keeps the names in its records. */
    namedMembers: z
      .array(
        z.object({
          id: idSchema,
          name: nameSchema,
          removedAt: instantSchema.nullable(),
        }),
      )
      .max(MAX_NAMED_MEMBER_COUNT)
      .optional(),
    ...optionalSettings,
  })
  .meta({ id: "CreateSiteRequest" });

export const updateSiteSchema = z
  .object({
    name: nameSchema.optional(),
    timezone: timeZoneSchema.optional(),
    ...optionalSettings,
  })
  .meta({ id: "UpdateSiteRequest" });

export const addMemberSchema = z
  .object({ id: idSchema.optional(), name: nameSchema })
  .meta({ id: "AddMemberRequest" });

export const updateMemberSchema = z
  .object({
    /** Only for a member with an account. */
    role: z.enum(ROLES).optional(),
    /** Only for a person without an account. */
    name: nameSchema.optional(),
  })
  .meta({ id: "UpdateMemberRequest" });
