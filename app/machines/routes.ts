import type { Route } from "../navigation/types";
import { MachineScreen } from "./MachineScreen";

export const MACHINE_ROUTES: Route[] = [
  { name: "Machine", component: MachineScreen, path: "machines/:id" },
];
