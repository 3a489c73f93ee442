import { CharacteristicScreen } from "./CharacteristicScreen";
import { SpcListScreen } from "./SpcListScreen";
import { SubgroupEntryScreen } from "./SubgroupEntryScreen";
import type { Route } from "../navigation/types";

export const SPC_ROUTES: Route[] = [
  { name: "SpcList", component: SpcListScreen, path: "spc" },
  { name: "Characteristic", component: CharacteristicScreen, path: "spc/:id" },
  {
    name: "SubgroupEntry",
    component: SubgroupEntryScreen,
    path: "spc/:id/entry",
  },
];
