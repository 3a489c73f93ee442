import { LogShiftScreen } from "./LogShiftScreen";
import { OeeScreen } from "./OeeScreen";
import { ShiftScreen } from "./ShiftScreen";
import type { Route } from "../navigation/types";

export const OEE_ROUTES: Route[] = [
  { name: "Oee", component: OeeScreen, path: "oee" },
  { name: "Shift", component: ShiftScreen, path: "oee/:id" },
  {
    name: "LogShift",
    component: LogShiftScreen,
    path: "machines/:machineId/log",
  },
];
