import { MachineScreen } from "./MachineScreen";
import type { Route } from "../navigation/types";

export const MACHINE_ROUTES: Route[] = [
  { name: "Machine", component: MachineScreen, path: "machines/:id" },
];
