import type { Request } from "express";

import {
  loginSchema,
  requestCodeSchema,
  signInResponseSchema,
  verifyCodeSchema,
} from "./accountSchemas";
import { revokeSession } from "./sessions";
import { signInWithCode, signInWithPassword } from "./signIn";
import { sendSignInCode } from "./signInCodes";
import type { RateLimiter } from "../http/createRateLimiter";
import { definePublicRoute, defineRoute } from "../http/defineRoute";

function countSignInRequest(rateLimiter: RateLimiter, { ip = "" }: Request) {
  return rateLimiter.countRequest("signInRequestsPerIpAddress", ip);
}

export const authRoutes = [
  definePublicRoute({
    method: "post",
    path: "/auth/code/request",
    summary: "Mail a sign-in code, replacing any earlier one",
    body: requestCodeSchema,
    async handle({ body, request }, dependencies) {
      const { rateLimiter } = dependencies;
      await countSignInRequest(rateLimiter, request);
      await rateLimiter.countRequest("codeRequestsPerEmail", body.email);
      await rateLimiter.countRequest("dailyCodeRequestsPerEmail", body.email);
      await sendSignInCode(dependencies, body.email);
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/code/verify",
    summary: "Sign in with a mailed code",
    body: verifyCodeSchema,
    result: signInResponseSchema,
    async handle({ body, request }, dependencies) {
      await countSignInRequest(dependencies.rateLimiter, request);
      return signInWithCode(dependencies, body);
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/auth/login",
    summary: "Sign in with a password",
    body: loginSchema,
    result: signInResponseSchema,
    async handle({ body, request }, dependencies) {
      const { rateLimiter } = dependencies;
      await countSignInRequest(rateLimiter, request);
      await rateLimiter.countRequest("passwordAttemptsPerEmail", body.email);
      return signInWithPassword(dependencies, body);
    },
  }),
  defineRoute({
    method: "post",
    path: "/auth/logout",
    summary: "Revoke the caller's session",
    handle: ({ session }, dependencies) => revokeSession(dependencies, session),
  }),
];
