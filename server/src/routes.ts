import { authRoutes } from "./accounts/authRoutes";
import { userRoutes } from "./accounts/userRoutes";
import { assistantRoutes } from "./assistant/assistantRoutes";
import { healthRoutes } from "./health/healthRoutes";
import type { Route } from "./http/defineRoute";
import { inviteRoutes } from "./invites/inviteRoutes";
import { mediaRoutes } from "./media/mediaRoutes";
import { changesRoutes } from "./records/changesRoutes";
import { recordRoutes } from "./records/recordRoutes";
import { memberRoutes } from "./sites/memberRoutes";
import { siteRoutes } from "./sites/siteRoutes";

/** Every route of the API; `createApp` serves them and the OpenAPI file documents them. */
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...siteRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...changesRoutes,
  ...recordRoutes,
  ...mediaRoutes,
  ...assistantRoutes,
];
