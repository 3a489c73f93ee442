import type { Route } from "../navigation/types";
import { CharacteristicScreen } from "./CharacteristicScreen";
import { SpcListScreen } from "./SpcListScreen";
import { SubgroupEntryScreen } from "./SubgroupEntryScreen";

export const SPC_ROUTES: Route[] = [
  { name: "SpcList", component: SpcListScreen, path: "spc" },
  { name: "Characteristic", component: CharacteristicScreen, path: "spc/:id" },
  {
    name: "SubgroupEntry",
    component: SubgroupEntryScreen,
    path: "spc/:id/entry",
  },
];
