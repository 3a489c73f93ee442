import {
  isValidEmail,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalizeEmail,
  normalizeSignInCode,
  sanitizeText,
} from "@taktwell/domain";
import { z } from "zod";

import { idSchema } from "../records/schemas/fields";

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isValidEmail, "must be an e-mail address");

/** The name of a person or a site: one line, never blank. */
export const nameSchema = z
  .string()
  .overwrite((name) => sanitizeText(name).replace(/\s+/g, " ").trim())
  .min(1)
  .max(MAX_NAME_LENGTH);

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string(),
    hasPassword: z.boolean(),
  })
  .meta({ id: "User" });

export const userResponseSchema = z
  .object({ user: userSchema })
  .meta({ id: "UserResponse" });

export const signInResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "SignInResponse" });

export const requestCodeSchema = z
  .object({ email: emailSchema })
  .meta({ id: "RequestCodeRequest" });

export const verifyCodeSchema = z
  .object({
    email: emailSchema,
    code: z.string().overwrite(normalizeSignInCode),
  })
  .meta({ id: "VerifyCodeRequest" });

export const loginSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: "LoginRequest" });

export const updateUserSchema = z
  .object({ name: nameSchema })
  .meta({ id: "UpdateUserRequest" });

export const setPasswordSchema = z
  .object({
    password: passwordSchema.min(MIN_PASSWORD_LENGTH),
    currentPassword: passwordSchema.optional().meta({
      description:
        "Required to replace a password, except just after a sign-in by code.",
    }),
  })
  .meta({ id: "SetPasswordRequest" });
