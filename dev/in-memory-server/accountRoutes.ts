import { TEST_SIGN_IN_CODE } from "../testLogins";
import {
  HttpError,
  requireUser,
  type Route,
  type RouteRequest,
} from "./routing";
import {
  createSession,
  findOrCreateUser,
  markSettingsChanged,
  type ServerState,
  type UserState,
} from "./state";

export function toUser({ id, email, name, password }: UserState) {
  return { id, email, name, hasPassword: password !== null };
}

function createSignInResponse(state: ServerState, user: UserState) {
  const token = createSession(state, user.id);
  return { status: 200, body: { token, user: toUser(user) } };
}

export function renameUser(
  state: ServerState,
  user: UserState,
  name: string,
): void {
  user.name = name;
  for (const site of state.sites.values()) {
    const member = site.members.find(({ userId }) => userId === user.id);
    if (!member) continue;
    member.name = name;
    markSettingsChanged(state, site);
  }
}

export const accountRoutes: Route[] = [
  {
    pattern: "GET /health",
    handle: () => ({
      status: 200,
      body: { status: "ok", service: "taktwell" },
    }),
  },
  { pattern: "POST /auth/code/request", handle: () => ({ status: 204 }) },
  {
    pattern: "POST /auth/code/verify",
    handle({ body }: RouteRequest<{ email: string; code: string }>, state) {
      if (body.code !== TEST_SIGN_IN_CODE) {
        throw new HttpError(401, "invalid_code", "code is wrong or expired");
      }
      return createSignInResponse(state, findOrCreateUser(state, body.email));
    },
  },
  {
    pattern: "POST /auth/login",
    handle({ body }: RouteRequest<{ email: string; password: string }>, state) {
      const user = findOrCreateUser(state, body.email);
      if (user.password !== body.password) {
        throw new HttpError(
          401,
          "invalid_credentials",
          "email or password is wrong",
        );
      }
      return createSignInResponse(state, user);
    },
  },
  {
    pattern: "POST /auth/logout",
    handle({ token = "" }, state) {
      requireUser(state, token);
      state.userIdsByToken.delete(token);
      return { status: 204 };
    },
  },
  {
    pattern: "GET /me",
    handle: ({ token }, state) => ({
      status: 200,
      body: { user: toUser(requireUser(state, token)) },
    }),
  },
  {
    pattern: "PATCH /me",
    handle({ token, body }: RouteRequest<{ name: string }>, state) {
      const user = requireUser(state, token);
      renameUser(state, user, body.name);
      return { status: 200, body: { user: toUser(user) } };
    },
  },
  {
    pattern: "PUT /me/password",
    handle({ token, body }: RouteRequest<{ password: string }>, state) {
      requireUser(state, token).password = body.password;
      return { status: 204 };
    },
  },
];
