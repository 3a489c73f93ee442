import { VsmListScreen } from "./VsmListScreen";
import { VsmScreen } from "./VsmScreen";
import type { Route } from "../navigation/types";

export const VSM_ROUTES: Route[] = [
  { name: "VsmList", component: VsmListScreen, path: "vsm" },
  { name: "Vsm", component: VsmScreen, path: "vsm/:id" },
];
