import { FmeaListScreen } from "./FmeaListScreen";
import { FmeaScreen } from "./FmeaScreen";
import type { Route } from "../navigation/types";

export const FMEA_ROUTES: Route[] = [
  { name: "FmeaList", component: FmeaListScreen, path: "fmea" },
  { name: "Fmea", component: FmeaScreen, path: "fmea/:id" },
];
