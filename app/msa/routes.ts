import { MsaListScreen } from "./MsaListScreen";
import { MsaScreen } from "./MsaScreen";
import type { Route } from "../navigation/types";

export const MSA_ROUTES: Route[] = [
  { name: "MsaList", component: MsaListScreen, path: "msa" },
  { name: "Msa", component: MsaScreen, path: "msa/:id" },
];
