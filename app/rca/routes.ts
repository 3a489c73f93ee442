import { RcaListScreen } from "./RcaListScreen";
import { RcaScreen } from "./RcaScreen";
import type { Route } from "../navigation/types";

export const RCA_ROUTES: Route[] = [
  { name: "RcaList", component: RcaListScreen, path: "rca" },
  { name: "Rca", component: RcaScreen, path: "rca/:id" },
];
