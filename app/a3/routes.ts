import { A3ListScreen } from "./A3ListScreen";
import { A3PreviewScreen } from "./A3PreviewScreen";
import { A3Screen } from "./A3Screen";
import type { Route } from "../navigation/types";

export const A3_ROUTES: Route[] = [
  { name: "A3List", component: A3ListScreen, path: "a3" },
  { name: "A3", component: A3Screen, path: "a3/:id" },
  { name: "A3Preview", component: A3PreviewScreen, path: "a3/:id/preview" },
];
