import { healthRoutes } from "./health/healthRoutes";
import type { Route } from "./http/defineRoute";

/** Every route of the API; `createApp` serves them and the OpenAPI file documents them. */
export const routes: Route[] = [...healthRoutes];
