import type { Route } from "../navigation/types";
import { LogShiftScreen } from "./LogShiftScreen";
import { OeeScreen } from "./OeeScreen";
import { ShiftScreen } from "./ShiftScreen";

export const OEE_ROUTES: Route[] = [
  { name: "Oee", component: OeeScreen, path: "oee" },
  { name: "Shift", component: ShiftScreen, path: "oee/:id" },
  {
    name: "LogShift",
    component: LogShiftScreen,
    path: "machines/:machineId/log",
  },
];
