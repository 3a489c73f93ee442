import { LotoProcedureListScreen, LotoRunListScreen } from "./LotoListScreens";
import { LotoProcedureScreen } from "./LotoProcedureScreen";
import { LotoRunScreen } from "./LotoRunScreen";
import {
  LotoLockRemovalScreen,
  LotoReleaseScreen,
  LotoVerificationScreen,
} from "./LotoSigningScreens";
import type { Route } from "../navigation/types";

export const LOTO_ROUTES: Route[] = [
  { name: "LotoRunList", component: LotoRunListScreen, path: "loto" },
  { name: "LotoRun", component: LotoRunScreen, path: "loto/:id" },
  {
    name: "LotoVerification",
    component: LotoVerificationScreen,
    path: "loto/:id/verify",
  },
  {
    name: "LotoRelease",
    component: LotoReleaseScreen,
    path: "loto/:id/release",
  },
  {
    name: "LotoLockRemoval",
    component: LotoLockRemovalScreen,
    path: "loto/:id/locks/:lockId",
  },
  {
    name: "LotoProcedureList",
    component: LotoProcedureListScreen,
    path: "loto-procedures",
  },
  {
    name: "LotoProcedure",
    component: LotoProcedureScreen,
    path: "loto-procedures/:id",
  },
];
