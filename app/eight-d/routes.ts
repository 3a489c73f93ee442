import { EightDListScreen } from "./EightDListScreen";
import { EightDPreviewScreen } from "./EightDPreviewScreen";
import { EightDScreen } from "./EightDScreen";
import type { Route } from "../navigation/types";

export const EIGHT_D_ROUTES: Route[] = [
  { name: "EightDList", component: EightDListScreen, path: "8d" },
  { name: "EightD", component: EightDScreen, path: "8d/:id" },
  {
    name: "EightDPreview",
    component: EightDPreviewScreen,
    path: "8d/:id/preview",
  },
];
