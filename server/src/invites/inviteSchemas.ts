import { normalizeInviteCode, ROLES } from "@taktwell/domain";
import { z } from "zod";

import { emailSchema } from "../accounts/accountSchemas";
import { idSchema, instantSchema } from "../records/schemas/fields";

const MAX_CODE_INPUT_LENGTH = 100;

export const inviteSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: z.enum(ROLES),
    code: z.string(),
    link: z.string(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: "Invite" });

export const inviteResponseSchema = z
  .object({ invite: inviteSchema })
  .meta({ id: "InviteResponse" });

export const inviteListResponseSchema = z
  .object({ invites: z.array(inviteSchema) })
  .meta({ id: "InviteListResponse" });

export const createInviteSchema = z
  .object({ email: emailSchema, role: z.enum(ROLES) })
  .meta({ id: "CreateInviteRequest" });

export const acceptInviteSchema = z
  .object({
    code: z.string().max(MAX_CODE_INPUT_LENGTH).overwrite(normalizeInviteCode),
  })
  .meta({ id: "AcceptInviteRequest" });
