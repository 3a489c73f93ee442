import {
  MAX_NAME_LENGTH,
  MAX_RPN_THRESHOLD,
  MIN_RPN_THRESHOLD,
  PAPER_SIZES,
  ROLES,
  UNIT_SYSTEMS,
} from "@taktwell/domain";
import { z } from "zod";

import { idSchema, instantSchema } from "../records/schemas/fields";

export const siteSchema = z
  .object({
    id: idSchema,
    name: z.string().min(1).max(MAX_NAME_LENGTH),
    timezone: z.string(),
    rpnThreshold: z.int().min(MIN_RPN_THRESHOLD).max(MAX_RPN_THRESHOLD),
    units: z.enum(UNIT_SYSTEMS),
    paperSize: z.enum(PAPER_SIZES),
    createdAt: instantSchema,
    /** The caller's role and member id in this site. */
    role: z.enum(ROLES),
    memberId: idSchema,
  })
  .meta({ id: "Site" });

export const memberSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    /** Null for a person without an account. */
    email: z.string().nullable(),
    role: z.enum(ROLES),
    /** A removed member stays listed, because records refer to the id. */
    removedAt: instantSchema.nullable(),
  })
  .meta({ id: "Member" });

export const siteResponseSchema = z
  .object({ site: siteSchema })
  .meta({ id: "SiteResponse" });

export const siteListResponseSchema = z
  .object({ sites: z.array(siteSchema) })
  .meta({ id: "SiteListResponse" });

export const memberResponseSchema = z
  .object({ member: memberSchema })
  .meta({ id: "MemberResponse" });

export const memberListResponseSchema = z
  .object({ members: z.array(memberSchema) })
  .meta({ id: "MemberListResponse" });
