import {
  setPasswordSchema,
  updateUserSchema,
  userResponseSchema,
} from "./accountSchemas";
import { deleteAccount } from "./deleteAccount";
import { setPassword } from "./passwords";
import { renameUser, toUser } from "./users";
import { defineRoute } from "../http/defineRoute";
import { deleteOrphanedMedia } from "../media/deleteOrphanedMedia";

export const userRoutes = [
  defineRoute({
    method: "get",
    path: "/me",
    summary: "Read the caller's account",
    result: userResponseSchema,
    handle: ({ session }) => Promise.resolve({ user: toUser(session.user) }),
  }),
  defineRoute({
    method: "patch",
    path: "/me",
    summary: "Change the caller's name, in every site",
    body: updateUserSchema,
    result: userResponseSchema,
    async handle({ session, body }, dependencies) {
      const user = await renameUser(dependencies, session.userId, body.name);
      return { user: toUser(user) };
    },
  }),
  defineRoute({
    method: "delete",
    path: "/me",
    summary: "Delete the caller's account",
    async handle({ session }, dependencies) {
      await deleteAccount(dependencies, session.user);
      await deleteOrphanedMedia(dependencies);
    },
  }),
  defineRoute({
    method: "put",
    path: "/me/password",
    summary: "Set the password and revoke the other sessions",
    body: setPasswordSchema,
    async handle({ session, body }, dependencies) {
      await dependencies.rateLimiter.countRequest(
        "passwordChangesPerUser",
        session.userId,
      );
      await setPassword(dependencies, session, body);
    },
  }),
];
